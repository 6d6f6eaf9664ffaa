import { rm } from 'node:fs/promises';
import type { CommandDependencies } from '../../command-database';
import { applyImport, StalePreviewError } from '../apply-import';
import { planImport } from '../merge/plan-import';
import { AmbiguousEncodingError } from '../readers/encodings';
import { readScheduleFile } from '../readers/read-schedule-file';
import type { Schedule } from '../schedule';
import { ScheduleError } from '../schedule-error';
import { READING_SHARE, type JobState } from './job-state';
import { updateRunningJob, type ImportJob } from './job-store';

export interface JobRun {
  dependencies: CommandDependencies;
  job: ImportJob;
  filePath: string;
  onProgress: (fraction: number) => void;
}

async function createPreview(
  { dependencies, job }: JobRun,
  schedule: Schedule,
  isRenewed: boolean,
): Promise<JobState> {
  const { previews } = await planImport(dependencies.database, schedule, {
    targets: job.choices.targets,
  });
  const { format, warnings } = schedule;
  return { name: 'previewed', preview: { format, projects: previews, warnings, isRenewed } };
}

async function applyJob(run: JobRun, schedule: Schedule): Promise<JobState> {
  const { dependencies, job, filePath, onProgress } = run;
  try {
    const projects = await applyImport(dependencies, schedule, {
      ...job.choices,
      userId: job.userId,
      onProgress: (fraction) => onProgress(READING_SHARE + fraction * (1 - READING_SHARE)),
      beforeCommit: (database, previews) =>
        updateRunningJob(database, job.id, {
          progress: null,
          state: { name: 'applied', projects: previews },
        }),
    });
    await rm(filePath, { force: true });
    return { name: 'applied', projects };
  } catch (error) {
    if (error instanceof StalePreviewError) {
      return createPreview(run, schedule, true);
    }
    throw error;
  }
}

/** Previews or applies the job, as its state asks, and returns its next state. */
export async function runJob(run: JobRun): Promise<JobState> {
  const { job, filePath, onProgress } = run;
  let schedule: Schedule | undefined;
  try {
    schedule = await readScheduleFile(filePath, {
      encoding: job.choices.encoding,
      onProgress: (fraction) => onProgress(fraction * READING_SHARE),
    });
    return await (job.state.name === 'applying'
      ? applyJob(run, schedule)
      : createPreview(run, schedule, false));
  } catch (error) {
    if (error instanceof AmbiguousEncodingError) {
      return { name: 'encoding_required', choices: error.choices };
    }
    if (error instanceof ScheduleError) {
      return { name: 'failed', message: error.message, canRetry: schedule !== undefined };
    }
    throw error;
  }
}
