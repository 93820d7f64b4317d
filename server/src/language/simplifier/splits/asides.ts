import { isCapitalized } from '../../text/letter-case';
import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import type { Reference } from '../references';
import { isReportingVerb } from '../scope';
import { conjugateBe, countFiniteVerbs, findLeadingVerb, hasPresentVerb } from '../verbs';
import {
  containsAny,
  hasCapital,
  hasTag,
  isComma,
  isDash,
  isOneOf,
  joinWords,
  type Word,
} from '../words';
import { isAffiliation } from './affiliations';
import { describeWithParticiple } from './participle-descriptions';

/** The words between a pair of commas, dashes or parentheses, and those around the pair. */
export interface Aside {
  before: Word[];
  content: Word[];
  after: Word[];
}

const MIN_ASIDE_WORD_COUNT = 2;
const DETERMINERS = ['a', 'an', 'the', 'its', 'their', 'his', 'her'];

/** Returns the asides of `words`. A comma or dash closes one only if `canResume` accepts what follows. */
export function findAsides(words: Word[], canResume: (after: Word[]) => boolean): Aside[] {
  return words.flatMap((opening, startIndex) => {
    const endIndex = words.findIndex(
      (closing, index) =>
        index > startIndex &&
        isDelimiterPair(opening, closing) &&
        (opening.text === '(' || canResume(words.slice(index + 1))),
    );
    const content = words.slice(startIndex + 1, endIndex);
    const isAside =
      endIndex !== -1 && content.length >= MIN_ASIDE_WORD_COUNT && !containsAny(content, [';']);
    // A closed dash has no space after it, but the words around it need one.
    const after = words
      .slice(endIndex + 1)
      .map((word, index) =>
        index === 0 && !hasTag(word, 'PUNCT') ? { ...word, hasSpaceBefore: true } : word,
      );
    return isAside ? [{ before: words.slice(0, startIndex), content, after }] : [];
  });
}

function isDelimiterPair(opening: Word, closing: Word): boolean {
  return (
    (isComma(opening) && isComma(closing)) ||
    (isDash(opening) && isDash(closing)) ||
    (opening.text === '(' && closing.text === ')')
  );
}

/** Returns `content` as a predicate of `reference`, in the tense of `clause`. */
export function describeAside(
  content: Word[],
  clause: Clause,
  reference: Reference,
): string | null {
  const [first, ...rest] = content;
  if (isOneOf(first, ['which', 'who'])) {
    return findLeadingVerb(rest) === undefined ? null : joinWords(rest);
  }
  if (isOneOf(first, ['or']) && rest.every(hasCapital)) {
    return `${conjugateBe(reference.isPlural, false)} also called ${joinWords(rest)}`;
  }
  if (
    isOneOf(first, ['as']) &&
    isOneOf(rest[0], GRAMMAR.personTitles) &&
    isAppositive(rest, reference)
  ) {
    return `${conjugateBe(false, clause.isPast)} ${joinWords(rest)}`;
  }
  if (isAffiliation(content) && isCapitalized(reference.text)) {
    return `${conjugateBe(reference.isPlural, false)} from ${joinWords(rest)}`;
  }
  if (findLeadingVerb(content) !== undefined) {
    // Only after a name does a further relative clause still describe the subject.
    const isNaming = isOneOf(first, ['called', 'named']);
    return containsAny(content, ['which', 'who']) && !isNaming
      ? null
      : describeWithParticiple(content, clause, reference);
  }

  // Someone who `said` something in the news still holds the post.
  const isPast = clause.isPast && !hasPresentVerb(content) && !isReportingVerb(clause.verb);
  if (isAdjectivePhrase(content)) {
    return `${conjugateBe(reference.isPlural, isPast)} ${joinWords(content)}`;
  }
  return isAppositive(content, reference)
    ? `${conjugateBe(false, isPast)} ${joinWords(content)}`
    : null;
}

function isAppositive(content: Word[], reference: Reference): boolean {
  const [first, second] = content;
  const isRole =
    hasTag(first, 'NOUN', 'PROPN') &&
    isOneOf(second, ['of', 'for', 'at']) &&
    isCapitalized(reference.text);
  const isNounPhrase =
    isRole || isOneOf(first, DETERMINERS) || joinWords(content).startsWith('one of ');
  const isClause = countFiniteVerbs(content) > 0 && !containsAny(content, ['who', 'that', 'which']);
  // The number of `the Mongols` is unknown, since `the Times` is singular.
  const mayBePlural = reference.isPlural || /^the .*[^su]s$/i.test(reference.text);
  return isNounPhrase && !isClause && !content.some(isComma) && !mayBePlural;
}

export function startsWithVerb(words: Word[]): boolean {
  return findLeadingVerb(words) !== undefined;
}

/** `famous for its bridges`, `quite separate from the rest` */
export function isAdjectivePhrase(content: Word[]): boolean {
  const [adjective, preposition] = content.filter((word) => !hasTag(word, 'ADV'));
  return (
    isOneOf(adjective, GRAMMAR.asideAdjectives) &&
    hasTag(preposition, 'ADP', 'PART') &&
    countFiniteVerbs(content) === 0
  );
}
