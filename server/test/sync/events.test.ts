import { expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import { buildDeletion, buildProgressUpdate, buildUpdate } from './support/changes';
import { createDevice } from './support/device';
import { buildSubmit } from './support/factories';
import { createSite, createUserDevice } from './support/site';
import { connectSocket } from './support/sockets';

const server = useTestServer();

test('an edit sends activity.changed without record data', async () => {
  const { planner, member, activity } = await createSite(server);
  const { events } = await connectSocket(server.url, member.token);

  await planner.apply(buildProgressUpdate(activity, 20));

  await expect.poll(() => events).toContainEqual(['activity.changed']);
});

test('the device that pushed gets no event for its own push', async () => {
  const { member, activity } = await createSite(server);
  const { events } = await connectSocket(server.url, member.token, member.deviceId);

  await member.apply(buildProgressUpdate(activity, 20));
  await createDevice(server.url, member).apply(buildSubmit(member.user, []));

  await expect.poll(() => events).toContainEqual(['timesheet.changed']);
  expect(events).toHaveLength(1);
});

test('a submit sends timesheet.changed to the planner', async () => {
  const { planner, member } = await createSite(server);
  const { events } = await connectSocket(server.url, planner.token);

  await member.apply(buildSubmit(member.user, []));

  await expect.poll(() => events).toContainEqual(['timesheet.changed']);
});

test('a member who loses an activity is told to pull', async () => {
  const { planner, member, assignment } = await createSite(server);
  const { events } = await connectSocket(server.url, member.token);

  await planner.apply(buildDeletion('assignment', assignment));

  await expect.poll(() => events).toContainEqual(['activity.changed']);
});

test('an open socket receives a planner’s events after a promotion', async () => {
  const { planner, member } = await createSite(server);
  const promoted = await createUserDevice(server);
  const { events } = await connectSocket(server.url, promoted.token);
  await planner.apply(buildUpdate('user', promoted.user, { role: 'planner' }));

  await member.apply(buildSubmit(member.user, []));

  await expect.poll(() => events).toContainEqual(['timesheet.changed']);
});

test.for([undefined, 'unknown', 42])('the token %j cannot connect', async (token) => {
  await expect(connectSocket(server.url, token)).rejects.toThrow('unauthorized');
});

test('an inactive license cannot connect', async () => {
  const { planner, member } = await createSite(server);
  await planner.apply(buildUpdate('user', member.user, { isLicenseActive: false }));

  await expect(connectSocket(server.url, member.token)).rejects.toThrow('license_inactive');
});

test('deactivating a license closes its socket', async () => {
  const { planner, member } = await createSite(server);
  const { socket } = await connectSocket(server.url, member.token);

  await planner.apply(buildUpdate('user', member.user, { isLicenseActive: false }));

  await expect.poll(() => socket.connected).toBe(false);
});

test('signing out closes that token’s socket only', async () => {
  const member = await createUserDevice(server);
  const otherToken = await server.dependencies.sessions.createToken(member.user.id, 3600);
  const signedOut = await connectSocket(server.url, member.token);
  const signedIn = await connectSocket(server.url, otherToken);

  await member.sendRequest('/auth/sign-out', { method: 'POST' });

  await expect.poll(() => signedOut.socket.connected).toBe(false);
  expect(signedIn.socket.connected).toBe(true);
});
