import { and, asc, eq, isNull, sql } from 'drizzle-orm';

import type { Resource, User } from '@/domain/records';
import { resources, users } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

export interface ResourceWithUser {
  resource: Resource;
  /** Null for a trade, a machine or a person without an account. */
  user: User | null;
}

export function listUsers({ database }: StoreContext): Promise<User[]> {
  return database.select().from(users).where(eq(users.isDeleted, false));
}

/** Lists people first, then the other resources, each group by name. */
export function listResources({ database }: StoreContext): Promise<ResourceWithUser[]> {
  return database
    .select({ resource: resources, user: users })
    .from(resources)
    .leftJoin(users, and(eq(users.resourceId, resources.id), eq(users.isDeleted, false)))
    .where(eq(resources.isDeleted, false))
    .orderBy(isNull(users.id), asc(sql`coalesce(${users.name}, ${resources.name}) collate nocase`));
}
