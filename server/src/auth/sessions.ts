import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { User } from '../../../domain/records';
import type { Database } from '../db/database';
import { getTimeFromNow } from '../db/time-from-now';
import { sessions } from '../db/schema/auth';
import { users } from '../db/schema/people';
import { userColumns } from '../users/queries';
import { generateSecret, hashSecret } from './secrets';

export const APP_SESSION_SECONDS = 90 * 24 * 60 * 60;
export const BROWSER_SESSION_SECONDS = 12 * 60 * 60;

/** A session is extended at most this often, so that most requests do not write. */
const EXTENSION_INTERVAL_SECONDS = 60 * 60;

export interface Session {
  id: string;
  user: User;
}

export interface SessionStore {
  /** Returns a token that expires after `lifetimeSeconds` without use. */
  createToken(userId: string, lifetimeSeconds: number): Promise<string>;
  /** Returns null for an unknown, revoked or expired token. Does not check the license. */
  findByToken(token: string): Promise<Session | null>;
  deleteSession(sessionId: string): Promise<void>;
}

export function createSessionStore(database: Database): SessionStore {
  const extendedExpiry = getTimeFromNow(sessions.lifetimeSeconds);
  const selectSession = database
    .select({
      id: sessions.id,
      user: userColumns,
      isExtensionDue: sql<boolean>`extract(epoch from ${extendedExpiry} - ${sessions.expiresAt}) > ${EXTENSION_INTERVAL_SECONDS}`,
    })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), eq(users.isDeleted, false)))
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)),
    )
    .prepare('select_session');

  return {
    async createToken(userId, lifetimeSeconds) {
      const token = generateSecret();
      await database
        .delete(sessions)
        .where(and(eq(sessions.userId, userId), lt(sessions.expiresAt, sql`now()`)));
      await database.insert(sessions).values({
        tokenHash: hashSecret(token),
        userId,
        lifetimeSeconds,
        expiresAt: getTimeFromNow(lifetimeSeconds),
      });
      return token;
    },

    async findByToken(token) {
      const [row] = await selectSession.execute({ tokenHash: hashSecret(token) });
      if (!row) {
        return null;
      }
      if (row.isExtensionDue) {
        await database
          .update(sessions)
          .set({ expiresAt: extendedExpiry })
          .where(eq(sessions.id, row.id));
      }
      return { id: row.id, user: row.user };
    },

    async deleteSession(sessionId) {
      await database.delete(sessions).where(eq(sessions.id, sessionId));
    },
  };
}
