import { runWithDatabase } from '../command-database';
import { findJob, updateRunningJob } from './jobs/job-store';
import { runJob } from './jobs/run-job';

/*
 * The entry point of the process that runs one import job: `import-worker <job id> <file path>`.
 * A large file occupies a core for seconds and up to a gigabyte, which the server must not share.
 */

const [jobId = '', filePath = ''] = process.argv.slice(2);

// Without the server, nobody renews the job. Exiting rolls back an open transaction.
process.on('disconnect', () => process.exit(1));

await runWithDatabase(async (dependencies) => {
  const { database, logger } = dependencies;
  try {
    const job = await findJob(database, jobId);
    if (job) {
      const onProgress = (fraction: number): void => void process.send?.(fraction);
      const state = await runJob({ dependencies, job, filePath, onProgress });
      await updateRunningJob(database, jobId, { progress: null, state });
    }
  } catch (error) {
    logger.error({ err: error, jobId }, 'Import job failed');
    process.exitCode = 1;
  }
});
process.exit();
