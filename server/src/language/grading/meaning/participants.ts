import { GRADING_WORDS } from '../grading-words';
import { isSynonym, type Word } from '../sentence/word';

export const LISTENER_INDEX = 1;

/** Returns the index of the person that a pronoun stands for: `I`, `my` and `us` share one. */
export function getPersonIndex({ normal }: Word): number | null {
  const index = GRADING_WORDS.persons.findIndex((pronouns) => pronouns.has(normal));
  return index < 0 ? null : index;
}

/** Returns whether `word` is a person other than the speaker and the listener. */
export function isThirdPerson(word: Word): boolean {
  const isName = word.partOfSpeech === 'PROPN' && !word.entry;
  const isIndefinite = /^some(?:one|body)$/.test(word.normal);
  return word.isPerson || isName || isIndefinite || (getPersonIndex(word) ?? 0) > LISTENER_INDEX;
}

export function hasParticipant(words: Word[], participant: Word): boolean {
  const personIndex = getPersonIndex(participant);
  return words.some((word) =>
    personIndex === null ? isSynonym(word, participant) : getPersonIndex(word) === personIndex,
  );
}

export function hasSharedParticipant(first: Word[], second: Word[]): boolean {
  return first.some((word) => hasParticipant(second, word));
}
