import { getRow } from '@/__tests__/support/edits';
import {
  dropConnection,
  replyAfter,
  replyWithError,
  replyWithHtml,
  type Reply,
} from '@/dev/fake-server';
import { waitUntil } from '@/dev/stack';

import { replyWithPage, setUpScriptedServer } from './scripted-server';

const fixture = setUpScriptedServer();

const replyWithForeignJson: Reply = (_request, response) => void response.end('{"ok":true}');

test.each([
  ['a captive portal’s page with status 200', replyWithHtml(), 'offline'],
  ['a proxy’s 401 page', replyWithHtml(401), 'offline'],
  ['a proxy’s 502 page', replyWithHtml(502), 'offline'],
  ['JSON that is not the API’s', replyWithForeignJson, 'offline'],
  ['a dropped connection', dropConnection(), 'offline'],
  ['the API’s 401', replyWithError(401, 'unauthorized'), 'unauthorized'],
  ['the API’s 403', replyWithError(403, 'license_inactive'), 'license_inactive'],
  ['the API’s 500', replyWithError(500, 'internal_error'), 'server'],
])('%s leaves the queue intact', async (_description, reply, expectedFailure) => {
  await fixture.renameResource('Tower crane');
  fixture.server.setReplies('POST /sync', reply);

  expect(await fixture.device.runSync()).toBe(expectedFailure);
  expect((await fixture.device.getQueueCounts()).pendingCount).toBe(1);
});

test.each([
  ['a captive portal’s page', replyWithHtml()],
  ['JSON that is not the API’s', replyWithForeignJson],
])('%s in reply to a pull changes no data', async (_description, reply) => {
  fixture.server.setReplies('GET /changes', reply);

  expect(await fixture.device.runSync()).toBe('offline');
  expect(await getRow(fixture.device, 'resource', fixture.resource.id)).toBeDefined();
});

test('a request without a reply times out', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  fixture.server.setReplies('GET /changes', replyAfter(new Promise(() => {}), replyWithPage({})));
  const sync = fixture.device.runSync();
  await waitUntil('the second pull', () => fixture.server.requestedRoutes.length === 2);

  jest.advanceTimersByTime(20_000);
  jest.useRealTimers();

  expect(await sync).toBe('offline');
});

test('a page that the device cannot store is reported as a storage failure', async () => {
  fixture.server.setReplies('GET /changes', replyWithPage({ resource: [fixture.resource] }));
  fixture.device.services.sqlite.onStatement = (statement) => {
    if (statement.includes('into "resources"')) {
      throw new Error('database or disk is full');
    }
  };

  expect(await fixture.device.runSync()).toBe('storage');
});
