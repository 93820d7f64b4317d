import { conjugateVerb } from '../text/inflection';
import { GRAMMAR } from './grammar';
import { canStartSubject, findSubjectIndex, startsWithQuantity } from './openers';
import { isPluralNoun } from './references';
import { isFiniteVerb, isPastForm, isReducedRelative, opensSubordinateClause } from './verbs';
import {
  containsAny,
  findPreviousIndex,
  hasCapital,
  hasTag,
  isAdverbial,
  isComma,
  isGerund,
  isOneOf,
  isVerbal,
  type Word,
} from './words';

/** An independent clause, in three consecutive parts. */
export interface Clause {
  /** An introductory phrase with its comma; often empty. */
  opener: Word[];
  subject: Word[];
  /** Starts at `verb` or at the adverbs before it. */
  predicate: Word[];
  verb: Word;
  isPast: boolean;
}

/** Returns the parts of `words`, or null unless they clearly form an independent clause. */
export function parseClause(words: Word[]): Clause | null {
  const subjectIndex = findSubjectIndex(words);
  const verbIndex = findMainVerbIndex(words, subjectIndex);
  const verb = words[verbIndex];

  if (
    verb === undefined ||
    !isSubject(words.slice(subjectIndex, verbIndex)) ||
    hasStrongPunctuation(words.slice(0, verbIndex))
  ) {
    return null;
  }
  const predicateIndex = findPreviousIndex(words, verbIndex) + 1;
  return {
    opener: words.slice(0, subjectIndex),
    subject: words.slice(subjectIndex, predicateIndex),
    predicate: words.slice(predicateIndex),
    verb,
    isPast: isPastForm(verb) || isUninflectedPast(words[predicateIndex - 1], verb),
  };
}

function isSubject(words: Word[]): boolean {
  return (
    canStartSubject(words[0]) ||
    isDemonstrativeSubject(words) ||
    startsWithQuantity(words) ||
    isGerundSubject(words)
  );
}

/** Inside a sentence, `that` before a noun opens a subordinate clause. */
function isDemonstrativeSubject([first, ...rest]: Word[]): boolean {
  const canFollowThat = (word: Word): boolean =>
    isAdverbial(word) || (hasCapital(first) && hasTag(word, 'NOUN') && !isPluralNoun(word));
  return isOneOf(first, ['that']) && rest.every(canFollowThat);
}

/** `Cutting the cost` is a subject, whereas `Using it they` is an opener and a subject. */
function isGerundSubject(words: Word[]): boolean {
  return (
    isGerund(words[0]) &&
    hasCapital(words[0]) &&
    !words.some(isComma) &&
    !containsAny(words, GRAMMAR.subjectPronouns)
  );
}

/** After a singular subject, `hit` and `cut` can only be past. */
function isUninflectedPast(subjectEnd: Word | undefined, verb: Word): boolean {
  const isSingular =
    isOneOf(subjectEnd, ['he', 'she', 'it', 'this']) ||
    (hasTag(subjectEnd, 'NOUN', 'PROPN') &&
      !subjectEnd?.normal.endsWith('s') &&
      !isOneOf(subjectEnd, GRAMMAR.irregularPlurals));
  return isSingular && hasTag(verb, 'VERB') && conjugateVerb(verb.lemma).past === verb.normal;
}

function hasStrongPunctuation(words: Word[]): boolean {
  return words.some((word) => !word.isNested && (word.text === ';' || word.text === ':'));
}

/** Each subordinate clause claims the next finite verb. The first unclaimed one is the main verb. */
function findMainVerbIndex(words: Word[], subjectIndex: number): number {
  let openClauseCount = 0;
  for (let index = subjectIndex + 1; index < words.length; index += 1) {
    if (opensSubordinateClause(words, index)) {
      openClauseCount += 1;
    } else if (isFiniteVerb(words, index) && !isReducedRelative(words, index)) {
      if (openClauseCount === 0) {
        return index;
      }
      openClauseCount -= 1;
    }
  }
  return -1;
}

/** True if a subordinate clause in `words` still lacks its verb: `They know that cats`. */
export function hasUnfinishedClause(words: Word[]): boolean {
  const index = words.findLastIndex(
    (word) => !word.isNested && isOneOf(word, GRAMMAR.subordinators),
  );
  return (
    index >= 0 &&
    !hasTag(words[index], 'DET') &&
    !isOneOf(words[index + 1], ['of']) &&
    !words.slice(index).some(isVerbal)
  );
}
