import { fork } from 'node:child_process';
import { getFilePath } from '../../attachments/file-storage';
import type { Dependencies } from '../../dependencies';
import { IMPORT_WORKER_URL } from '../worker-url';
import type { ImportChoices, RunningStateName } from './job-state';
import { claimJob, getUploadDirectory, INTERRUPTED_STATE, updateRunningJob } from './job-store';

const HEARTBEAT_INTERVAL_MS = 500;

/** Runs a step of the job in a child process, unless one already runs. Does not wait for it. */
export async function startJob(
  { config, database, logger }: Dependencies,
  jobId: string,
  step: RunningStateName,
  choices: ImportChoices,
): Promise<void> {
  if (!(await claimJob(database, jobId, step, choices))) {
    return;
  }
  const filePath = getFilePath(getUploadDirectory(config.mediaDirectory), jobId);
  const worker = fork(IMPORT_WORKER_URL, [jobId, filePath], {
    env: { ...process.env, DATABASE_URL: config.databaseUrl },
  });

  function updateJob(values: Parameters<typeof updateRunningJob>[2]): void {
    updateRunningJob(database, jobId, values).catch((error) =>
      logger.warn({ err: error, jobId }, 'Import job was not updated'),
    );
  }

  let progress = 0;
  const heartbeat = setInterval(() => updateJob({ progress }), HEARTBEAT_INTERVAL_MS);
  worker.on('message', (fraction) => (progress = Number(fraction)));
  worker.on('error', (error) => logger.error({ err: error, jobId }, 'Import worker failed'));
  worker.on('close', (exitCode, signal) => {
    clearInterval(heartbeat);
    if (exitCode !== 0) {
      logger.error({ jobId, exitCode, signal }, 'Import worker stopped early');
      updateJob({ progress: null, state: INTERRUPTED_STATE });
    }
  });
}
