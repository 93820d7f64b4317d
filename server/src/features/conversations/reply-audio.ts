import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { and, eq, lt } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { requireFirstRow } from '../../db/rows';
import { requirePersona } from '../personas/service';
import { createRefusal } from './errors';
import type { Turn } from './store';
import { conversations, replyAudio, turns } from './tables';

const URL_LIFETIME_MILLISECONDS = 15 * 60 * 1000;
const CACHE_LIFETIME_MILLISECONDS = 60 * 60 * 1000;

interface AudioGrant {
  conversationId: string;
  turnId: string;
  /** Milliseconds since the epoch. */
  expiresAt: number;
}

/** Returns the origin under which the client reached this server. */
export function getRequestOrigin({ config }: ServerContext, { headers }: IncomingMessage): string {
  const isHttps =
    config.trustedProxyCount > 0 && String(headers['x-forwarded-proto']).startsWith('https');
  return `${isHttps ? 'https' : 'http'}://${headers.host}`;
}

/** Returns a signed URL for a persona's turn, or null if there is no audio to serve. */
export function createAudioUrl(context: ServerContext, origin: string, turn: Turn): string | null {
  if (!context.providers.speaker || turn.speaker !== 'persona') {
    return null;
  }
  const { conversationId, id: turnId } = turn;
  const expiresAt = context.clock.getNow().getTime() + URL_LIFETIME_MILLISECONDS;
  const signature = signGrant(context, { conversationId, turnId, expiresAt });
  // The signature is in the path, so that the URL ends in the extension that iOS needs.
  return `${origin}/reply-audio/${conversationId}/${turnId}/${expiresAt}/${signature}/reply.mp3`;
}

/** Returns the MP3 that a signed URL grants. The first request synthesizes it. */
export async function getReplyAudio(
  context: ServerContext,
  { signature, ...grant }: AudioGrant & { signature: string },
): Promise<Buffer> {
  assertGrantIsValid(context, grant, signature);
  const [row] = await context.database
    .select({
      text: turns.text,
      userId: conversations.userId,
      personaId: conversations.personaId,
      mp3Data: replyAudio.mp3Data,
    })
    .from(turns)
    .innerJoin(conversations, eq(conversations.id, turns.conversationId))
    .leftJoin(
      replyAudio,
      and(eq(replyAudio.conversationId, turns.conversationId), eq(replyAudio.turnId, turns.id)),
    )
    .where(and(eq(turns.conversationId, grant.conversationId), eq(turns.id, grant.turnId)));
  const { speaker } = context.providers;
  if (!row || !speaker) {
    throw createRefusal('conversationNotFound');
  }
  if (row.mp3Data) {
    return row.mp3Data;
  }

  await context.rateLimiter.consumeRequest('ai', row.userId);
  const { voice } = requirePersona(context, row.personaId);
  return cacheAudio(context, grant, await speaker.synthesizeSpeech(row.text, voice));
}

/** Returns the cached bytes, which are another request's if that one finished first. */
async function cacheAudio(
  { database, clock }: ServerContext,
  { conversationId, turnId }: AudioGrant,
  mp3Data: Buffer,
): Promise<Buffer> {
  const createdAt = clock.getNow();
  const expiryTime = new Date(createdAt.getTime() - CACHE_LIFETIME_MILLISECONDS);
  await database.delete(replyAudio).where(lt(replyAudio.createdAt, expiryTime));
  const rows = await database
    .insert(replyAudio)
    .values({ conversationId, turnId, mp3Data, createdAt })
    .onConflictDoUpdate({
      target: [replyAudio.conversationId, replyAudio.turnId],
      set: { createdAt },
    })
    .returning({ mp3Data: replyAudio.mp3Data });
  return requireFirstRow(rows).mp3Data;
}

function assertGrantIsValid(context: ServerContext, grant: AudioGrant, signature: string): void {
  const expected = Buffer.from(signGrant(context, grant));
  const received = Buffer.from(signature);
  const isSigned = expected.length === received.length && timingSafeEqual(expected, received);
  if (!isSigned || grant.expiresAt < context.clock.getNow().getTime()) {
    throw createRefusal('audioUrlInvalid');
  }
}

function signGrant({ config }: ServerContext, grant: AudioGrant): string {
  return createHmac('sha256', config.jwtSecret)
    .update(`replyAudio:${grant.conversationId}:${grant.turnId}:${grant.expiresAt}`)
    .digest('base64url');
}
