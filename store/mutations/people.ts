import { and, count, eq } from 'drizzle-orm';

import type { RecordFields } from '@/domain/entities';
import {
  validateActivePlannerRemains,
  validateResourceDeletion,
  validateResourceLink,
} from '@/domain/organization';
import type { Resource, User } from '@/domain/records';
import { assertValid } from '@/domain/rule-violation';
import { activities, assignments, resources, timeEntries } from '@/store/database/schema/records';
import { listUsers } from '@/store/queries/people';
import { hasHours } from '@/store/queries/timesheet-records';
import type { StoreContext } from '@/store/store-context';

import {
  createChangedFieldEdits,
  createSaveEdits,
  savePlannerEdits,
  type FormInput,
} from './planner-edits';
import { createDeleteEdit } from './record-edits';

export type UserFields = Omit<RecordFields<'user'>, 'email'>;

async function hasLoggedHours({ database }: StoreContext, resourceId: string): Promise<boolean> {
  const rows = await database
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(and(eq(timeEntries.resourceId, resourceId), hasHours))
    .limit(1);
  return rows.length > 0;
}

/** A resource that has the person's name is renamed with them. */
export async function saveUser(
  context: StoreContext,
  { original, fields }: Required<FormInput<User, UserFields>>,
): Promise<void> {
  const users = await listUsers(context);
  assertValid(validateActivePlannerRemains({ ...original, ...fields }, users));
  if (fields.resourceId !== original.resourceId) {
    assertValid(
      validateResourceLink({
        isLinkedToOtherUser: users.some((user) => user.resourceId === fields.resourceId),
        hasLoggedHours: await hasLoggedHours(context, original.resourceId),
      }),
    );
  }
  const name = fields.name.trim();
  const [namesake] = await context.database
    .select()
    .from(resources)
    .where(and(eq(resources.id, fields.resourceId), eq(resources.name, original.name)));
  // The user's edit is last, because it can end this planner's own right to make the other.
  await savePlannerEdits(context, [
    ...(namesake ? createChangedFieldEdits('resource', namesake, { name }) : []),
    ...createChangedFieldEdits('user', original, { ...fields, name }),
  ]);
}

export function saveResource(
  context: StoreContext,
  { original, fields }: FormInput<Resource, RecordFields<'resource'>>,
): Promise<void> {
  const trimmedFields = { ...fields, name: fields.name.trim(), code: fields.code.trim() };
  return savePlannerEdits(context, createSaveEdits(context, 'resource', original, trimmedFields));
}

export async function deleteResource(context: StoreContext, resourceId: string): Promise<void> {
  const [usage] = await context.database
    .select({ assignmentCount: count() })
    .from(assignments)
    .innerJoin(activities, eq(activities.id, assignments.activityId))
    .where(
      and(
        eq(assignments.resourceId, resourceId),
        eq(assignments.isDeleted, false),
        eq(activities.isDeleted, false),
      ),
    );
  const isLinkedToUser = (await listUsers(context)).some((user) => user.resourceId === resourceId);
  const assignmentCount = usage?.assignmentCount ?? 0;
  assertValid(validateResourceDeletion({ isLinkedToUser, assignmentCount }));
  await savePlannerEdits(context, [createDeleteEdit('resource', resourceId)]);
}
