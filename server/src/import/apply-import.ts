import { sql } from 'drizzle-orm';
import { insertRows } from '../db/bulk-insert';
import type { Queryable } from '../db/database';
import { importBaselines } from '../db/schema/imports';
import { importedUnits } from '../db/schema/schedule';
import { recalculateActualUnits } from '../sync/write/actual-units';
import type { RecordWriter } from '../sync/write/record-writer';
import {
  runWriteTransaction,
  SYSTEM_AUTHOR,
  type WriteDependencies,
} from '../sync/write/write-transaction';
import type { ImportPlan } from './merge/import-plan';
import { planImport, type PlanOptions } from './merge/plan-import';
import type { ProjectPreview } from './merge/project-preview';
import type { Schedule } from './schedule';
import { ScheduleError } from './schedule-error';

const WRITE_BATCH_SIZE = 1000;
const MIN_WRITE_COUNT_TO_ANALYZE = 10_000;

export interface ApplyOptions extends PlanOptions {
  /** The fingerprints that the planner saw, by project key. A different one stops the import. */
  fingerprints?: Record<string, string>;
  /** Receives the share of the records that has been written, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Runs inside the import's transaction, so that its writes commit with the import. */
  beforeCommit?: (database: Queryable, previews: ProjectPreview[]) => Promise<void>;
}

export class StalePreviewError extends ScheduleError {
  override name = 'StalePreviewError';

  constructor() {
    super(
      'The project changed after the preview, so nothing was imported. Check the preview again.',
    );
  }
}

async function writePlan(
  writer: RecordWriter,
  plan: ImportPlan,
  onProgress: ApplyOptions['onProgress'],
): Promise<void> {
  const writeCount = plan.writes.length;
  // Each batch is built while PostgreSQL stores the previous one, and is then released.
  let previousFlush = Promise.resolve();
  while (plan.writes.length > 0) {
    plan.writes.splice(0, WRITE_BATCH_SIZE).forEach((write) => write(writer));
    await previousFlush;
    previousFlush = writer.flush();
    onProgress?.(1 - plan.writes.length / writeCount);
  }
  await Promise.all([
    previousFlush,
    insertRows(writer.database, importBaselines, plan.baselines, 'recordId'),
  ]);
  await insertRows(writer.database, importedUnits, plan.importedUnits, 'assignmentId');
  await recalculateActualUnits(writer, plan.changedActivityIds);
  if (writeCount >= MIN_WRITE_COUNT_TO_ANALYZE) {
    // Until autovacuum runs, PostgreSQL would plan the next pulls for the tables' previous sizes.
    await writer.database.execute(sql`
      analyze (skip_locked) activities (id, project_id, wbs_id, sequence), wbs_nodes (id, parent_id, sequence),
        assignments (activity_id, resource_id, sequence), relationships (predecessor_id, successor_id, sequence)`);
  }
}

/** Imports a schedule in one transaction, and returns what it did to each project. */
export function applyImport(
  dependencies: WriteDependencies,
  schedule: Schedule,
  options: ApplyOptions = {},
): Promise<ProjectPreview[]> {
  return runWriteTransaction(dependencies, SYSTEM_AUTHOR, async (writer) => {
    const { fingerprints } = options;
    const { plan, previews } = await planImport(writer.database, schedule, options);
    if (
      fingerprints &&
      previews.some(({ key, fingerprint }) => fingerprints[key] !== fingerprint)
    ) {
      throw new StalePreviewError();
    }
    await writePlan(writer, plan, options.onProgress);
    await options.beforeCommit?.(writer.database, previews);
    return previews;
  });
}
