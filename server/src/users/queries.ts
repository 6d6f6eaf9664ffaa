import { and, eq, getTableColumns } from 'drizzle-orm';

import type { User } from '../../../domain/records';
import type { Queryable } from '../db/database';
import { users } from '../db/schema/people';

const { sequence, ...userColumns } = getTableColumns(users);

export { userColumns };

/** `email` must be normalized. */
export async function findUserByEmail(database: Queryable, email: string): Promise<User | null> {
  const [user] = await database
    .select(userColumns)
    .from(users)
    .where(and(eq(users.email, email), eq(users.isDeleted, false)));
  return user ?? null;
}
