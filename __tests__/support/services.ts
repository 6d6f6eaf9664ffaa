import { createFakeCoreServices } from '@/dev/fakes/core-services';
import { createFakeMediaServices } from '@/dev/fakes/media-services';
import type { ApiClient } from '@/dev/stack';
import type { ServerAccount } from '@/store/auth/account';

/** One phone's storage, network and hardware. */
export function createFakeServices() {
  return { ...createFakeCoreServices(), ...createFakeMediaServices() };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function getAccount(client: ApiClient): ServerAccount {
  const { serverUrl, user, token } = client;
  return { kind: 'server', serverAddress: serverUrl, userId: user.id, token };
}
