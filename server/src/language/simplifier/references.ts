import type { Clause } from './clauses';
import { GRAMMAR } from './grammar';
import { findComplementHead, getHeadPhrase, isAbstractNoun, isThingNoun } from './nouns';
import {
  containsAny,
  embedWords,
  hasCapital,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  joinWords,
  type Word,
} from './words';

/** The words by which a new sentence refers to something in the previous one. */
export interface Reference {
  text: string;
  isPlural: boolean;
}

const MAX_REPEATED_WORD_COUNT = 4;
const PLURAL_REFERENCE: Reference = { text: 'they', isPlural: true };

/** Returns a reference to `subject`, or null if it has none, as `nobody` and `each tree` have not. */
export function referToSubject(subject: Word[]): Reference | null {
  const [first] = subject;
  if (first === undefined || isGerund(first) || containsAny(subject, GRAMMAR.nonReferringWords)) {
    return null;
  }
  if (subject.length === 1 && isOneOf(first, [...GRAMMAR.subjectPronouns, 'this', 'these'])) {
    return {
      text: embedWords(subject),
      isPlural: isOneOf(first, ['i', 'we', 'you', 'they', 'these']),
    };
  }
  if (isPluralSubject(subject)) {
    return PLURAL_REFERENCE;
  }
  const text = isSingularSubject(subject) ? referToSingular(subject) : null;
  return text === null ? null : { text, isPlural: false };
}

function isPluralSubject(subject: Word[]): boolean {
  const headPhrase = getHeadPhrase(subject);
  const head = headPhrase.at(-1);
  // In `the Ray and Osei group`, the conjunction is inside a name.
  const isCoordinated = headPhrase.some(
    (word, index) =>
      word.normal === 'and' &&
      !(hasCapital(headPhrase[index - 1]) && hasCapital(headPhrase[index + 1])),
  );
  // `Two of the genes`, but not `One of the genes`.
  const isCountedPart =
    headPhrase.length === 1 &&
    hasTag(head, 'NUM') &&
    !isOneOf(head, ['one']) &&
    isPluralNoun(subject.at(-1));
  return (
    / et al\.?$/.test(joinWords(subject)) ||
    isCountedPart ||
    (isReferringNoun(head) && (isPluralNoun(head) || isCoordinated))
  );
}

function isSingularSubject(subject: Word[]): boolean {
  // `Groups` at the start of a sentence is tagged like `James`, so its number is unknown.
  const mayBePlural = subject.length === 1 && /[^s]s$/.test(joinWords(subject));
  const head = getHeadPhrase(subject).at(-1);
  // `The series` is one thing, whereas `a series of tests` is several.
  const isWholeThing = head === subject.at(-1) && isOneOf(head, GRAMMAR.inanimateNouns);
  return (
    (isReferringNoun(head) || isWholeThing) &&
    !mayBePlural &&
    !subject.some((word) => isOneOf(word, ['and', 'but']) || isComma(word))
  );
}

function isReferringNoun(word: Word | undefined): boolean {
  // In `Ray Monday said`, the day is not part of the name.
  return (
    hasTag(word, 'NOUN', 'PROPN') &&
    !isOneOf(word, [...GRAMMAR.partitiveNouns, ...GRAMMAR.monthsAndDays])
  );
}

function referToSingular(subject: Word[]): string | null {
  const head = getHeadPhrase(subject).at(-1);
  // With no article, a capitalized `Park` or `Law` may be a surname.
  const mayBeSurname = hasCapital(head) && !isOneOf(subject[0], ['the']);
  const isThing =
    isOneOf(head, GRAMMAR.organizationNouns) ||
    isAbstractNoun(head) ||
    (isThingNoun(head) && !mayBeSurname);
  return isThing ? 'it' : (findNameAfterTitle(subject) ?? repeatSubject(subject, head));
}

/** Returns `Ada Ray` for `Farming Minister Ada Ray`. */
export function findNameAfterTitle(subject: Word[]): string | null {
  const titleIndex = subject.findLastIndex((word) => isOneOf(word, GRAMMAR.personTitles));
  const name = subject.slice(titleIndex + 1);
  return titleIndex !== -1 && name.length > 1 && name.every(hasCapital) ? joinWords(name) : null;
}

/** Like `referToSubject`, with the evidence of the predicate: `A and B are…`, `Avon is a river`. */
export function referToClauseSubject(clause: Clause): Reference | null {
  const { subject, verb } = clause;
  const reference = referToSubject(subject);
  const isPluralName =
    hasCapital(subject.at(-1)) &&
    isOneOf(verb, GRAMMAR.pluralAuxiliaries) &&
    !containsAny(subject, GRAMMAR.nonReferringWords);
  if (reference === null) {
    return isPluralName ? PLURAL_REFERENCE : null;
  }
  const isThing = isThingNoun(findComplementHead(clause));
  return !reference.isPlural && isThing ? { text: 'it', isPlural: false } : reference;
}

function repeatSubject(subject: Word[], head: Word | undefined): string | null {
  const isIndefinite = isOneOf(subject[0], ['a', 'an', 'one', 'another']);
  const outerWords = subject.filter((word) => !word.isNested || word.isQuoted);
  if (!isIndefinite && outerWords.length <= MAX_REPEATED_WORD_COUNT) {
    return embedWords(outerWords);
  }
  return hasTag(head, 'NOUN') && !hasCapital(head) ? `the ${head?.text}` : null;
}

export function isPluralNoun(word: Word | undefined): boolean {
  return (
    isOneOf(word, GRAMMAR.irregularPlurals) ||
    (hasTag(word, 'NOUN') && word?.normal !== word?.lemma && /[^su]s$/.test(word?.normal ?? ''))
  );
}
