import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import { type Clause, isNominal } from '../sentence/clauses';
import { hasSynonym, hasTerm, isNoun, isSameWord, isSynonym, type Word } from '../sentence/word';
import {
  getPersonIndex,
  hasSharedParticipant,
  isThirdPerson,
  LISTENER_INDEX,
} from './participants';

interface Roles {
  agents: Word[];
  patients: Word[];
}

/** Refuses an answer that swaps who acts and who is acted on, or hands an action to someone else. */
export function checkRoles({ answer, acceptedAnswers }: Comparison): string | null {
  const acceptedClauses = acceptedAnswers.flatMap(({ clauses }) => clauses);
  const hasConflict = answer.clauses.some((clause) => {
    const counterparts = acceptedClauses.filter((other) => hasSameAction(clause, other));
    return isSwapped(clause, counterparts) || hasOtherSubject(clause, counterparts);
  });
  return hasConflict ? 'This seems to change who does what.' : null;
}

/** `get` can stand for `give` or `buy`, with another subject each time, so it matches only itself. */
function hasSameAction({ verb: first }: Clause, { verb: second }: Clause): boolean {
  const isConverse = [first, second].some((verb) => hasTerm(verb, GRADING_WORDS.converses));
  return isSameWord(first, second) || (!isConverse && isSynonym(first, second));
}

function getRoles({ subject, complement, isPassive }: Clause): Roles {
  const byIndex = isPassive ? complement.findIndex(({ normal }) => normal === 'by') : -1;
  return isPassive
    ? { agents: byIndex < 0 ? [] : complement.slice(byIndex).filter(isNominal), patients: subject }
    : { agents: subject, patients: complement.filter(isNominal) };
}

function isSwapped(clause: Clause, counterparts: Clause[]): boolean {
  const { agents, patients } = getRoles(clause);
  const otherRoles = counterparts.map(getRoles);
  return (
    clause.verb.lemma !== 'be' &&
    !otherRoles.some((other) => hasSharedParticipant(agents, other.agents)) &&
    otherRoles.some(
      (other) =>
        hasSharedParticipant(agents, other.patients) &&
        hasSharedParticipant(patients, other.agents),
    )
  );
}

function hasOtherSubject(clause: Clause, counterparts: Clause[]): boolean {
  const comparableClauses = counterparts.filter((other) => other.isPassive === clause.isPassive);
  const hasSameSubject = (other: Clause): boolean =>
    hasSharedParticipant(clause.subject, other.subject) ||
    (getSubjectIndex(clause) !== null && getSubjectIndex(clause) === getSubjectIndex(other)) ||
    isAnaphora(clause, other) ||
    isAnaphora(other, clause);
  return (
    hasPersonAsSubject(clause) &&
    comparableClauses.some((other) => hasPersonAsSubject(other) && isSameEvent(clause, other)) &&
    !comparableClauses.some(hasSameSubject)
  );
}

/** A general verb or a synonym names the same event only with the same complement. */
function isSameEvent(first: Clause, second: Clause): boolean {
  return (
    (first.verb.isContent && first.verb.lemma === second.verb.lemma) ||
    first.complement.some((word) => word.isContent && hasSynonym(second.complement, word))
  );
}

/** Returns whether a pronoun such as `they` may stand for the noun subject of `other`. */
function isAnaphora(clause: Clause, other: Clause): boolean {
  const isThirdPersonPronoun = (getSubjectIndex(clause) ?? 0) > LISTENER_INDEX;
  return isThirdPersonPronoun && other.subject.some(isNoun);
}

function hasPersonAsSubject(clause: Clause): boolean {
  return getSubjectIndex(clause) !== null || clause.subject.slice(-1).some(isThirdPerson);
}

function getSubjectIndex({ subject: [word], isImperative }: Clause): number | null {
  if (isImperative) {
    return LISTENER_INDEX;
  }
  return word ? getPersonIndex(word) : null;
}
