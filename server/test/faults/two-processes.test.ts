import { expect, test } from 'vitest';

import { startDeployment } from '../support/deployment';
import { createSignInLink, requestCode } from '../support/sign-in';
import { buildProgressUpdate } from '../sync/support/changes';
import { buildNote } from '../sync/support/factories';
import { createSite } from '../sync/support/site';
import { connectSocket } from '../sync/support/sockets';
import { dropConnections } from './database-faults';

async function startTwoServers(settings = {}) {
  const deployment = await startDeployment();
  const [first, second] = await Promise.all([
    deployment.startServer(settings),
    deployment.startServer(settings),
  ]);
  return { deployment, first, second };
}

test('an edit on one process notifies a socket on the other', async () => {
  const { first, second } = await startTwoServers();
  const { planner, member, activity } = await createSite(first);
  const { events } = await connectSocket(second.url, member.token);
  const earlierEventCount = events.length;

  await planner.apply(buildProgressUpdate(activity, 60));

  await expect.poll(() => events.length).toBeGreaterThan(earlierEventCount);
});

test('events cross processes again after their connections were dropped', async () => {
  const { deployment, first, second } = await startTwoServers();
  const { planner, member, activity } = await createSite(first);
  const { events } = await connectSocket(second.url, member.token);

  await dropConnections(deployment);
  const earlierEventCount = events.length;

  // An event sent before the other process listens again is lost, so each attempt makes an edit.
  await expect
    .poll(
      async () => {
        await planner.apply(buildNote(activity.id));
        return events.length;
      },
      { interval: 250 },
    )
    .toBeGreaterThan(earlierEventCount);
});

test('sign-out on one process closes the socket on the other', async () => {
  const { first, second } = await startTwoServers();
  const { member } = await createSite(first);
  const { socket } = await connectSocket(second.url, member.token);

  await member.sendRequest('/auth/sign-out', { method: 'POST' });

  await expect.poll(() => socket.connected).toBe(false);
});

test('a code requested on one process is accepted on the other', async () => {
  const { first, second } = await startTwoServers();
  const { user } = await first.createUser();
  const { codePath, mailedCode } = await requestCode(first, user.email);

  const response = await second.postForm(codePath, { code: mailedCode });

  expect(response.headers.get('Location')).toMatch(/^workface:\/\/auth\?code=/);
});

test('both processes count against one rate limit', async () => {
  const { first, second } = await startTwoServers({ SIGN_IN_RATE_LIMIT: '1' });
  await first.postForm(createSignInLink().path, { email: 'first@example.com' });

  const response = await second.postForm(createSignInLink().path, { email: 'second@example.com' });

  expect(response.status).toBe(429);
});
