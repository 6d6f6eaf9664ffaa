import { randomUUID } from 'node:crypto';

import { Device } from '@/__tests__/support/device';
import { replyWithSuccess, startFakeServer, type FakeServer } from '@/dev/fake-server';
import { createUpdateEdit, saveEdits } from '@/store/mutations/record-edits';

const USER_ID = randomUUID();

export function buildResource(name: string) {
  const fields = { name, code: '', type: 'labor' as const };
  return { id: randomUUID(), version: 1, versionId: randomUUID(), isDeleted: false, ...fields };
}

export const signedInUser = {
  ...buildResource('Sam Lee'),
  id: USER_ID,
  email: 'sam@example.test',
  role: 'planner' as const,
  resourceId: randomUUID(),
  isLicenseActive: true,
};

export function replyWithPage(records: object, { hasMore = false, isReset = false } = {}) {
  return replyWithSuccess('GET /changes', { records, cursor: randomUUID(), hasMore, isReset });
}

/** Gives each test a scripted server, and a device that has pulled one user and one resource. */
export function setUpScriptedServer() {
  const resource = buildResource('Crane');
  const fixture = {
    resource,
    renameResource: (name: string) =>
      fixture.device.runMutation(saveEdits, [createUpdateEdit('resource', resource.id, { name })]),
  } as {
    server: FakeServer;
    device: Device;
    resource: typeof resource;
    renameResource(name: string): Promise<void>;
  };

  beforeEach(async () => {
    fixture.server = await startFakeServer();
    fixture.server.setReplies(
      'GET /changes',
      replyWithPage({ user: [signedInUser], resource: [resource] }, { isReset: true }),
      replyWithPage({}),
    );
    const serverAddress = fixture.server.url;
    fixture.device = await Device.open({
      kind: 'server',
      serverAddress,
      userId: USER_ID,
      token: 't',
    });
    await fixture.device.runSync();
  });
  afterEach(() => fixture.server.stop());
  return fixture;
}
