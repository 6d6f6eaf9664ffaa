import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../db/database';
import { rateLimits } from '../db/schema/auth';
import { hashSecret } from './secrets';

const SHORT_WINDOW_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;
export const CODES_PER_ADDRESS_PER_WINDOW = 5;
export const CODES_PER_ADDRESS_PER_DAY = 20;

export interface SignInRateLimiter {
  /** Counts one code request. Returns null if it is allowed, or else the seconds to wait. */
  countRequest(clientAddress: string, email: string): Promise<number | null>;
  /** Call after a successful sign-in, so that only unused codes count against `email`. */
  resetEmail(email: string): Promise<void>;
}

export function createSignInRateLimiter(
  database: Database,
  requestsPerClient: number,
): SignInRateLimiter {
  function createLimiter(keyPrefix: string, points: number, duration: number): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    });
  }

  const clientLimiter = createLimiter('client', requestsPerClient, SHORT_WINDOW_SECONDS);
  const emailLimiters = [
    createLimiter('email', CODES_PER_ADDRESS_PER_WINDOW, SHORT_WINDOW_SECONDS),
    createLimiter('email-day', CODES_PER_ADDRESS_PER_DAY, DAY_SECONDS),
  ];

  return {
    async countRequest(clientAddress, email) {
      try {
        await clientLimiter.consume(hashSecret(clientAddress));
        for (const limiter of emailLimiters) {
          await limiter.consume(hashSecret(email));
        }
        return null;
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          return Math.ceil(rejection.msBeforeNext / 1000);
        }
        throw rejection;
      }
    },

    async resetEmail(email) {
      await Promise.all(emailLimiters.map((limiter) => limiter.delete(hashSecret(email))));
    },
  };
}
