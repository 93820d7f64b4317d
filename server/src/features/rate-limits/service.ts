import { createHmac } from 'node:crypto';

import { getTableName, lte } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Config } from '../../config';
import type { Database, PooledDatabase } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { rateLimits } from './tables';

const WINDOW_SECONDS = 60;

export type RateLimitName = keyof Config['requestsPerMinute'];

export interface RateLimiter {
  /** Counts a request by `clientId`, a user id or an address. Throws a 429 past the limit. */
  consumeRequest(limitName: RateLimitName, clientId: string): Promise<void>;
}

export function createRateLimiter(database: PooledDatabase, config: Config): RateLimiter {
  const createLimiter = (limitName: RateLimitName): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limitName,
      points: config.requestsPerMinute[limitName],
      duration: WINDOW_SECONDS,
    });
  const limiters = {
    auth: createLimiter('auth'),
    ai: createLimiter('ai'),
    sync: createLimiter('sync'),
    export: createLimiter('export'),
  };

  return {
    async consumeRequest(limitName, clientId) {
      // Hashed, so that the table holds no address and no id of a deleted user.
      const key = createHmac('sha256', config.jwtSecret).update(clientId).digest('base64url');
      try {
        await limiters[limitName].consume(key);
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection) : rejection;
      }
    },
  };
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}

function createRateLimitError({ msBeforeNext }: RateLimiterRes): ApiError {
  const headers = { 'Retry-After': String(Math.ceil(msBeforeNext / 1000)) };
  return new ApiError(429, 'rateLimited', 'Too many requests. Try again in a minute.', headers);
}
