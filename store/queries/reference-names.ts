import { isInList } from '@/store/database/bulk-statements';
import type { Database } from '@/store/database/local-database';
import {
  activities,
  codeTypes,
  resources,
  udfDefs,
  wbsNodes,
} from '@/store/database/schema/records';
import type { FieldValues } from '@/store/database/schema/sync';
import { isReferenceField, type NamesById } from '@/utils/field-values';

/** Returns the names of the records that the reference fields of `valueSets` point to. */
export async function loadReferenceNames(
  database: Database,
  valueSets: FieldValues[],
): Promise<NamesById> {
  const ids = valueSets
    .flatMap((values) => Object.entries(values))
    .flatMap(([field, value]) => (isReferenceField(field) && value ? [String(value)] : []));
  const namesById: NamesById = {};
  if (ids.length === 0) {
    return namesById;
  }
  for (const table of [activities, codeTypes, resources, udfDefs, wbsNodes]) {
    const rows = await database
      .select({ id: table.id, name: table.name })
      .from(table)
      .where(isInList(table.id, ids));
    for (const { id, name } of rows) {
      namesById[id] = name;
    }
  }
  return namesById;
}
