import { and, eq } from 'drizzle-orm';

import type { CodeType, SyncedRecord, UdfDef } from '@/domain/records';
import { activityCodes, codeTypes, udfDefs, udfValues } from '@/store/database/schema/records';
import type { EditBase } from '@/store/mutations/record-edits';
import type { StoreContext } from '@/store/store-context';

/** A code type or UDF definition with its value on one activity. */
export interface ActivityField<Definition> {
  definition: Definition;
  value: string | null;
  base: EditBase;
}

export interface ActivityFields {
  codes: ActivityField<CodeType>[];
  udfs: ActivityField<UdfDef>[];
}

interface FieldRow<Definition> {
  definition: Definition;
  valueRecord: (SyncedRecord & { value: string }) | null;
}

/** A deleted value keeps its version, which is the base for setting it again. */
function toActivityField<Definition>(row: FieldRow<Definition>): ActivityField<Definition> {
  const { definition, valueRecord } = row;
  return {
    definition,
    value: valueRecord && !valueRecord.isDeleted ? valueRecord.value : null,
    base: { version: valueRecord?.version ?? 0, versionId: valueRecord?.versionId ?? null },
  };
}

export async function getActivityFields(
  { database }: StoreContext,
  activityId: string,
): Promise<ActivityFields> {
  const codeRows = await database
    .select({ definition: codeTypes, valueRecord: activityCodes })
    .from(codeTypes)
    .leftJoin(
      activityCodes,
      and(eq(activityCodes.codeTypeId, codeTypes.id), eq(activityCodes.activityId, activityId)),
    )
    .where(eq(codeTypes.isDeleted, false))
    .orderBy(codeTypes.name);
  const udfRows = await database
    .select({ definition: udfDefs, valueRecord: udfValues })
    .from(udfDefs)
    .leftJoin(udfValues, and(eq(udfValues.udfId, udfDefs.id), eq(udfValues.activityId, activityId)))
    .where(eq(udfDefs.isDeleted, false))
    .orderBy(udfDefs.name);
  return { codes: codeRows.map(toActivityField), udfs: udfRows.map(toActivityField) };
}
