import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToClauseSubject } from '../references';
import { conjugateBe, isTensedVerb } from '../verbs';
import {
  containsAny,
  embedWords,
  hasCapital,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';

const DISTANCE_NOUNS = ['way', 'distance', 'mile', 'miles', 'walk', 'drive', 'time', 'while'];

/** `A keen dancer, Ada Ray teaches…` becomes `Ada Ray is a keen dancer. Ada Ray teaches…` */
export function splitLeadingAppositive(words: Word[]): string[] | null {
  const commaIndex = words.findIndex(isComma);
  const description = words.slice(0, commaIndex);
  const clause = commaIndex === -1 ? null : parseClause(words.slice(commaIndex + 1));
  const reference = clause && referToClauseSubject(clause);
  if (clause === null || reference === null || reference.isPlural || !isDescription(description)) {
    return null;
  }
  const { opener, subject, predicate, isPast } = clause;
  const isDefinite =
    hasCapital(subject[0]) || isOneOf(subject[0], ['the', 'this', 'he', 'she', 'it']);
  // In `A map, it turns out, can…`, the clause interrupts the subject and its verb.
  const isInterruption = predicate.some(
    (word, index) => isComma(word) && isTensedVerb(predicate[index + 1]),
  );
  return opener.length === 0 && isDefinite && !isInterruption && !subject.some(isComma)
    ? [
        `${joinWords(subject)} ${conjugateBe(false, isPast)} ${embedWords(description)}`,
        `${reference.text} ${joinWords(predicate)}`,
      ]
    : null;
}

/** `A year later` and `A short way from here` are adverbials. */
function isDescription(words: Word[]): boolean {
  const isSuperlative =
    isOneOf(words[0], ['the']) && /^(?:most|\w{3,}est)$/.test(words[1]?.normal ?? '');
  const isNounPhrase =
    isOneOf(words[0], ['a', 'an']) || startsWithPhrase(words, 'one of') || isSuperlative;
  const isAdverbialPhrase = containsAny(words, [...GRAMMAR.timeUnits, ...DISTANCE_NOUNS]);
  return (
    isNounPhrase &&
    !isAdverbialPhrase &&
    hasTag(words.at(-1), 'NOUN', 'PROPN') &&
    !words.some(isVerbal)
  );
}
