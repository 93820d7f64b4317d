import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPastForm } from '../verbs';
import { findPreviousIndex, hasTag, isOneOf, type Word } from '../words';

/** The words that a lexicon entry matches, by their first word and their surroundings. */
export interface Match {
  before: Word[];
  first: Word;
  after: Word[];
  plainText: string;
}

const BE_FORMS = ['am', 'is', 'are', 'was', 'were', 'be', 'been', 'being'];
const NON_OBJECT_PRONOUNS = ['that', 'which', 'who', 'i', 'he', 'she', 'we', 'they', 'there'];

/** Returns the word before the match, skipping adverbs. */
export function getPreviousWord({ before }: Match): Word | undefined {
  return before[findPreviousIndex(before, before.length)];
}

export function followsBe(match: Match): boolean {
  return isOneOf(getPreviousWord(match), BE_FORMS);
}

export function hasObject({ after: [next] }: Match): boolean {
  return (
    hasTag(next, 'DET', 'NOUN', 'PROPN', 'PRON', 'ADJ', 'NUM', 'SYM') &&
    !isOneOf(next, NON_OBJECT_PRONOUNS)
  );
}

export function isPassive(match: Match): boolean {
  return isPastForm(match.first) && (followsBe(match) || isOneOf(match.after[0], ['by']));
}

export function isMainVerb({ before, first, after }: Match): boolean {
  return parseClause([...before, first, ...after])?.verb === first;
}

/** Returns whether an `-ed` verb is a participle or a past tense, or null if that is unclear. */
export function classifyPastForm(match: Match): 'past' | 'participle' | null {
  const previous = getPreviousWord(match);
  if (isPassive(match) || hasTag(previous, 'AUX') || previous?.lemma === 'have') {
    return 'participle';
  }
  const isInverted = hasTag(match.before[0], 'AUX');
  const followsSubject =
    isOneOf(previous, [...GRAMMAR.subjectPronouns, 'who', 'which', 'that', 'this']) ||
    (hasTag(previous, 'NOUN', 'PROPN') &&
      (hasTag(match.after[0], 'DET', 'PRON', 'NUM') || isMainVerb(match)));
  return followsSubject && !isInverted ? 'past' : null;
}
