import { and, eq, lte } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { deleteOldestRows } from '../../db/delete-oldest-rows';
import { requireFirstRow } from '../../db/rows';
import { createAccountDeletedError, createUnauthorizedError } from './errors';
import { sessions, users } from './tables';
import { signToken, TOKEN_LIFETIME_SECONDS, type TokenClaims, verifyToken } from './tokens';

const MAX_SESSION_COUNT = 1000;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface AuthenticatedUser {
  id: string;
  email: string;
  createdAt: Date;
}

export async function createSession(context: ServerContext, userId: string): Promise<TokenPair> {
  const session = requireFirstRow(
    await context.database
      .insert(sessions)
      .values({ userId, expiresAt: calculateSessionExpiry(context) })
      .returning(),
  );
  await deleteOldestRows(context.database, sessions, {
    userId,
    orderColumn: sessions.expiresAt,
    keptCount: MAX_SESSION_COUNT,
  });
  return signTokenPair(context, { userId, sessionId: session.id, generation: 1 });
}

/** A refresh token stays valid until its successor is used, so a lost reply signs nobody out. */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const claims = await verifyToken(context, 'refresh', refreshToken);
  await requireSessionUser(context.database, claims);

  const updatedSessions = await context.database
    .update(sessions)
    .set({ usedGeneration: claims.generation, expiresAt: calculateSessionExpiry(context) })
    .where(and(eq(sessions.id, claims.sessionId), lte(sessions.usedGeneration, claims.generation)))
    .returning({ id: sessions.id });
  if (updatedSessions.length === 0) {
    throw createUnauthorizedError();
  }
  return signTokenPair(context, { ...claims, generation: claims.generation + 1 });
}

export async function revokeSession(context: ServerContext, refreshToken: string): Promise<void> {
  const { sessionId } = await verifyToken(context, 'refresh', refreshToken);
  await context.database.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.delete(sessions).where(lte(sessions.expiresAt, now));
}

export async function authenticateAccessToken(
  context: ServerContext,
  accessToken: string,
): Promise<AuthenticatedUser> {
  return requireSessionUser(context.database, await verifyToken(context, 'access', accessToken));
}

async function requireSessionUser(
  database: Database,
  { userId, sessionId }: TokenClaims,
): Promise<AuthenticatedUser> {
  const [row] = await database
    .select({
      user: { id: users.id, email: users.email, createdAt: users.createdAt },
      sessionId: sessions.id,
    })
    .from(users)
    .leftJoin(sessions, eq(sessions.id, sessionId))
    .where(eq(users.id, userId));
  if (!row) {
    throw createAccountDeletedError();
  }
  if (row.sessionId === null) {
    throw createUnauthorizedError();
  }
  return row.user;
}

async function signTokenPair(context: ServerContext, claims: TokenClaims): Promise<TokenPair> {
  return {
    accessToken: await signToken(context, 'access', claims),
    refreshToken: await signToken(context, 'refresh', claims),
  };
}

function calculateSessionExpiry({ clock }: ServerContext): Date {
  return new Date(clock.getNow().getTime() + TOKEN_LIFETIME_SECONDS.refresh * 1000);
}
