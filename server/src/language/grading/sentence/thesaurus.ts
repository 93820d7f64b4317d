import { LRUCache } from 'lru-cache';

import { WordNet, type WordNetPartOfSpeech } from '../../dictionary/wordnet';
import type { PartOfSpeech } from '../../text/tokenize';
import { OPPOSITES, SYNONYM_GROUPS } from '../grading-words';

const MAX_SENSE_NUMBER = 2;
const MAX_CACHED_TERM_COUNT = 10_000;
const DERIVATIONAL_SUFFIXES =
  /(?<=.{4})(?:ation|ition|ment|ance|ence|ness|ity|ion|ive|ful|ing|ize|ant|ent|al|ly|ship|ed|er|or|e|y){1,2}$/;
const WORDNET_PARTS_OF_SPEECH: Partial<Record<PartOfSpeech, WordNetPartOfSpeech>> = {
  NOUN: 'noun',
  VERB: 'verb',
  ADJ: 'adjective',
  ADV: 'adverb',
};

export interface RelatedStems {
  synonyms: string[];
  opposites: string[];
}

interface WordNetEntry extends RelatedStems {
  isPerson: boolean;
}

/** Looks terms up in the word lists of `content/games/grading/` and in WordNet. */
export class Thesaurus {
  private readonly wordNet = new WordNet();
  private readonly wordNetTerms = new Set(this.wordNet.listMultiWordLemmas());
  private readonly listedStemsByTerm = indexListedTerms();
  private readonly cache = new LRUCache<string, WordNetEntry>({ max: MAX_CACHED_TERM_COUNT });

  isListedTerm(term: string): boolean {
    return this.listedStemsByTerm.has(term);
  }

  isMultiWordTerm(term: string): boolean {
    return this.isListedTerm(term) || this.wordNetTerms.has(term);
  }

  findListedStems(term: string): RelatedStems {
    return this.listedStemsByTerm.get(term) ?? { synonyms: [], opposites: [] };
  }

  findWordNetEntry(term: string, partOfSpeech: PartOfSpeech): WordNetEntry {
    const key = `${partOfSpeech} ${term}`;
    const entry = this.cache.get(key) ?? this.readWordNetEntry(term, partOfSpeech);
    this.cache.set(key, entry);
    return entry;
  }

  private readWordNetEntry(term: string, partOfSpeech: PartOfSpeech): WordNetEntry {
    const { similarWords, antonyms, isPerson } = this.wordNet.findRelations(
      term,
      WORDNET_PARTS_OF_SPEECH[partOfSpeech],
      MAX_SENSE_NUMBER,
    );
    return { synonyms: similarWords.map(getStem), opposites: antonyms.map(getStem), isPerson };
  }
}

function indexListedTerms(): Map<string, RelatedStems> {
  const stemsByTerm = new Map<string, RelatedStems>();
  const relateTerms = (terms: string[], relation: keyof RelatedStems, others: string[]): void => {
    for (const term of terms) {
      const stems = stemsByTerm.get(term) ?? { synonyms: [], opposites: [] };
      stems[relation].push(...others.map(getStem));
      stemsByTerm.set(term, stems);
    }
  };
  for (const group of SYNONYM_GROUPS) {
    relateTerms(group, 'synonyms', group);
  }
  for (const [first, second] of OPPOSITES) {
    relateTerms(first, 'opposites', second);
    relateTerms(second, 'opposites', first);
  }
  return stemsByTerm;
}

/** Gives related forms one key: `assistance` and `assist`, `sharply` and `sharp`. */
export function getStem(term: string): string {
  return term.toLowerCase().replace(DERIVATIONAL_SUFFIXES, '');
}
