import { jwtDecode } from 'jwt-decode';

import type { Clock } from '@/platform/services';

import { refreshTokens, type TokenPair } from './auth';
import type { ApiClient, SendRequest } from './client';
import { ApiError, hasErrorCode } from './errors';

const EXPIRY_MARGIN_MILLISECONDS = 30_000;

export type SessionEndReason = 'expired' | 'accountDeleted';

interface AccessTokenClaims {
  sub: string;
  iat: number;
  exp: number;
}

interface AuthSessionOptions {
  tokens: TokenPair;
  publicApi: ApiClient;
  clock: Clock;
  onTokensRefreshed(tokens: TokenPair): Promise<void>;
  onSessionEnded(reason: SessionEndReason): void;
}

/** The tokens of one sign-in. */
export interface AuthSession {
  userId: string;
  getRefreshToken(): string;
  /** Returns the access token, refreshed first if it is about to expire. */
  getAccessToken(): Promise<string>;
  /** Returns the successor of a token that the server refused. Callers share one refresh. */
  replaceAccessToken(refusedToken: string): Promise<string>;
}

export function createAuthSession(options: AuthSessionOptions): AuthSession {
  const { publicApi, clock } = options;
  let { tokens } = options;
  const initialClaims = jwtDecode<AccessTokenClaims>(tokens.accessToken);
  let expiryTime = initialClaims.exp * 1000;
  let pendingRefresh: Promise<string> | null = null;

  async function runRefresh(): Promise<string> {
    try {
      tokens = await refreshTokens(publicApi, tokens.refreshToken);
    } catch (error) {
      if (isUnauthorized(error)) {
        options.onSessionEnded(
          hasErrorCode(error, 'accountDeleted') ? 'accountDeleted' : 'expired',
        );
      }
      throw error;
    }
    // Measured from now, so that a wrong device clock does not cause a refresh on every request.
    const { iat, exp } = jwtDecode<AccessTokenClaims>(tokens.accessToken);
    expiryTime = clock.getNow().getTime() + (exp - iat) * 1000;
    await options.onTokensRefreshed(tokens);
    return tokens.accessToken;
  }

  async function replaceAccessToken(refusedToken: string): Promise<string> {
    if (refusedToken !== tokens.accessToken) {
      return tokens.accessToken;
    }
    pendingRefresh ??= runRefresh().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    userId: initialClaims.sub,
    getRefreshToken: () => tokens.refreshToken,
    async getAccessToken() {
      const isExpiring = clock.getNow().getTime() > expiryTime - EXPIRY_MARGIN_MILLISECONDS;
      return isExpiring ? replaceAccessToken(tokens.accessToken) : tokens.accessToken;
    },
    replaceAccessToken,
  };
}

/** Returns a sender that adds the Bearer token, and repeats a request once after a 401. */
export function authorizeRequests(sendRequest: SendRequest, session: AuthSession): SendRequest {
  function sendWithToken(request: Request, accessToken: string): Promise<Response> {
    const authorizedRequest = request.clone();
    authorizedRequest.headers.set('Authorization', `Bearer ${accessToken}`);
    return sendRequest(authorizedRequest);
  }

  return async (request) => {
    const accessToken = await session.getAccessToken();
    try {
      return await sendWithToken(request, accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      return sendWithToken(request, await session.replaceAccessToken(accessToken));
    }
  };
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
