import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { createUnauthorizedError } from './errors';

const ALGORITHM = 'HS256';

export const TOKEN_LIFETIME_SECONDS = { access: 15 * 60, refresh: 180 * 24 * 60 * 60 } as const;

type TokenType = keyof typeof TOKEN_LIFETIME_SECONDS;
type TokenContext = Pick<ServerContext, 'config' | 'clock'>;

export interface TokenClaims {
  userId: string;
  sessionId: string;
  generation: number;
}

const payloadSchema = z.object({ sub: z.uuid(), sid: z.uuid(), generation: z.int() });

export function signToken(
  { config, clock }: TokenContext,
  tokenType: TokenType,
  { userId, sessionId, generation }: TokenClaims,
): Promise<string> {
  const issuedAtSeconds = Math.floor(clock.getNow().getTime() / 1000);
  return new SignJWT({ sid: sessionId, generation })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setAudience(tokenType)
    .setIssuedAt(issuedAtSeconds)
    .setExpirationTime(issuedAtSeconds + TOKEN_LIFETIME_SECONDS[tokenType])
    .sign(Buffer.from(config.jwtSecret));
}

/** Returns the claims of `token`, or throws a 401 if it is forged, expired or of the other type. */
export async function verifyToken(
  { config, clock }: TokenContext,
  tokenType: TokenType,
  token: string,
): Promise<TokenClaims> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(config.jwtSecret), {
      algorithms: [ALGORITHM],
      audience: tokenType,
      currentDate: clock.getNow(),
    });
    const { sub, sid, generation } = payloadSchema.parse(payload);
    return { userId: sub, sessionId: sid, generation };
  } catch {
    throw createUnauthorizedError();
  }
}
