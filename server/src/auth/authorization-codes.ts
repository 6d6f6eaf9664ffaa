import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { authorizationCodes } from '../db/schema/auth';
import { getTimeFromNow } from '../db/time-from-now';
import { generateSecret, hashSecret } from './secrets';

const AUTHORIZATION_CODE_SECONDS = 5 * 60;

export async function createAuthorizationCode(
  database: Database,
  userId: string,
  codeChallenge: string,
): Promise<string> {
  const code = generateSecret();
  await database.delete(authorizationCodes).where(lt(authorizationCodes.expiresAt, sql`now()`));
  await database.insert(authorizationCodes).values({
    codeHash: hashSecret(code),
    userId,
    codeChallenge,
    expiresAt: getTimeFromNow(AUTHORIZATION_CODE_SECONDS),
  });
  return code;
}

/** Returns the user id, or null. Any attempt consumes `code`, even with a wrong `codeVerifier`. */
export async function redeemAuthorizationCode(
  database: Database,
  code: string,
  codeVerifier: string,
): Promise<string | null> {
  const [row] = await database
    .delete(authorizationCodes)
    .where(
      and(
        eq(authorizationCodes.codeHash, hashSecret(code)),
        gt(authorizationCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  return row?.codeChallenge === hashSecret(codeVerifier) ? row.userId : null;
}
