import { replyWithError } from '@/dev/fake-server';
import { waitUntil } from '@/dev/stack';
import { startSyncTriggers } from '@/store/sync/sync-triggers';

import { replyWithPage, setUpScriptedServer } from './scripted-server';

const mockSocket = { sendHint: () => {} };
jest.mock('@/api/socket', () => ({
  createChangeSocket(_api: unknown, _deviceId: string, onHint: () => void) {
    mockSocket.sendHint = onHint;
    return { connect() {}, disconnect() {} };
  },
}));

const fixture = setUpScriptedServer();
let stopTriggers: () => void;

function getEngine() {
  return fixture.device.session.server.engine;
}

async function startTriggers() {
  stopTriggers = startSyncTriggers(fixture.device.session, fixture.device.services);
  await getEngine().runSync(); // Shares the run that the triggers have just requested.
  return jest.spyOn(getEngine(), 'runSync');
}

afterEach(() => stopTriggers());

test.each([
  ['a reconnect', () => fixture.device.setOnline(true)],
  ['foregrounding', () => fixture.device.services.appState.enterForeground()],
  ['a socket hint', () => mockSocket.sendHint()],
])('%s starts a sync', async (_description, fireTrigger) => {
  const runSync = await startTriggers();

  fireTrigger();

  expect(runSync).toHaveBeenCalledTimes(1);
});

test('an edit is pushed without another trigger', async () => {
  await startTriggers();

  await fixture.renameResource('Tower crane');

  await expect(
    waitUntil('a push', () => fixture.server.requestedRoutes.includes('POST /sync')),
  ).resolves.toBe(true);
});

test('a failed sync is retried without another trigger', async () => {
  fixture.server.setReplies('GET /changes', replyWithError(500, 'internal'), replyWithPage({}));

  await startTriggers();

  expect(getEngine().status.getState().failure).toBe('server');
  await waitUntil('the retry', () => getEngine().status.getState().failure === null);
});

test('a refused token stops the triggers', async () => {
  fixture.server.setReplies('GET /changes', replyWithError(401, 'unauthorized'));
  const runSync = await startTriggers();

  fixture.device.services.appState.enterForeground();

  expect(runSync).not.toHaveBeenCalled();
});
