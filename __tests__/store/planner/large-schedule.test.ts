import path from 'node:path';

import { openDevice } from '@/__tests__/support/device';
import { setUpTestServer } from '@/__tests__/support/stack';
import { assignInBulk } from '@/store/mutations/bulk-assignment';
import { listProjects } from '@/store/queries/projects';

const samplesDirectory = process.env.SCHEDULE_SAMPLES_DIRECTORY;
const describeWithSamples = samplesDirectory ? describe : describe.skip;

describeWithSamples('a schedule of 5,280 activities', () => {
  const server = setUpTestServer();

  it('syncs the assignment of a person to every activity', async () => {
    const member = await server.createUser();
    await server.stack.runCli(
      'import-schedule',
      path.resolve(samplesDirectory, 'derived-airport-5280-activities.xer'),
    );
    const device = await openDevice(server.planner);
    const project = (await device.runQuery(listProjects)).find(
      ({ id }) => id !== server.project.id,
    );
    const scope = { projectId: project.id, wbsId: project.wbsRootId, sourceResourceId: null };

    await device.runMutation(assignInBulk, { scope, resourceIds: [member.user.resourceId] });
    await device.runSync();

    expect(await member.listRecords('activity')).toHaveLength(5280);
  });
});
