import { getTermKey } from '@offcuff/domain';
import { z } from 'zod';

import { readContentFile } from '../../content-files';
import type { PhraseLexicon } from '../phrases/phrase-lexicon';
import { listBaseForms } from './base-forms';
import { PARTS_OF_SPEECH, type CandidateSense } from './sense';
import type { TermContext } from './sentence-context';
import { listSpellings } from './spellings';

/** Outranks every WordNet sense. */
const LEADING_PRIOR = 30;
/** Lets the sentence choose between our sense of a word such as `pipeline` and WordNet's. */
const COMPETING_PRIOR = 2;
/** As likely as a WordNet sense that was tagged about 30 times. */
const MODERN_WORD_PRIOR = 3.5;
const SENSE_ORDER_PENALTY = 0.4;
const SPLIT_USAGE_BONUS = 0.8;

const wordEntrySchema = z.strictObject({
  term: z.string().min(1),
  partOfSpeech: z.enum(PARTS_OF_SPEECH),
  definition: z.string().min(1),
  example: z.string().min(1),
});

type WordEntry = z.infer<typeof wordEntrySchema>;
export type WordEntryIndex = ReadonlyMap<string, WordEntry>;

/** Returns the entries of `content/dictionary/<fileName>` by term key. */
export function readWordEntries(fileName: string): WordEntryIndex {
  const entries = readContentFile(`dictionary/${fileName}`, z.array(wordEntrySchema));
  return new Map(entries.map((entry) => [getTermKey(entry.term), entry]));
}

export function listPhraseSenses(
  lexicon: PhraseLexicon,
  key: string,
  context?: TermContext,
): CandidateSense[] {
  const phrase = lexicon.lookUpPhrase(key);
  if (phrase === undefined) {
    return [];
  }

  const { term, partOfSpeech } = phrase;
  const basePrior = context && !/[ -]/.test(key) ? COMPETING_PRIOR : LEADING_PRIOR;

  return [phrase, ...phrase.otherSenses].map(({ definition, example }, index) => {
    const [usage] = lexicon.findTermUsages(example, [term]);
    const bonus = context?.isSplit && usage && usage.spans.length > 1 ? SPLIT_USAGE_BONUS : 0;
    return {
      term,
      partOfSpeech,
      definition,
      // A variant's example has the other wording, so the learner's sentence serves better.
      example: context && !usage ? '' : example,
      prior: basePrior + bonus - index * SENSE_ORDER_PENALTY,
      relatedText: example,
    };
  });
}

/** WordNet has no function words: its `it` is information technology and its `can` is a tin. */
export function listFunctionWordSenses(
  entries: WordEntryIndex,
  key: string,
  context?: TermContext,
): CandidateSense[] {
  const entry = entries.get(key);
  const prior = context?.partOfSpeech === 'noun' ? COMPETING_PRIOR : LEADING_PRIOR;
  return entry ? [{ ...entry, prior, relatedText: '' }] : [];
}

export function listModernWordSenses(entries: WordEntryIndex, key: string): CandidateSense[] {
  const entry = listSpellings(key)
    .flatMap((spelling) => [spelling, ...listBaseForms(spelling).map(({ lemma }) => lemma)])
    .map((lemma) => entries.get(lemma))
    .find((candidate) => candidate !== undefined);
  return entry ? [{ ...entry, prior: MODERN_WORD_PRIOR, relatedText: '' }] : [];
}
