import { type Clause, countFiniteVerbs, findLeadingVerb, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe, type Reference, referToSubject } from '../references';
import { containsAny, hasTag, isCapitalized, isComma, isDash, isOneOf, joinWords, type Word } from '../words';

const MIN_ASIDE_WORD_COUNT = 3;

/** `The bridge, which opened in May, is closed` becomes `The bridge opened in May. The bridge is closed.` */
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
  const hasOneNoun = !clause.subject.some((word) => hasTag(word, 'ADP', 'VERB') && !isCapitalized(word));
  if (!hasOneNoun || hasTag(clause.subject[0], 'PRON') && clause.subject.length === 1 || aside.some((word) => word.text === ';')) {
    return null;
  }
  if (isOneOf(first, ['which', 'who'])) {
    return findLeadingVerb(rest) === undefined ? null : joinWords(rest);
  }
  const participle = findLeadingVerb(aside);
  if (participle !== undefined) {
    return describeWithParticiple(aside, participle, clause, reference);
  }
  const isRole = hasTag(first, 'NOUN') && isOneOf(aside[1], ['of']) && clause.subject.every(isCapitalized);
  const isAppositive = isRole || isOneOf(first, ['a', 'an', 'the']) || joinWords(aside).startsWith('one of ');
  const hasOwnVerb = countFiniteVerbs(aside) > 0 && !containsAny(aside, ['who', 'that', 'which']);
  if (!isAppositive || hasOwnVerb || aside.some(isComma) || reference.isPlural) {
    return null;
  }
  return `${conjugateBe(false, clause.isPast)} ${joinWords(aside)}`;
}

function describeWithParticiple(phrase: Word[], participle: Word, clause: Clause, reference: Reference): string | null {
  const isEvent = isOneOf(participle, GRAMMAR.eventParticiples);
  if (!isEvent && !isOneOf(participle, GRAMMAR.stateParticiples)) {
    return null;
  }
  const isPast = isEvent || clause.isPast || isOneOf(phrase[0], ['formerly', 'originally', 'previously', 'once', 'then']);
  return `${conjugateBe(reference.isPlural, isPast && !containsAny(phrase, ['now', 'today']))} ${joinWords(phrase)}`;
}

/** `Founded in 1990, the firm makes toys` becomes `The firm was founded in 1990. The firm makes toys.` */
export function splitLeadingParticiple(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const [first, ...rest] = clause?.opener.slice(0, -1) ?? [];
  if (clause === null || first === undefined || rest.some(isComma)) {
    return null;
  }
  const phrase = [{ ...first, text: first.text.toLowerCase() }, ...rest];
  const participle = findLeadingVerb(phrase);
  const reference = referToSubject(clause.subject);
  if (participle === undefined || reference === null || isOneOf(participle, ['based']) || isOneOf(clause.subject[0], ['i', ...GRAMMAR.possessives])) {
    return null;
  }
  const description = describeWithParticiple(phrase, participle, clause, reference);
  return description === null
    ? null
    : [`${joinWords(clause.subject)} ${description}`, `${reference.text} ${joinWords(clause.predicate)}`];
}
