import type { Clause } from './clauses';
import { GRAMMAR } from './grammar';
import {
  containsAny,
  embedWords,
  hasCapital,
  hasTag,
  isComma,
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
  if (first === undefined || containsAny(subject, GRAMMAR.nonReferringWords)) {
    return null;
  }
  if (subject.length === 1 && isOneOf(first, [...GRAMMAR.subjectPronouns, 'this', 'these'])) {
    return {
      text: embedWords(subject),
      isPlural: isOneOf(first, ['i', 'we', 'you', 'they', 'these']),
    };
  }
  if (/ et al\.?$/.test(joinWords(subject))) {
    return PLURAL_REFERENCE;
  }
  const headPhrase = getHeadPhrase(subject);
  const head = headPhrase.at(-1);
  if (!hasTag(head, 'NOUN', 'PROPN') || isOneOf(head, GRAMMAR.partitiveNouns)) {
    return null;
  }
  if (isPluralNoun(head) || (containsAny(headPhrase, ['and']) && !headPhrase.every(isNameWord))) {
    return PLURAL_REFERENCE;
  }
  // `Groups` at the start of a sentence is tagged like `James`, so its number is unknown.
  const mayBePlural = subject.length === 1 && /[^s]s$/.test(first.text);
  if (mayBePlural || subject.some((word) => hasTag(word, 'CCONJ') || isComma(word))) {
    return null;
  }
  // A capitalized `Park` or `Law` may be a surname.
  const isThing =
    isOneOf(head, GRAMMAR.organizationNouns) ||
    (isOneOf(head, GRAMMAR.inanimateNouns) && !hasCapital(head));
  const text = isThing ? 'it' : repeatSubject(subject, headPhrase);
  return text === null ? null : { text, isPlural: false };
}

/** Like `referToSubject`, but `Avon is a river` also shows that its subject is an `it`. */
export function referToClauseSubject(clause: Clause): Reference | null {
  const reference = referToSubject(clause.subject);
  const isThing = isOneOf(findComplementHead(clause), [
    ...GRAMMAR.inanimateNouns,
    ...GRAMMAR.placeNouns,
  ]);
  return reference?.isPlural === false && isThing ? { text: 'it', isPlural: false } : reference;
}

/** Returns `river` for `Avon is a long river in Wales`, and undefined for any other kind of clause. */
export function findComplementHead({ predicate, verb }: Clause): Word | undefined {
  const complement = predicate.slice(predicate.indexOf(verb) + 1);
  const isClassifying = isOneOf(verb, ['is', 'was']) && isOneOf(complement[0], ['a', 'an']);
  const head = getHeadPhrase(complement).at(-1);
  return isClassifying && hasTag(head, 'NOUN') ? head : undefined;
}

/** Returns `subject` up to its first postmodifier: `the old bridge` in `the old bridge at Avon`. */
function getHeadPhrase(subject: Word[]): Word[] {
  const endIndex = subject.findIndex(
    (word, index) =>
      index > 0 &&
      (hasTag(word, 'ADP', 'PUNCT', 'PRON', 'SCONJ') ||
        isOneOf(word, ['to', 'that', 'which']) ||
        (hasTag(word, 'VERB') && hasTag(subject[index - 1], 'NOUN', 'PROPN'))),
  );
  return endIndex === -1 ? subject : subject.slice(0, endIndex);
}

function repeatSubject(subject: Word[], headPhrase: Word[]): string | null {
  const isIndefinite = isOneOf(subject[0], ['a', 'an', 'one', 'another']);
  const outerWords = subject.filter((word) => !word.isNested || word.isQuoted);
  if (!isIndefinite && outerWords.length <= MAX_REPEATED_WORD_COUNT) {
    return embedWords(outerWords);
  }
  const head = headPhrase.at(-1);
  return hasTag(head, 'NOUN') && !hasCapital(head) ? `the ${head?.text}` : null;
}

/** `Food and Drug Agency` is one name, although it has a conjunction. */
function isNameWord(word: Word): boolean {
  return hasCapital(word) || isOneOf(word, ['the', 'and']);
}

export function isPluralNoun(word: Word | undefined): boolean {
  return (
    isOneOf(word, GRAMMAR.irregularPlurals) ||
    (hasTag(word, 'NOUN') && word?.normal !== word?.lemma && /[^su]s$/.test(word?.normal ?? ''))
  );
}
