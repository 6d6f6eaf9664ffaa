import { and, asc, eq, sql, type SQL } from 'drizzle-orm';

import type { CodeType, UdfDef } from '@/domain/records';
import {
  activities,
  activityCodes,
  codeTypes,
  udfDefs,
  udfValues,
} from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

export function listCodeTypes({ database }: StoreContext): Promise<CodeType[]> {
  return database
    .select()
    .from(codeTypes)
    .where(eq(codeTypes.isDeleted, false))
    .orderBy(asc(sql`${codeTypes.name} collate nocase`));
}

export function listUdfDefs({ database }: StoreContext): Promise<UdfDef[]> {
  return database
    .select()
    .from(udfDefs)
    .where(eq(udfDefs.isDeleted, false))
    .orderBy(asc(sql`${udfDefs.name} collate nocase`));
}

async function listStoredValues(
  { database }: StoreContext,
  table: typeof activityCodes | typeof udfValues,
  condition: SQL,
): Promise<string[]> {
  const rows = await database
    .select({ value: table.value })
    .from(table)
    .innerJoin(activities, eq(activities.id, table.activityId))
    .where(and(condition, eq(table.isDeleted, false), eq(activities.isDeleted, false)));
  return rows.map((row) => row.value);
}

/** Returns one element for each activity that has a value of this code type. */
export function listStoredCodeValues(context: StoreContext, codeTypeId: string): Promise<string[]> {
  return listStoredValues(context, activityCodes, eq(activityCodes.codeTypeId, codeTypeId));
}

/** Returns one element for each activity that has a value of this field. */
export function listStoredUdfValues(context: StoreContext, udfId: string): Promise<string[]> {
  return listStoredValues(context, udfValues, eq(udfValues.udfId, udfId));
}
