import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { hashPassword, verifyPassword } from './passwords';
import { createSession, type TokenPair } from './sessions';
import { sessions, users } from './tables';
import type { UserTransaction } from './user-transaction';

interface Credentials {
  email: string;
  password: string;
}

export async function signUp(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<TokenPair> {
  const passwordHash = await hashPassword(password);
  const [user] = await context.database
    .insert(users)
    .values({ email, passwordHash, createdAt: context.clock.getNow() })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) {
    throw new ApiError(409, 'emailTaken', 'This email already has an account. Sign in instead.');
  }
  return createSession(context, user.id);
}

export async function logIn(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<TokenPair> {
  const [user] = await context.database.select().from(users).where(eq(users.email, email));
  const isPasswordValid = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordValid) {
    throw new ApiError(401, 'invalidCredentials', 'That email or password isn’t right.');
  }
  return createSession(context, user.id);
}

export async function findUserId(database: Database, email: string): Promise<string | null> {
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.email, email));
  return user?.id ?? null;
}

/** Also revokes every session of the user. */
export async function replacePassword(
  { database, userId }: UserTransaction,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await database.delete(sessions).where(eq(sessions.userId, userId));
}

/** Deletes the user and, through cascading foreign keys, every record of theirs. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}
