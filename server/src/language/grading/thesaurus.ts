import { WordNet } from '../dictionary/wordnet';
import { SYNONYM_GROUPS } from './grading-words';

const MAX_SENSE_NUMBER = 2;
const DERIVATIONAL_SUFFIX =
  /(?<=.{4})(?:ation|ition|ment|ance|ence|ness|ity|ion|ive|ful|ing|ize|ant|ent|al|ly|ed|er|or|e|y|s)$/;

/** Finds the words that can stand for a word. */
export class Thesaurus {
  private readonly wordNet = new WordNet();

  /** Returns the stems of `lemma`, of its synonyms and of its broader words. */
  listRelatedStems(lemma: string): string[] {
    const groupWords = SYNONYM_GROUPS.filter((group) => group.includes(lemma)).flat();
    const wordNetWords = this.wordNet
      .findSenses(lemma)
      .filter(({ senseNumber }) => senseNumber <= MAX_SENSE_NUMBER)
      .flatMap(({ relatedWords }) => relatedWords);
    return [lemma, ...groupWords, ...wordNetWords].map(getStem);
  }
}

/** Gives related forms one key: `assistance` and `assist`, `sharply` and `sharp`. */
export function getStem(lemma: string): string {
  return lemma.toLowerCase().replace(DERIVATIONAL_SUFFIX, '');
}
