import { expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import { parsePushRequest } from '../../src/sync/push/parse-request';
import { pushChanges } from '../../src/sync/push/push-changes';
import { PushQueue } from '../../src/sync/push/push-queue';
import { buildProgressUpdate, buildUpdate } from './support/changes';
import { buildNote, buildSubmit, buildTimeEntry } from './support/factories';
import { createSite } from './support/site';

const server = useTestServer();

/** An empty push occupies the queue first, so that the given pushes form the next group. */
function pushAsGroup(...pushes) {
  const queue = new PushQueue(server.dependencies);
  const sendPush = ([{ user, deviceId }, ...changes]) =>
    pushChanges(server.database, queue, {
      user,
      ...parsePushRequest(JSON.stringify({ deviceId, changes })),
    });
  const [, ...replies] = [[pushes[0][0]], ...pushes].map(sendPush);
  return replies;
}

async function countCommits() {
  return (await server.database.$client.query('select from commits')).rowCount;
}

test('waiting pushes share one commit', async () => {
  const { planner, member, activity } = await createSite(server);
  const commitCount = await countCommits();

  await Promise.all(
    pushAsGroup([planner, buildNote(activity.id)], [member, buildNote(activity.id)]),
  );

  expect(await countCommits()).toBe(commitCount + 1);
});

test('a group holds at most 500 changes', async () => {
  const { member, activity } = await createSite(server);
  const buildPush = () => [member, ...Array.from({ length: 300 }, () => buildNote(activity.id))];
  const commitCount = await countCommits();

  await Promise.all(pushAsGroup(buildPush(), buildPush()));

  expect(await countCommits()).toBe(commitCount + 2);
});

test('a push conflicts with another user’s earlier push in its group', async () => {
  const { planner, member, activity } = await createSite(server);

  const replies = pushAsGroup(
    [planner, buildProgressUpdate(activity, 70)],
    [member, buildProgressUpdate(activity, 20)],
  );

  expect(await Promise.all(replies)).toMatchObject([
    [{ status: 'ok' }],
    [{ status: 'conflict', changedBy: { name: planner.user.name } }],
  ]);
});

test('a push that is resent within its group applies once', async () => {
  const { member, activity } = await createSite(server);
  const push = [member, buildProgressUpdate(activity, 20), buildProgressUpdate(activity, 40)];

  await Promise.all(pushAsGroup(push, push));

  expect(await member.pullRecord('activity', activity.id)).toMatchObject({ version: 3 });
});

test('a license deactivated earlier in the group refuses that user’s push only', async () => {
  const { planner, member, activity } = await createSite(server);

  const replies = pushAsGroup(
    [planner, buildUpdate('user', member.user, { isLicenseActive: false })],
    [member, buildNote(activity.id)],
    [planner, buildNote(activity.id)],
  );

  expect(await Promise.allSettled(replies)).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'license_inactive' } },
    { value: [{ status: 'ok' }] },
  ]);
});

test('an assignment edit keeps the actualUnits of an approval earlier in the group', async () => {
  const { planner, member, activity, assignment } = await createSite(server);
  const entry = await member.apply(buildTimeEntry(member.user, activity.id, 8));
  const timesheet = await member.apply(buildSubmit(member.user, [entry]));

  await Promise.all(
    pushAsGroup(
      [planner, buildUpdate('timesheet', timesheet, { state: 'approved' })],
      [member, buildUpdate('assignment', assignment, { remainingUnits: 32 })],
    ),
  );

  expect(await member.pullRecord('assignment', assignment.id)).toMatchObject({
    actualUnits: 8,
    remainingUnits: 32,
  });
});
