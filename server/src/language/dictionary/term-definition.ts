import type { Sense } from './sense';

const MAX_SENSE_COUNT = 3;

export interface TermQuery {
  term: string;
  sentence?: string;
}

export interface RankedSense extends Sense {
  /** The base form. Senses of `left` belong to `left` or to `leave`. */
  term: string;
  /** IPA without slashes. */
  pronunciation: string | null;
}

export interface TermLookup {
  /** The term as typed, without surrounding punctuation. */
  term: string;
  /** Best first. */
  senses: RankedSense[];
  /** The query's sentence if it can serve as an example of the term, or ''. */
  contextExample: string;
}

export interface TermDefinition {
  term: string;
  pronunciation: string | null;
  senses: Sense[];
}

/** Returns the base form of the best sense, with up to three of that form's senses. */
export function createTermDefinition({ term, senses, contextExample }: TermLookup): TermDefinition {
  const [bestSense] = senses;
  if (bestSense === undefined) {
    return { term, pronunciation: null, senses: [] };
  }
  return {
    term: bestSense.term,
    pronunciation: bestSense.pronunciation,
    senses: senses
      .filter((sense) => sense.term.toLowerCase() === bestSense.term.toLowerCase())
      .slice(0, MAX_SENSE_COUNT)
      .map(({ partOfSpeech, definition, example }, index) => ({
        partOfSpeech,
        definition,
        example: example === '' && index === 0 ? contextExample : example,
      })),
  };
}
