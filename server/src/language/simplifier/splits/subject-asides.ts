import { isCapitalized } from '../../text/letter-case';
import {
  type Clause,
  countFiniteVerbs,
  findLeadingVerb,
  isFiniteVerb,
  isPastForm,
  parseClause,
} from '../clauses';
import { GRAMMAR } from '../grammar';
import {
  conjugateBe,
  findComplementHead,
  findFinalName,
  type Reference,
  referToSubject,
} from '../references';
import {
  containsAny,
  hasTag,
  hasCapital,
  isComma,
  isDash,
  isOneOf,
  joinWords,
  parseWords,
  type Word,
} from '../words';
import { describeWithParticiple } from './participles';

const MIN_ASIDE_WORD_COUNT = 3;
const FULL_DATE = String.raw`(?:\d\d? \p{L}+|\p{L}+ \d\d?,) \d{4}`;
const LIFE_DATES = new RegExp(
  String.raw`^([^(]+) \((${FULL_DATE}) ?[–—-]? ?(${FULL_DATE})\)(.+)$`,
  'u',
);

/** `The bridge, which opened in May, is closed` becomes `The bridge opened in May. It is closed.` */
export function splitSubjectAside(words: Word[]): string[] | null {
  for (const [startIndex, endIndex] of findAsides(
    words,
    (after) => findLeadingVerb(after) !== undefined,
  )) {
    const aside = words.slice(startIndex + 1, endIndex);
    const clause = parseClause([...words.slice(0, startIndex), ...words.slice(endIndex + 1)]);
    if (clause === null || clause.opener.length + clause.subject.length !== startIndex) {
      continue;
    }
    const reference = referToSubject(clause.subject);
    const description =
      reference && hasOneNoun(clause.subject) && describeAside(aside, clause, reference);
    if (reference && description) {
      const predicate = joinWords(clause.predicate);
      // An opener belongs to the main verb, so the main clause then comes first.
      return clause.opener.length > 0
        ? [
            `${joinWords(words.slice(0, startIndex))} ${predicate}`,
            `${reference.text} ${description}`,
          ]
        : [`${joinWords(clause.subject)} ${description}`, `${reference.text} ${predicate}`];
    }
  }
  return null;
}

/** Returns the indexes of each pair of commas, dashes or parentheses that `canResume` accepts. */
function findAsides(words: Word[], canResume: (after: Word[]) => boolean): [number, number][] {
  return words.flatMap((opening, startIndex): [number, number][] => {
    const endIndex = words.findIndex(
      (closing, index) =>
        index > startIndex &&
        isDelimiterPair(opening, closing) &&
        (opening.text === '(' || canResume(words.slice(index + 1))),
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

/** In `the head of the bank, which…` the aside may describe either noun. */
function hasOneNoun(subject: Word[]): boolean {
  const isName =
    hasCapital(subject.at(-1)) &&
    subject.every((word) => hasCapital(word) || hasTag(word, 'ADP', 'DET', 'PUNCT'));
  return (
    isName ||
    (hasTag(subject.at(-1), 'NOUN', 'PROPN', 'PUNCT') &&
      !subject.some((word) => hasTag(word, 'ADP', 'VERB')))
  );
}

/** Returns `aside` as a predicate of `reference`. */
function describeAside(aside: Word[], clause: Clause, reference: Reference): string | null {
  const [first, ...rest] = aside;
  if (aside.some((word) => word.text === ';')) {
    return null;
  }
  if (isOneOf(first, ['which', 'who'])) {
    return findLeadingVerb(rest) === undefined ? null : joinWords(rest);
  }
  if (findLeadingVerb(aside) !== undefined) {
    return containsAny(aside, ['which', 'who'])
      ? null
      : describeWithParticiple(aside, clause, reference);
  }
  const isRole =
    hasTag(first, 'NOUN', 'PROPN') &&
    isOneOf(aside[1], ['of', 'for', 'at']) &&
    isCapitalized(reference.text);
  const isAppositive =
    isRole ||
    isOneOf(first, ['a', 'an', 'the', 'its', 'their', 'his', 'her']) ||
    joinWords(aside).startsWith('one of ');
  const hasOwnVerb = countFiniteVerbs(aside) > 0 && !containsAny(aside, ['who', 'that', 'which']);
  if (!isAppositive || hasOwnVerb || aside.some(isComma) || reference.isPlural) {
    return null;
  }
  const hasPresentVerb = aside.some(
    (word, index) => isFiniteVerb(aside, index) && !isPastForm(word),
  );
  return `${conjugateBe(false, clause.isPast && !hasPresentVerb)} ${joinWords(aside)}`;
}

/** `They met Ada Ray, a chemist, in May` becomes `They met Ada Ray in May. Ada Ray was a chemist.` */
export function splitNameAside(words: Word[]): string[] | null {
  for (const [startIndex, endIndex] of findAsides(words, () => true)) {
    const before = words.slice(0, startIndex);
    const aside = words.slice(startIndex + 1, endIndex);
    const after = words.slice(endIndex + 1);
    const name = findFinalName(before);
    const clause = parseClause([...before, ...after]);
    const continuesClause =
      hasTag(after[0], 'ADP', 'PART') && !containsAny(after.slice(0, 2), ['including', 'such', 'which', 'whom']) && !hasCapital(aside[0]);
    if (name !== null && clause !== null && continuesClause) {
      const description = describeAside(aside, clause, { text: name, isPlural: false });
      if (description !== null) {
        return [`${joinWords(before)} ${joinWords(after)}`, `${name} ${description}`];
      }
    }
  }
  return null;
}

/** `Ada Ray (1 May 1901 – 2 June 1980) was a chemist` gets the sentence `Ada Ray lived from… to…` */
export function splitLifeDates(words: Word[]): string[] | null {
  const [, name, birthDate, deathDate, rest] = LIFE_DATES.exec(joinWords(words)) ?? [];
  const clause = name === undefined ? null : parseClause(parseWords(`${name}${rest}`));
  const head = clause === null ? undefined : findComplementHead(clause);
  return isPersonNoun(head)
    ? [`${name}${rest}`, `${name} lived from ${birthDate} to ${deathDate}`]
    : null;
}

function isPersonNoun(word: Word | undefined): boolean {
  return (
    /(?:[eo]r|ist|ian|ess|man|wright|poet|ect)$/.test(word?.normal ?? '') &&
    !isOneOf(word, GRAMMAR.inanimateNouns)
  );
}
