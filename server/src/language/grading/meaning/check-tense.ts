import { getVerbForms } from '../../checker/words/word-features';
import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import type { Clause } from '../sentence/clauses';
import { hasSharedParticipant } from './participants';

type Tense = 'past' | 'perfect' | 'present' | 'future';

const TENSES_BY_AUXILIARY = new Map<string, Tense>([
  ...['did', 'was', 'were', 'had'].map((word): [string, Tense] => [word, 'past']),
  ...['do', 'does', 'am', 'is', 'are', 'must'].map((word): [string, Tense] => [word, 'present']),
  ['has', 'perfect'],
  ['have', 'perfect'],
  ['will', 'future'],
]);
/** The present can stand for the future, and the perfect for the past or the present. */
const CONFLICTING_TENSES: Record<Tense, Tense[]> = {
  past: ['present', 'future'],
  perfect: ['future'],
  present: ['past'],
  future: ['past', 'perfect'],
};

/** Refuses an answer that moves the whole sentence, or one of its verbs, to another time. */
export function checkTense({ answer, acceptedAnswers }: Comparison): string | null {
  // After `would`, a past form is polite: `would you mind if I borrowed it`.
  if (answer.words.some(({ normal }) => normal === 'would')) {
    return null;
  }
  const acceptedClauses = acceptedAnswers.flatMap(({ clauses }) => clauses);
  const isMoved =
    hasOtherTense(answer.clauses, acceptedClauses) ||
    answer.clauses.some((clause) =>
      hasOtherTense(
        [clause],
        acceptedClauses.filter((other) => isSameClause(clause, other)),
      ),
    );
  return isMoved
    ? 'The tense seems to have changed. Keep the time that the sentence is about.'
    : null;
}

function isSameClause(first: Clause, second: Clause): boolean {
  return (
    first.verb.isContent &&
    first.verb.lemma === second.verb.lemma &&
    hasSharedParticipant(first.subject, second.subject)
  );
}

function hasOtherTense(clauses: Clause[], otherClauses: Clause[]): boolean {
  const tenses = clauses.flatMap((clause) => getTense(clause) ?? []);
  const otherTenses = otherClauses.flatMap((clause) => getTense(clause) ?? []);
  return (
    tenses.length > 0 &&
    otherTenses.length > 0 &&
    tenses.every((tense) => otherTenses.every((other) => CONFLICTING_TENSES[tense].includes(other)))
  );
}

/** Returns null after a modal verb, and for a verb whose form does not show its tense: `put`. */
function getTense({ verb, auxiliaries: [auxiliary], subject }: Clause): Tense | null {
  if (GRADING_WORDS.timelessVerbs.has(verb.lemma)) {
    return null;
  }
  if (auxiliary) {
    return TENSES_BY_AUXILIARY.get(auxiliary.normal) ?? null;
  }
  const verbForms = getVerbForms(verb);
  const isPast = verbForms.includes('past');
  const isPresent =
    /^(?:am|are)$/.test(verb.normal) ||
    verbForms.includes('base') ||
    verbForms.includes('thirdPerson');
  if (subject.length === 0 || isPast === isPresent) {
    return null;
  }
  return isPast ? 'past' : 'present';
}
