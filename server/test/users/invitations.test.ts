import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';

import { findRecord } from '../../src/db/record-queries';
import { runWriteTransaction, SYSTEM_AUTHOR } from '../../src/sync/write/write-transaction';
import { TEST_PUBLIC_URL } from '../support/test-environment';
import { useTestServer, type TestUser } from '../support/test-server';

const server = useTestServer();
let planner: TestUser;

beforeAll(async () => {
  planner = await server.createUser({ role: 'planner', name: 'Priya Nair' });
});

async function inviteUser(overrides = {}, inviter = planner) {
  const invitation = { name: 'José Müller', email: `${randomUUID()}@example.com`, role: 'lead' };
  const response = await inviter.postJson('/users', { ...invitation, ...overrides });
  return { status: response.status, ...(await response.json()) };
}

test('an invitation creates a licensed user', async () => {
  const reply = await inviteUser({ name: ' José Müller ', email: ' Jose@Example.com ' });

  expect(reply).toMatchObject({
    status: 201,
    isInvitationSent: true,
    user: { name: 'José Müller', email: 'jose@example.com', role: 'lead', isLicenseActive: true },
  });
});

test("an invitation creates a resource with the user's name", async () => {
  const { user } = await inviteUser();

  expect(await findRecord(server.database, 'resource', user.resourceId)).toMatchObject({
    name: 'José Müller',
    type: 'labor',
  });
});

test('the mail names the inviter and the server address', async () => {
  const { user } = await inviteUser();

  const mail = await server.inbox.readMail(user.email);

  expect(mail.subject).toBe('Priya Nair invited you to Workface');
  expect(mail.text).toContain(TEST_PUBLIC_URL);
});

test('markup in a name stays text in the mail', async () => {
  const { user } = await inviteUser({ name: '<b>Sam</b>' });

  expect((await server.inbox.readMail(user.email)).html).toContain('&lt;b&gt;Sam&lt;/b&gt;');
});

test('an invitation can link an imported resource', async () => {
  const resource = await runWriteTransaction(server.dependencies, SYSTEM_AUTHOR, (writer) =>
    writer.create('resource', randomUUID(), { name: 'Welder', code: 'WLD', type: 'labor' }),
  );

  const { user } = await inviteUser({ resourceId: resource.id });

  expect(user.resourceId).toBe(resource.id);
});

test("another user's resource is refused", async () => {
  const reply = await inviteUser({ resourceId: planner.user.resourceId });

  expect(reply).toMatchObject({ status: 409, code: 'resource_in_use' });
});

test('an unknown resource is refused', async () => {
  const reply = await inviteUser({ resourceId: randomUUID() });

  expect(reply).toMatchObject({ status: 422, code: 'resource_not_found' });
});

test('an address is invited once, whatever its case and spaces', async () => {
  const replies = await Promise.all([
    inviteUser({ email: 'twice@example.com' }),
    inviteUser({ email: ' TWICE@example.com ' }),
  ]);

  expect(replies.map((reply) => reply.code).sort()).toEqual(['email_in_use', undefined]);
});

test.each([
  ['name', '  '],
  ['name', 'Sam\r\nBcc: other@example.com'],
  ['name', 'Sam\0'],
  ['email', 'sam@'],
  ['role', 'owner'],
  ['resourceId', '12'],
])('%s %j is refused by name', async (field, value) => {
  const reply = await inviteUser({ [field]: value });

  expect(reply).toMatchObject({ status: 400, message: expect.stringContaining(field) });
});

test.each(['member', 'lead'])('a %s cannot invite', async (role) => {
  const reply = await inviteUser({}, await server.createUser({ role }));

  expect(reply).toMatchObject({ status: 403, code: 'planner_only' });
});
