import { setTimeout as sleep } from 'node:timers/promises';

import { deleteUnusedFiles } from './attachments/unused-files';
import type { Dependencies } from './dependencies';
import { geocodeNextBatch } from './geocoding/geocode-batch';
import { deleteExpiredJobs } from './import/jobs/job-store';

const GEOCODING_INTERVAL_MS = 1000;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Every process runs every task. Returns a function that stops them and waits for them. */
export function startBackgroundTasks(dependencies: Dependencies): () => Promise<void> {
  const { geocoderUrl } = dependencies.config;
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatTask(
    name: string,
    intervalMs: number,
    runTask: () => Promise<void>,
  ): Promise<void> {
    while (!signal.aborted) {
      try {
        await runTask();
      } catch (error) {
        dependencies.logger.error({ err: error, task: name }, 'Background task failed');
      }
      // The timer rejects only when `signal` aborts, which ends the loop.
      await sleep(intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  const loops = [
    repeatTask('file cleanup', CLEANUP_INTERVAL_MS, () =>
      deleteUnusedFiles(dependencies, new Date()),
    ),
    repeatTask('import cleanup', CLEANUP_INTERVAL_MS, () => deleteExpiredJobs(dependencies)),
  ];
  if (geocoderUrl) {
    loops.push(
      repeatTask('geocoding', GEOCODING_INTERVAL_MS, () =>
        geocodeNextBatch(dependencies, geocoderUrl, signal),
      ),
    );
  }

  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
