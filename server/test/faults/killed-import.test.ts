import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { selectAllRecords } from '../../src/db/record-queries';
import { importJobs } from '../../src/db/schema/imports';
import { XER } from '../import/schedule-files';
import { startDeployment } from '../support/deployment';
import { getLocation, signInToPlannerPage } from '../support/sign-in';
import { blockWrites } from './database-faults';

/** Uploads the sample schedule through /planner, and returns the actions of its page. */
async function uploadSchedule(server) {
  const { user } = await server.createUser({ role: 'planner' });
  const headers = await signInToPlannerPage(server, user.email);
  const body = new FormData();
  body.append('file', new Blob([XER]), 'schedule.xer');
  const jobPath = getLocation(
    await server.sendRequest('/planner/imports', { method: 'POST', headers, body }),
  );
  const getPage = async () => (await server.sendRequest(jobPath, { headers })).text();

  return {
    getPage,
    retry: () => server.postForm(`${jobPath}/preview`, {}, headers),
    async applyPreview() {
      await expect.poll(getPage).toContain('name="fingerprint:1"');
      const fingerprint = /name="fingerprint:1" value="(\w+)"/.exec(await getPage())?.[1];
      await server.postForm(
        `${jobPath}/apply`,
        { project: '1', 'fingerprint:1': fingerprint },
        headers,
      );
    },
  };
}

test('an import that a kill interrupts writes nothing, says so, and can be retried', async () => {
  const deployment = await startDeployment();
  const { database } = deployment;
  const server = await deployment.startServer();
  const upload = await uploadSchedule(server);
  const blocker = await blockWrites(deployment, 'activities');
  await upload.applyPreview();
  await blocker.waitUntilBlocked();

  await server.stop('SIGKILL');
  // The import's child process shares the server's output, so this also waits for its exit.
  await server.waitForResult();
  await blocker.release();
  await server.startAgain();
  // This stands in for waiting out the heartbeat timeout.
  await database.update(importJobs).set({ updatedAt: sql`now() - interval '1 minute'` });

  expect(await upload.getPage()).toContain('Nothing was imported');
  expect(await selectAllRecords(database, 'project')).toEqual([]);
  await upload.retry();
  await upload.applyPreview();
  await expect.poll(() => selectAllRecords(database, 'activity')).toHaveLength(6);
});
