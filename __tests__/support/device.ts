import type { ApiClient } from '@/dev/stack';
import { DEMO_ACCOUNT, type Account } from '@/store/auth/account';
import { getQueueCounts, listConflicts, listRejections } from '@/store/queries/sync-problems';
import { openSession, type Session } from '@/store/session';
import type { StoreContext } from '@/store/store-context';

import { createFakeServices, getAccount, type FakeServices } from './services';

type Task<Input, Result> = (context: StoreContext, input: Input) => Promise<Result>;

/** The app's store and sync engine without screens. It syncs only when the test calls `runSync`. */
export class Device {
  private constructor(
    public session: Session,
    readonly services: FakeServices,
  ) {}

  static async open(account: Account, services = createFakeServices()) {
    return new Device(await openSession(services, account), services);
  }

  runMutation<Input, Result>(mutation: Task<Input, Result>, input: Input) {
    return this.session.runMutation((context) => mutation(context, input));
  }

  runQuery<Input, Result>(query: Task<Input, Result>, input?: Input) {
    return this.session.runQuery((context) => query(context, input as Input));
  }

  /** Resolves with the sync's failure, or null. */
  async runSync() {
    await this.session.server?.engine.runSync();
    return this.session.server?.engine.status.getState().failure;
  }

  setOnline(isConnected: boolean) {
    this.services.network.setState({ isConnected });
  }

  /** Pass `account` to continue with a new token, as after signing in again. */
  async restart(account = this.session.account) {
    await this.session.close();
    this.session = await openSession(this.services, account);
  }

  getQueueCounts() {
    return this.session.runQuery(getQueueCounts);
  }

  listConflicts() {
    return this.session.database.read((database) => listConflicts(database));
  }

  listRejections() {
    return this.session.database.read((database) => listRejections(database, 1000));
  }
}

/** A device that is signed in as `client`'s user and has finished its first sync. */
export async function openDevice(client: ApiClient, services = createFakeServices()) {
  const device = await Device.open(getAccount(client), services);
  const failure = await device.runSync();
  if (failure) {
    throw new Error(`The first sync failed with ${failure}`);
  }
  return device;
}

export function openDemoDevice(services = createFakeServices()) {
  return Device.open(DEMO_ACCOUNT, services);
}
