import { randomInt } from 'node:crypto';
import { and, eq, lt, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { signInRequests } from '../db/schema/auth';
import { getTimeFromNow } from '../db/time-from-now';
import { generateSecret, hashSecret } from './secrets';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;

/** Until then, the form for a new code can offer an expired request's address. */
const RETENTION_SECONDS = 60 * 60;

const isOpen = sql<boolean>`${signInRequests.expiresAt} > now() and ${signInRequests.attemptCount} < ${MAX_CODE_ATTEMPT_COUNT}`;

export type CodeResult = 'accepted' | 'incorrect' | 'expired';

/** The request id salts the hash; a short code's own hash could be reversed by enumeration. */
function hashCode(requestId: string, code: string): string {
  return hashSecret(`${requestId}:${code}`);
}

/** The browser gets `requestId` and the mailbox gets `code`; signing in takes both. */
export async function createSignInRequest(
  database: Database,
  email: string,
): Promise<{ requestId: string; code: string }> {
  const requestId = generateSecret();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await database
    .delete(signInRequests)
    .where(lt(signInRequests.expiresAt, getTimeFromNow(-RETENTION_SECONDS)));
  await database.insert(signInRequests).values({
    idHash: hashSecret(requestId),
    email,
    codeHash: hashCode(requestId, code),
    expiresAt: getTimeFromNow(CODE_LIFETIME_MINUTES * 60),
  });
  return { requestId, code };
}

/** A request is open until it expires, is used or runs out of attempts. */
export async function findSignInRequest(
  database: Database,
  requestId: string,
): Promise<{ email: string; isOpen: boolean } | null> {
  const [request] = await database
    .select({ email: signInRequests.email, isOpen })
    .from(signInRequests)
    .where(eq(signInRequests.idHash, hashSecret(requestId)));
  return request ?? null;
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
    .where(and(eq(signInRequests.idHash, hashSecret(requestId)), isOpen))
    .returning({ isCorrect, attemptCount: signInRequests.attemptCount });
  if (request?.isCorrect) {
    return 'accepted';
  }
  return request && request.attemptCount < MAX_CODE_ATTEMPT_COUNT ? 'incorrect' : 'expired';
}
