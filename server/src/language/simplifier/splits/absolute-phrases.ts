import { type Clause, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToSubject } from '../references';
import { isFact } from '../scope';
import { conjugateBe, isPastForm } from '../verbs';
import {
  containsAny,
  findPreviousIndex,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  isVerbal,
  joinWords,
  type Word,
} from '../words';
import { type Boundary, isFinalAside } from './boundaries';
import { makeFinite } from './finite-phrases';

/** `the gold going to Peru and the silver to Chile` leaves out a second verb. */
const SECOND_VERB_SIGNS = ['and', 'being', 'having'];

/** `A, with prices rising` becomes `A. Prices rose.` */
export function splitAbsolutePhrase(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  return isFinalAside(boundary) && isFact(left) && !isOneOf(leftClause.verb, ['has', 'have'])
    ? stateAbsolutePhrase(right, leftClause)
    : null;
}

/** `With prices rising, A` becomes `Prices are rising. A.` */
export function splitLeadingAbsolutePhrase(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const [link, ...phrase] = clause?.opener.slice(0, -1) ?? [];
  if (
    clause === null ||
    !isOneOf(link, ['with']) ||
    !isComma(clause.opener.at(-1)) ||
    phrase.some(isComma)
  ) {
    return null;
  }
  const headIndex = hasTag(phrase.at(-1), 'ADJ') ? phrase.length - 1 : phrase.findIndex(isGerund);
  const subject = headIndex === -1 ? [] : phrase.slice(0, findPreviousIndex(phrase, headIndex) + 1);
  const reference = isSimpleSubject(subject) ? referToSubject(subject) : null;
  const predicate = phrase.slice(subject.length);
  // Under a modal, `With prices rising` may be a condition.
  if (
    reference === null ||
    predicate.length === 0 ||
    isOneOf(clause.verb, GRAMMAR.modals) ||
    containsAny(predicate, SECOND_VERB_SIGNS)
  ) {
    return null;
  }
  const be = conjugateBe(reference.isPlural, clause.isPast);
  return [
    `${joinWords(subject)} ${be} ${joinWords(predicate)}`,
    joinWords([...clause.subject, ...clause.predicate]),
  ];
}

function stateAbsolutePhrase([link, ...phrase]: Word[], mainClause: Clause): string | null {
  const verbIndex = phrase.findIndex(isVerbal);
  const subject = phrase.slice(0, verbIndex);
  const reference = isSimpleSubject(subject) ? referToSubject(subject) : null;
  const hasOtherVerb =
    containsAny(phrase, SECOND_VERB_SIGNS) ||
    phrase.some((word) => isVerbal(word) && isPastForm(word));
  return isOneOf(link, ['with']) &&
    isGerund(phrase[verbIndex]) &&
    reference !== null &&
    !hasOtherVerb
    ? makeFinite({ ...reference, text: joinWords(subject) }, phrase.slice(verbIndex), mainClause)
    : null;
}

function isSimpleSubject(words: Word[]): boolean {
  return (
    hasTag(words.at(-1), 'NOUN', 'PROPN') &&
    !words.some(
      (word) => hasTag(word, 'CCONJ', 'SYM', 'VERB') || (hasTag(word, 'PUNCT') && !word.isNested),
    )
  );
}
