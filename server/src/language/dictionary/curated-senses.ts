import type { PhraseLexicon } from '../phrases/phrase-lexicon';
import type { CandidateSense } from './sense';
import type { TermContext } from './sentence-context';
import type { WordEntry } from './word-entries';

/** Outranks every WordNet sense. */
const LEADING_PRIOR = 30;
/** Lets the sentence choose between our sense of a word such as `pipeline` and WordNet's. */
const COMPETING_PRIOR = 2;
const SENSE_ORDER_PENALTY = 0.4;
const SPLIT_USAGE_BONUS = 0.8;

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
  entries: ReadonlyMap<string, WordEntry>,
  key: string,
  context?: TermContext,
): CandidateSense[] {
  const entry = entries.get(key);
  const prior = context?.partOfSpeech === 'noun' ? COMPETING_PRIOR : LEADING_PRIOR;
  return entry ? [{ ...entry, prior, relatedText: '' }] : [];
}
