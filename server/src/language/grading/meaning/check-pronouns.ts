import type { Comparison } from '../comparison';
import { listLocalEdits } from '../sentence/local-edits';
import type { Word } from '../sentence/word';
import { getPersonIndex, hasParticipant } from './participants';

/** Refuses a pronoun for someone else in the same position: `your flat` for `my flat`. */
export function checkPronouns({ answer, acceptedAnswers }: Comparison): string | null {
  const edits = listLocalEdits(answer, acceptedAnswers);
  const pronoun = answer.words.filter(isPronoun).find((word) => {
    const replacedPronouns = edits
      .filter(({ added }) => added === word)
      .flatMap(({ removed }) => removed ?? [])
      .filter(isPronoun);
    return replacedPronouns.length > 0 && !hasParticipant(replacedPronouns, word);
  });
  return pronoun ? `“${pronoun.text}” seems to change who this is about.` : null;
}

function isPronoun(word: Word): boolean {
  return getPersonIndex(word) !== null;
}
