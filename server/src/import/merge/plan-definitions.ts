import { groupBy } from '../../../../domain/collections';
import type { Entity } from '../../../../domain/entities';
import type { Queryable } from '../../db/database';
import type { Schedule } from '../schedule';
import type { ImportPlan } from './import-plan';
import { getIdsByKey, matchRecords } from './match-records';
import { CODE_TYPE_POLICY, RESOURCE_POLICY, UDF_DEF_POLICY } from './merge-policies';
import { mergeRecord } from './merge-record';
import { selectAllStoredRecords, type StoredRecord } from './stored-records';

/* Resources, code types and UDF definitions belong to all projects, so an import removes none. */

/** Record ids by key in the file. */
export interface DefinitionIds {
  resources: Map<string, string>;
  codeTypes: Map<string, string>;
  udfDefs: Map<string, string>;
}

async function selectDefinitions<E extends Entity & ('resource' | 'codeType' | 'udfDef')>(
  database: Queryable,
  plan: ImportPlan,
  entity: E,
): Promise<StoredRecord<E>[]> {
  const storedRecords = await selectAllStoredRecords(database, entity);
  for (const { record } of storedRecords) {
    plan.namesById.set(record.id, record.name);
  }
  return storedRecords;
}

/** Imports the resources in use, which leaves out the headings of P6's resource hierarchy. */
async function planResources(
  database: Queryable,
  plan: ImportPlan,
  schedule: Schedule,
): Promise<Map<string, string>> {
  const usedKeys = new Set([
    ...schedule.assignments.map((assignment) => assignment.resourceKey),
    ...schedule.activities.map((activity) => activity.primaryResourceKey),
  ]);
  // A code alone is no identity: P6 numbers resources and so on in every database.
  const { matches } = matchRecords(
    await selectDefinitions(database, plan, 'resource'),
    schedule.resources,
    { getItemKeys: ({ guid, code, name }) => [guid, `${code}\t${name}`] },
  );
  const usedMatches = matches.filter(({ item }) => usedKeys.has(item.key));
  for (const match of usedMatches) {
    const { code, type } = match.item;
    const name = match.item.name || code || 'Unnamed resource';
    mergeRecord({ plan }, RESOURCE_POLICY, match, { code, name, type });
    plan.namesById.set(match.id, name);
  }
  return getIdsByKey(usedMatches);
}

/** Code types with one name become one, and values that the file lacks stay available. */
async function planCodeTypes(
  database: Queryable,
  plan: ImportPlan,
  schedule: Schedule,
): Promise<Map<string, string>> {
  const typesByName = groupBy(schedule.codeTypes, (type) => type.name || 'Unnamed code');
  const { matches } = matchRecords(
    await selectDefinitions(database, plan, 'codeType'),
    [...typesByName].filter(([, types]) => types.some(({ values }) => values.length > 0)),
    { getItemKeys: ([name]) => [name], getAppRecordKeys: ({ name }) => [name] },
  );
  const idsByKey = new Map<string, string>();
  for (const match of matches) {
    const [name, types] = match.item;
    const storedValues = match.stored?.record.values ?? [];
    const values = [...new Set([...storedValues, ...types.flatMap((type) => type.values)])];
    mergeRecord({ plan }, CODE_TYPE_POLICY, match, { name, values });
    types.forEach((type) => idsByKey.set(type.key, match.id));
  }
  return idsByKey;
}

async function planUdfDefs(
  database: Queryable,
  plan: ImportPlan,
  schedule: Schedule,
): Promise<Map<string, string>> {
  const getKeys = ({ name, type }: { name: string; type: string }): string[] => [
    `${type}\t${name}`,
  ];
  const { matches } = matchRecords(
    await selectDefinitions(database, plan, 'udfDef'),
    schedule.udfDefs,
    { getItemKeys: getKeys, getAppRecordKeys: getKeys },
  );
  for (const match of matches) {
    const { name, type } = match.item;
    mergeRecord({ plan }, UDF_DEF_POLICY, match, { name: name || 'Unnamed field', type });
  }
  return getIdsByKey(matches);
}

export async function planDefinitions(
  database: Queryable,
  plan: ImportPlan,
  schedule: Schedule,
): Promise<DefinitionIds> {
  return {
    resources: await planResources(database, plan, schedule),
    codeTypes: await planCodeTypes(database, plan, schedule),
    udfDefs: await planUdfDefs(database, plan, schedule),
  };
}
