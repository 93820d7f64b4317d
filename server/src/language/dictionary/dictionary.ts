import { countWords, getTermKey, trimTerm, WORD_LIMITS } from '@offcuff/domain';

import type { PhraseLexicon } from '../phrases/phrase-lexicon';
import { tokenizeText } from '../text/tokenize';
import { listCompoundSenses } from './compound-senses';
import { listFunctionWordSenses, listPhraseSenses } from './curated-senses';
import { LemmaIndex } from './lemma-index';
import { getPronunciation } from './pronunciation';
import { rankSenses } from './rank-senses';
import type { CandidateSense } from './sense';
import {
  createWordContext,
  findTermWord,
  listKeywords,
  type TermContext,
} from './sentence-context';
import {
  createTermDefinition,
  type RankedSense,
  type TermDefinition,
  type TermLookup,
  type TermQuery,
} from './term-definition';
import { readFunctionWordEntries } from './word-entries';
import { listWordSenses } from './word-senses';

const MAX_RANKED_SENSE_COUNT = 15;
const MIN_MAIN_PHRASE_SHARE = 0.5;

/** Our phrases and words, then WordNet. It holds about 30 MB, so create one per thread. */
export class Dictionary {
  private readonly lemmas = new LemmaIndex();
  private readonly functionWords = new Map(
    readFunctionWordEntries().map((entry) => [getTermKey(entry.term), entry]),
  );

  constructor(readonly lexicon: PhraseLexicon) {}

  defineTerm(query: TermQuery): TermDefinition {
    return createTermDefinition(this.lookUpTerm(query));
  }

  lookUpTerm({ term, sentence = '' }: TermQuery): TermLookup {
    const key = getTermKey(term.replace(/[()[\]*]/g, ''));
    const context = this.findContext(key, sentence);
    const isUsableExample = context && sentence.length <= WORD_LIMITS.maxExampleLength;
    return {
      term: trimTerm(term),
      senses: this.listSenses(key, context),
      contextExample: isUsableExample ? sentence.trim() : '',
    };
  }

  /** Returns the senses of the term `key`, best first. */
  listSenses(key: string, context?: TermContext): RankedSense[] {
    const listedSenses = this.rankListedSenses(key, context);
    const senses = listedSenses.length > 0 ? listedSenses : this.listPartSenses(key);

    return senses
      .slice(0, MAX_RANKED_SENSE_COUNT)
      .map(({ term, partOfSpeech, definition, example }) => ({
        term,
        pronunciation: getPronunciation(term, partOfSpeech),
        partOfSpeech,
        definition,
        example,
      }));
  }

  private rankListedSenses(key: string, context?: TermContext): CandidateSense[] {
    const candidates = [
      ...listPhraseSenses(this.lexicon, key, context),
      ...listFunctionWordSenses(this.functionWords, key, context),
      ...listWordSenses(this.lemmas, key, context),
    ];
    return rankSenses(candidates, context);
  }

  /** Explains an unlisted term by the phrase that is most of it, or else by its word parts. */
  private listPartSenses(key: string): CandidateSense[] {
    const mainPhrase = this.lexicon
      .findPhrases(key)
      .find(({ term }) => countWords(term) >= countWords(key) * MIN_MAIN_PHRASE_SHARE);
    return mainPhrase
      ? listPhraseSenses(this.lexicon, mainPhrase.term)
      : listCompoundSenses(key, (part) => this.rankListedSenses(part)[0]);
  }

  /** Returns undefined if `sentence` does not use the term `key`. */
  private findContext(key: string, sentence: string): TermContext | undefined {
    const tokens = tokenizeText(sentence);
    const word = findTermWord(sentence, key);
    if (word) {
      return createWordContext(tokens, word);
    }
    const [usage] = this.lexicon.findTermUsages(sentence, [key]);
    return usage && { keywords: listKeywords(tokens, key), isSplit: usage.spans.length > 1 };
  }
}
