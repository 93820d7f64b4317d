import { LRUCache } from 'lru-cache';

import { WordNet, type WordNetPartOfSpeech } from '../../dictionary/wordnet';
import type { PartOfSpeech } from '../../text/tokenize';
import { OPPOSITES, SYNONYM_GROUPS } from '../grading-words';

const MAX_SENSE_NUMBER = 2;
const MAX_CACHED_TERM_COUNT = 10_000;
const DERIVATIONAL_SUFFIX =
  /(?<=.{4})(?:ation|ition|ment|ance|ence|ness|ity|ion|ive|ful|ing|ize|ant|ent|al|ly|ed|er|or|e|y|s)$/;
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

export interface TermRelations {
  listed: RelatedStems;
  /** These are too loose for a general word such as `get`, which has dozens of senses. */
  wordNet: RelatedStems;
  isPerson: boolean;
}

/** Looks terms up in the word lists of `content/games/grading/` and in WordNet. */
export class Thesaurus {
  private readonly wordNet = new WordNet();
  private readonly listedTerms = new Set([...SYNONYM_GROUPS, ...OPPOSITES.flat()].flat());
  private readonly cache = new LRUCache<string, TermRelations>({ max: MAX_CACHED_TERM_COUNT });

  isListedTerm(term: string): boolean {
    return this.listedTerms.has(term);
  }

  isKnownTerm(term: string): boolean {
    return this.isListedTerm(term) || this.wordNet.hasLemma(term);
  }

  findRelations(term: string, partOfSpeech: PartOfSpeech): TermRelations {
    const key = `${partOfSpeech} ${term}`;
    const relations = this.cache.get(key) ?? this.readRelations(term, partOfSpeech);
    this.cache.set(key, relations);
    return relations;
  }

  private readRelations(term: string, partOfSpeech: PartOfSpeech): TermRelations {
    const { similarWords, antonyms, isPerson } = this.wordNet.findRelations(
      term,
      WORDNET_PARTS_OF_SPEECH[partOfSpeech],
      MAX_SENSE_NUMBER,
    );
    const synonyms = SYNONYM_GROUPS.filter((group) => group.includes(term)).flat();
    const opposites = OPPOSITES.flatMap(([first, second]) => [
      ...(first.includes(term) ? second : []),
      ...(second.includes(term) ? first : []),
    ]);
    return {
      listed: { synonyms: synonyms.map(getStem), opposites: opposites.map(getStem) },
      wordNet: { synonyms: similarWords.map(getStem), opposites: antonyms.map(getStem) },
      isPerson,
    };
  }
}

/** Gives related forms one key: `assistance` and `assist`, `sharply` and `sharp`. */
export function getStem(term: string): string {
  return term.toLowerCase().replace(DERIVATIONAL_SUFFIX, '');
}
