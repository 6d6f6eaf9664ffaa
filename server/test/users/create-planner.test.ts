import { expect, test } from 'vitest';

import { selectAllRecords } from '../../src/db/record-queries';
import { startDeployment } from '../support/deployment';
import { createUserWithToken, updateUser } from '../support/test-user';
import { connectSocket } from '../sync/support/sockets';

function runCreatePlanner(deployment, email) {
  return deployment.runCli('create-planner', '--email', email, '--name', 'Priya Nair');
}

test('creates a licensed planner', async () => {
  const deployment = await startDeployment();

  const result = await runCreatePlanner(deployment, ' Priya@Example.com');

  expect(result).toEqual({
    exitCode: 0,
    output: 'Priya Nair can sign in as a planner with priya@example.com',
  });
  expect(await selectAllRecords(deployment.database, 'user')).toMatchObject([
    { role: 'planner', isLicenseActive: true },
  ]);
});

test('promotes and reactivates an existing user', async () => {
  const deployment = await startDeployment();
  const { user } = await createUserWithToken(deployment);
  await updateUser(deployment, user, { isLicenseActive: false });

  await runCreatePlanner(deployment, user.email);

  expect(await selectAllRecords(deployment.database, 'user')).toMatchObject([
    { id: user.id, role: 'planner', isLicenseActive: true },
  ]);
});

test('notifies the devices that are connected to a running server', async () => {
  const deployment = await startDeployment();
  const server = await deployment.startServer();
  const { events } = await connectSocket(
    server.url,
    (await server.createUser({ role: 'planner' })).token,
  );

  await runCreatePlanner(deployment, 'priya@example.com');

  await expect.poll(() => events.length).toBeGreaterThan(0);
});

test('names an invalid option', async () => {
  const result = await runCreatePlanner(await startDeployment(), 'priya');

  expect(result).toEqual({ exitCode: 1, output: 'error: --email must be an e-mail address' });
});
