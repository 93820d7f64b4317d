export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'preposition',
  'conjunction',
  'interjection',
  'contraction',
  'phrase',
] as const;
export type SensePartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export interface Sense {
  partOfSpeech: SensePartOfSpeech;
  definition: string;
  /** Empty if there is none. */
  example: string;
}

export interface CandidateSense extends Sense {
  /** The base form. */
  term: string;
  /** How likely the sense is before context counts, on the scale of a log corpus count. */
  prior: number;
  /** Further words that suggest this sense, such as synonyms. */
  relatedText: string;
}
