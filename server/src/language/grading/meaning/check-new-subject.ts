import type { Comparison } from '../comparison';
import type { ParsedSentence } from '../sentence/parse-sentence';
import type { Word } from '../sentence/word';
import { getPersonIndex, hasParticipant, isThirdPerson } from './participants';

/** Refuses a person whom no reference mentions in place of a subject: `my colleague` for `I`. */
export function checkNewSubject({ answer, prompt, references }: Comparison): string | null {
  const answerSubjects = listSubjects(answer);
  const hasLostSubject = listSubjects(prompt)
    .filter((word) => getPersonIndex(word) !== null)
    .some((pronoun) => !hasParticipant(answerSubjects, pronoun));
  const newSubject = answerSubjects
    .filter(isThirdPerson)
    .find((word) => !references.some(({ words }) => hasParticipant(words, word)));
  return hasLostSubject && newSubject
    ? `“${newSubject.text}” seems to change who this is about.`
    : null;
}

function listSubjects({ clauses }: ParsedSentence): Word[] {
  return clauses.flatMap(({ subject }) => subject);
}
