import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../db/database';
import { signInRequests } from '../db/schema/auth';
import { getTimeFromNow } from '../db/time-from-now';
import { generateSecret, hashSecret } from './secrets';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;

export type CodeResult = 'accepted' | 'incorrect' | 'expired';

/** The request id salts the hash; a short code's own hash could be reversed by enumeration. */
function hashCode(requestId: string, code: string): string {
  return hashSecret(`${requestId}:${code}`);
}

function matchOpenRequest(requestId: string): SQL | undefined {
  return and(
    eq(signInRequests.idHash, hashSecret(requestId)),
    gt(signInRequests.expiresAt, sql`now()`),
    lt(signInRequests.attemptCount, MAX_CODE_ATTEMPT_COUNT),
  );
}

/** The browser gets `requestId` and the mailbox gets `code`; signing in takes both. */
export async function createSignInRequest(
  database: Database,
  email: string,
): Promise<{ requestId: string; code: string }> {
  const requestId = generateSecret();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await database.delete(signInRequests).where(lt(signInRequests.expiresAt, sql`now()`));
  await database.insert(signInRequests).values({
    idHash: hashSecret(requestId),
    email,
    codeHash: hashCode(requestId, code),
    expiresAt: getTimeFromNow(CODE_LIFETIME_MINUTES * 60),
  });
  return { requestId, code };
}

/** Returns null once the request has expired, been used or run out of attempts. */
export async function findRequestEmail(
  database: Database,
  requestId: string,
): Promise<string | null> {
  const [request] = await database
    .select({ email: signInRequests.email })
    .from(signInRequests)
    .where(matchOpenRequest(requestId));
  return request?.email ?? null;
}

/** One statement counts the attempt and closes the request, so concurrent attempts gain nothing. */
export async function redeemCode(
  database: Database,
  requestId: string,
  code: string,
): Promise<CodeResult> {
  const isCorrect = sql<boolean>`${signInRequests.codeHash} = ${hashCode(requestId, code)}`;
  const [request] = await database
    .update(signInRequests)
    .set({
      attemptCount: sql`case when ${isCorrect} then ${MAX_CODE_ATTEMPT_COUNT} else ${signInRequests.attemptCount} + 1 end`,
    })
    .where(matchOpenRequest(requestId))
    .returning({ isCorrect, attemptCount: signInRequests.attemptCount });
  if (request?.isCorrect) {
    return 'accepted';
  }
  return request && request.attemptCount < MAX_CODE_ATTEMPT_COUNT ? 'incorrect' : 'expired';
}
