import { CONVERSATION_LIMITS } from '@offcuff/domain';

import type { DialogueContent } from './dialogue-content';
import { findFactRule } from './facts';

/**
 * Returns `notes` followed by `newNotes`. A new note replaces an equal one or one of the same kind.
 * Whole oldest notes are then dropped until the lines fit `maxMemoryLength`.
 */
export function mergeMemoryNotes(
  content: DialogueContent,
  notes: string[],
  newNotes: string[],
): string[] {
  const getKey = (note: string): string => findFactRule(content, note)?.kind ?? note;
  const allNotes = [...notes, ...newNotes];
  const mergedNotes = allNotes.filter(
    (note, index) => allNotes.findLastIndex((other) => getKey(other) === getKey(note)) === index,
  );
  while (mergedNotes.join('\n').length > CONVERSATION_LIMITS.maxMemoryLength) {
    mergedNotes.shift();
  }
  return mergedNotes;
}

export function listKnownFactKinds(content: DialogueContent, notes: string[]): string[] {
  return notes.flatMap((note) => findFactRule(content, note)?.kind ?? []);
}
