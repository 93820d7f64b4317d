import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { ApiError } from '../../http/api-error';
import type { UserTransaction } from '../accounts/user-transaction';
import { profiles } from './tables';

export type Profile = typeof profiles.$inferSelect;
export type ProfileSettings = Pick<Profile, 'level' | 'goals' | 'timeZone'>;

export async function findProfile(database: Database, userId: string): Promise<Profile | null> {
  const [profile] = await database.select().from(profiles).where(eq(profiles.authUserId, userId));
  return profile ?? null;
}

export async function requireProfile(database: Database, userId: string): Promise<Profile> {
  const profile = await findProfile(database, userId);
  if (!profile) {
    throw new ApiError(409, 'profileRequired', 'Choose your level and goals first.');
  }
  return profile;
}

/** Creates the profile, or replaces its settings. */
export async function saveProfileSettings(
  { database, userId, now }: UserTransaction,
  settings: ProfileSettings,
): Promise<void> {
  await database
    .insert(profiles)
    .values({ ...settings, authUserId: userId, createdAt: now })
    .onConflictDoUpdate({ target: profiles.authUserId, set: settings });
}

export async function saveStreak(
  { database, userId }: UserTransaction,
  streak: Pick<Profile, 'streakDays' | 'lastActiveDate'>,
): Promise<void> {
  await database.update(profiles).set(streak).where(eq(profiles.authUserId, userId));
}

/** For the coin ledger only, which records the matching transaction. */
export async function adjustCoinBalance(
  { database, userId }: UserTransaction,
  amount: number,
): Promise<void> {
  await database
    .update(profiles)
    .set({ coins: sql`${profiles.coins} + ${amount}` })
    .where(eq(profiles.authUserId, userId));
}
