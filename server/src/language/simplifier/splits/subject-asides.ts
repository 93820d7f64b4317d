import { type Clause, countFiniteVerbs, findLeadingVerb, parseClause } from '../clauses';
import { conjugateBe, type Reference, referToSubject } from '../references';
import { containsAny, hasTag, hasCapital, isComma, isDash, isOneOf, joinWords, type Word } from '../words';
import { describeWithParticiple } from './participles';

const MIN_ASIDE_WORD_COUNT = 3;

/** `The bridge, which opened in May, is closed` becomes `The bridge opened in May. It is closed.` */
export function splitSubjectAside(words: Word[]): string[] | null {
  for (const [startIndex, endIndex] of findAsides(words)) {
    const aside = words.slice(startIndex + 1, endIndex);
    const clause = parseClause([...words.slice(0, startIndex), ...words.slice(endIndex + 1)]);
    if (clause === null || clause.opener.length + clause.subject.length !== startIndex) {
      continue;
    }
    const reference = referToSubject(clause.subject);
    const description = reference && describeSubject(aside, clause, reference);
    if (reference && description) {
      const predicate = joinWords(clause.predicate);
      // An opener belongs to the main verb, so the main clause then comes first.
      return clause.opener.length > 0
        ? [`${joinWords(words.slice(0, startIndex))} ${predicate}`, `${reference.text} ${description}`]
        : [`${joinWords(clause.subject)} ${description}`, `${reference.text} ${predicate}`];
    }
  }
  return null;
}

/** Returns the indexes of each pair of commas, dashes or parentheses that a verb follows. */
function findAsides(words: Word[]): [number, number][] {
  return words.flatMap((opening, startIndex): [number, number][] => {
    const endIndex = words.findIndex(
      (closing, index) =>
        index > startIndex &&
        isDelimiterPair(opening, closing) &&
        (opening.text === '(' || findLeadingVerb(words.slice(index + 1)) !== undefined),
    );
    return endIndex - startIndex > MIN_ASIDE_WORD_COUNT ? [[startIndex, endIndex]] : [];
  });
}

function isDelimiterPair(opening: Word, closing: Word): boolean {
  return (
    (isComma(opening) && isComma(closing)) ||
    (isDash(opening) && isDash(closing)) ||
    (opening.text === '(' && closing.text === ')')
  );
}

/** Returns `aside` as a predicate of the subject. */
function describeSubject(aside: Word[], clause: Clause, reference: Reference): string | null {
  const [first, ...rest] = aside;
  // In `the head of the bank, which…` the aside may describe either noun.
  const hasOneNoun = !clause.subject.some((word) => hasTag(word, 'ADP', 'VERB') && !hasCapital(word));
  if (!hasOneNoun || hasTag(clause.subject[0], 'PRON') && clause.subject.length === 1 || aside.some((word) => word.text === ';')) {
    return null;
  }
  if (isOneOf(first, ['which', 'who'])) {
    return findLeadingVerb(rest) === undefined ? null : joinWords(rest);
  }
  if (findLeadingVerb(aside) !== undefined) {
    return describeWithParticiple(aside, clause, reference);
  }
  const isRole = hasTag(first, 'NOUN', 'PROPN') && isOneOf(aside[1], ['of', 'for', 'at']) && clause.subject.every(hasCapital);
  const isAppositive = isRole || isOneOf(first, ['a', 'an', 'the', 'its', 'their', 'his', 'her']) || joinWords(aside).startsWith('one of ');
  const hasOwnVerb = countFiniteVerbs(aside) > 0 && !containsAny(aside, ['who', 'that', 'which']);
  if (!isAppositive || hasOwnVerb || aside.some(isComma) || reference.isPlural) {
    return null;
  }
  return `${conjugateBe(false, clause.isPast)} ${joinWords(aside)}`;
}
