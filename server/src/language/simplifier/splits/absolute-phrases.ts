import { referToSubject } from '../references';
import { isFact } from '../scope';
import { isPastForm } from '../verbs';
import { containsAny, hasTag, isGerund, isOneOf, isVerbal, joinWords } from '../words';
import { type Boundary, isFinalAside } from './boundaries';
import { makeFinite } from './finite-phrases';

/** `A, with prices rising` becomes `A. Prices rose.` */
export function splitAbsolutePhrase(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  if (!isOneOf(right[0], ['with']) || !isFinalAside(boundary) || !isFact(left)) {
    return null;
  }
  const verbIndex = right.findIndex(isVerbal);
  const subject = right.slice(1, verbIndex);
  const hasPastForm = right.some((word) => isVerbal(word) && isPastForm(word));
  const reference = referToSubject(subject);
  const isSimpleSubject =
    hasTag(subject.at(-1), 'NOUN', 'PROPN') &&
    !subject.some((word) => hasTag(word, 'CCONJ', 'PUNCT', 'SYM'));
  // `the gold going to Peru and the silver to Chile` leaves out a second verb.
  if (
    !isGerund(right[verbIndex]) ||
    !isSimpleSubject ||
    reference === null ||
    containsAny(right, ['and', 'being', 'having']) ||
    hasPastForm ||
    isOneOf(leftClause.verb, ['has', 'have'])
  ) {
    return null;
  }
  return makeFinite({ ...reference, text: joinWords(subject) }, right.slice(verbIndex), leftClause);
}
