import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { UserTransaction } from '../accounts/user-transaction';
import { personaMemories } from './tables';

const NOTE_SEPARATOR = '\n';

/** Returns what one persona remembers about the user, oldest note first. */
export async function getMemoryNotes(
  database: Database,
  userId: string,
  personaId: string,
): Promise<string[]> {
  const [memory] = await database
    .select()
    .from(personaMemories)
    .where(matchMemory(userId, personaId));
  return memory?.notes.split(NOTE_SEPARATOR) ?? [];
}

export async function getMemoryNotesByPersona(
  database: Database,
  userId: string,
): Promise<Map<string, string[]>> {
  const memories = await database
    .select()
    .from(personaMemories)
    .where(eq(personaMemories.userId, userId));
  return new Map(memories.map(({ personaId, notes }) => [personaId, notes.split(NOTE_SEPARATOR)]));
}

/** Replaces the memory. `notes` holds at least one note, and no note holds a line break. */
export async function saveMemoryNotes(
  { database, userId, now }: UserTransaction,
  personaId: string,
  notes: string[],
): Promise<void> {
  const memory = { notes: notes.join(NOTE_SEPARATOR), updatedAt: now };
  await database
    .insert(personaMemories)
    .values({ userId, personaId, ...memory })
    .onConflictDoUpdate({
      target: [personaMemories.userId, personaMemories.personaId],
      set: memory,
    });
}

export async function clearMemory(
  { database, userId }: UserTransaction,
  personaId: string,
): Promise<void> {
  await database.delete(personaMemories).where(matchMemory(userId, personaId));
}

function matchMemory(userId: string, personaId: string): SQL | undefined {
  return and(eq(personaMemories.userId, userId), eq(personaMemories.personaId, personaId));
}
