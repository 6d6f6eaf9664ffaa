import { sql } from 'drizzle-orm';
import { beforeEach } from 'vitest';
import type { Entity, RecordByEntity, RecordFields } from '../../../domain/entities';
import { selectAllRecords } from '../../src/db/record-queries';
import { applyImport, type ApplyOptions } from '../../src/import/apply-import';
import { planImport, type PlanOptions } from '../../src/import/merge/plan-import';
import { runWriteTransaction } from '../../src/sync/write/write-transaction';
import { useTestServer } from '../support/test-server';
import { readSchedule, type XerFile } from './schedule-files';

const FIELD_AUTHOR = { userId: crypto.randomUUID() };

export const HALF_DONE = {
  status: 'in_progress',
  actualStart: '2027-01-11',
  percentComplete: 50,
  remainingHours: 20,
} as const;

/** A server whose schedule tables are emptied before each test, with helpers to import and edit. */
export function useImportFixture() {
  const server = useTestServer();
  beforeEach(() =>
    server.database.execute(sql`
      delete from projects; delete from wbs_nodes; delete from activities; delete from assignments;
      delete from assignment_rules; delete from relationships; delete from steps;
      delete from notebook_topics; delete from documents; delete from activity_codes;
      delete from udf_values; delete from code_types; delete from udf_defs;
      delete from import_baselines; delete from import_jobs;
      delete from resources where id not in (select resource_id from users)`),
  );

  const readFile = (file: XerFile | string) =>
    readSchedule(typeof file === 'string' ? file : file.text);

  /** Includes deleted records. */
  async function findRecord<E extends Entity>(entity: E, filter: Partial<RecordByEntity[E]> = {}) {
    const records = await selectAllRecords(server.database, entity);
    const record = records.find((candidate) =>
      Object.entries(filter).every(([field, value]) => candidate[field] === value),
    );
    if (!record) {
      throw new Error(`No ${entity} matches ${JSON.stringify(filter)}`);
    }
    return record;
  }

  return {
    server,
    findRecord,
    findActivity: (code: string) => findRecord('activity', { code }),
    async listRecords<E extends Entity>(entity: E) {
      const records = await selectAllRecords(server.database, entity);
      return records.filter((record) => !record.isDeleted);
    },
    /** Returns the result for the file's first project. */
    async importFile(file: XerFile | string, options?: ApplyOptions) {
      const [result] = await applyImport(server.dependencies, await readFile(file), options);
      return result;
    },
    async previewFile(file: XerFile | string, options: PlanOptions = {}) {
      const { previews } = await planImport(server.database, await readFile(file), options);
      return previews[0];
    },
    /** Edits a record as a person in the app would. */
    async editRecord<E extends Entity>(
      entity: E,
      filter: Partial<RecordByEntity[E]>,
      patch: Partial<RecordByEntity[E]>,
    ) {
      const record = await findRecord(entity, filter);
      return runWriteTransaction(server.dependencies, FIELD_AUTHOR, (writer) =>
        writer.update(entity, record, patch),
      );
    },
    createRecord<E extends Entity>(
      entity: E,
      fields: RecordFields<E>,
      id: string = crypto.randomUUID(),
    ) {
      return runWriteTransaction(server.dependencies, FIELD_AUTHOR, (writer) =>
        writer.create(entity, id, fields),
      );
    },
    /** Every write to a synced record raises this number. */
    async getLastSequence() {
      const { rows } = await server.database.execute(sql`select max(sequence) from commits`);
      return rows[0].max;
    },
  };
}
