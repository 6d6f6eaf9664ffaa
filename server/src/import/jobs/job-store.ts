import path from 'node:path';
import { and, eq, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import { deleteFile, deleteIncomingFiles } from '../../attachments/file-storage';
import type { Queryable } from '../../db/database';
import { importJobs } from '../../db/schema/imports';
import { getTimeFromNow } from '../../db/time-from-now';
import type { Dependencies } from '../../dependencies';
import type { ImportChoices, JobState, RunningStateName } from './job-state';

const HEARTBEAT_TIMEOUT_SECONDS = 30;
const RETENTION_SECONDS = 24 * 60 * 60;

export type ImportJob = typeof importJobs.$inferSelect;

export const INTERRUPTED_STATE: JobState = {
  name: 'failed',
  message: 'The server stopped before it finished.',
  canRetry: true,
};

const isAbandoned = and(
  isNotNull(importJobs.progress),
  lt(importJobs.updatedAt, getTimeFromNow(-HEARTBEAT_TIMEOUT_SECONDS)),
);

/** Uploads wait on the media volume, where every server process can reach them by job id. */
export function getUploadDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'imports');
}

export async function createJob(
  database: Queryable,
  job: Pick<ImportJob, 'id' | 'userId' | 'fileName'>,
): Promise<void> {
  await database
    .insert(importJobs)
    .values({ ...job, choices: {}, state: { name: 'previewing' }, updatedAt: sql`now()` });
}

/** A job whose server process has stopped is returned as failed. */
export async function findJob(database: Queryable, id: string): Promise<ImportJob | null> {
  const [row] = await database
    .select({ job: importJobs, isAbandoned: sql<boolean>`${isAbandoned}` })
    .from(importJobs)
    .where(eq(importJobs.id, id));
  if (!row) {
    return null;
  }
  return row.isAbandoned ? { ...row.job, state: INTERRUPTED_STATE, progress: null } : row.job;
}

/** Marks a job as running. Returns false if it already runs or is applied, as on a second click. */
export async function claimJob(
  database: Queryable,
  id: string,
  name: RunningStateName,
  choices: ImportChoices,
): Promise<boolean> {
  const { rowCount } = await database
    .update(importJobs)
    .set({ state: { name }, choices, progress: 0, updatedAt: sql`now()` })
    .where(
      and(
        eq(importJobs.id, id),
        sql`${importJobs.state}->>'name' <> 'applied'`,
        or(isNull(importJobs.progress), isAbandoned),
      ),
    );
  return rowCount === 1;
}

/** Changes a job only while it runs, so that nothing overwrites the worker's result. */
export async function updateRunningJob(
  database: Queryable,
  id: string,
  values: { progress: number } | { progress: null; state: JobState },
): Promise<void> {
  await database
    .update(importJobs)
    .set({ ...values, updatedAt: sql`now()` })
    .where(and(eq(importJobs.id, id), isNotNull(importJobs.progress)));
}

type StoreDependencies = Pick<Dependencies, 'database' | 'config'>;

export async function deleteJob(
  { database, config }: StoreDependencies,
  id: string,
): Promise<void> {
  await deleteFile(getUploadDirectory(config.mediaDirectory), id);
  await database.delete(importJobs).where(eq(importJobs.id, id));
}

export async function deleteExpiredJobs(dependencies: StoreDependencies): Promise<void> {
  const expiredJobs = await dependencies.database
    .select({ id: importJobs.id })
    .from(importJobs)
    .where(lt(importJobs.updatedAt, getTimeFromNow(-RETENTION_SECONDS)));
  for (const { id } of expiredJobs) {
    await deleteJob(dependencies, id);
  }
  await deleteIncomingFiles(
    getUploadDirectory(dependencies.config.mediaDirectory),
    new Date(Date.now() - RETENTION_SECONDS * 1000),
  );
}
