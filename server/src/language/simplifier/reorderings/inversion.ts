import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import {
  containsAny,
  embedWords,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  startSentence,
  type Word,
} from '../words';

const MAX_MOVED_SUBJECT_WORD_COUNT = 12;

/** `Among the guests were two poets` becomes `Two poets were among the guests`. */
export function undoInversion(words: Word[]): string | null {
  const verbIndex = words.findIndex(isVerbal);
  const complement = words.slice(0, verbIndex);
  const verb = words[verbIndex];
  const subject = words.slice(verbIndex + 1);
  if (verb === undefined || !GRAMMAR.locationVerbs.includes(verb.lemma)) {
    return null;
  }
  const isComplement =
    isOneOf(complement[0], GRAMMAR.locationPrepositions) &&
    hasTag(complement.at(-1), 'NOUN', 'PROPN', 'PRON') &&
    parseClause(words) === null;
  const isSubject =
    hasTag(subject[0], 'DET', 'NUM', 'PROPN') &&
    subject.length <= MAX_MOVED_SUBJECT_WORD_COUNT &&
    !subject.some((word) => isVerbal(word) || isComma(word));
  return isComplement &&
    isSubject &&
    !complement.some(isComma) &&
    !containsAny(complement, ['there', ...GRAMMAR.subjectPronouns])
    ? startSentence(`${joinWords(subject)} ${verb.text} ${embedWords(complement)}`)
    : null;
}
