import { getRow } from '@/__tests__/support/edits';
import { dropConnection } from '@/dev/fake-server';
import { storePullPage } from '@/store/sync/pull';

import { buildResource, replyWithPage, setUpScriptedServer, signedInUser } from './scripted-server';

const fixture = setUpScriptedServer();

function getResourceRow(id = fixture.resource.id) {
  return getRow(fixture.device, 'resource', id);
}

async function interruptReset(resource: object) {
  fixture.server.setReplies(
    'GET /changes',
    replyWithPage({ user: [signedInUser], resource: [resource] }, { isReset: true, hasMore: true }),
    dropConnection(),
  );
  await fixture.device.runSync();
}

test('a sync with nothing to send is one request', async () => {
  await fixture.device.runSync();

  expect(fixture.server.requestedRoutes.slice(1)).toEqual(['GET /changes']);
});

test('existing rows stay while a reset is unfinished', async () => {
  await interruptReset(buildResource('Pump'));

  expect(await getResourceRow()).toBeDefined();
});

test('a reset that resumes after a restart deletes only the rows that it did not send', async () => {
  const resentResource = buildResource('Pump');
  await interruptReset(resentResource);
  await fixture.device.restart();
  fixture.server.setReplies('GET /changes', replyWithPage({}));

  await fixture.device.runSync();

  expect(await getResourceRow()).toBeUndefined();
  expect(await getResourceRow(resentResource.id)).toBeDefined();
});

test('unknown entities and fields are ignored', async () => {
  const resource = { ...buildResource('Pump'), colour: 'red' };
  fixture.server.setReplies('GET /changes', replyWithPage({ resource: [resource], permit: [{}] }));

  await fixture.device.runSync();

  expect(await getResourceRow(resource.id)).toMatchObject({ name: 'Pump' });
});

test('a pulled record is shown with the pending patch applied', async () => {
  await fixture.renameResource('Tower crane');
  const records = { resource: [{ ...fixture.resource, code: 'CR-1', version: 2 }] };
  const page = { records, cursor: 'next', hasMore: false, isReset: false };

  await fixture.device.session.database.write((transaction) =>
    storePullPage(transaction, page, new Date().toISOString()),
  );

  expect(await getResourceRow()).toMatchObject({ name: 'Tower crane', code: 'CR-1' });
});
