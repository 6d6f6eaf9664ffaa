import { Device } from '@/__tests__/support/device';
import { getAccount } from '@/__tests__/support/services';
import type { ApiClient } from '@/dev/stack';
import { RuleViolationError } from '@/domain/rule-violation';
import { getDeviceId } from '@/store/auth/account';
import { pendingChanges, type PendingChange } from '@/store/database/schema/sync';
import type { StoreTask } from '@/store/store-context';

/** What happens to the `requestIndex`th request of one sync. */
export type RequestHook = (
  requestIndex: number,
  forwardRequest: () => Promise<Response>,
) => Promise<Response>;

/** A change that the user saw saved. */
export interface SavedChange extends PendingChange {
  /** The newest server version of the record that the user could have seen when editing. */
  seenVersion: number;
  /** The status in each reply, delivered or not. */
  statuses: string[];
  isResolvedByUser: boolean;
}

/** The app's real store and sync engine, observed from outside at the queue and at the network. */
export class SimulatedDevice {
  readonly savedChanges = new Map<string, SavedChange>();
  readonly pulledVersions = new Map<string, number>();
  clockOffsetHours = 0;
  /** A progress form that is still open. */
  form: { row: object & { id: string }; pulledVersions: Map<string, number> } | null = null;
  private requestHook: RequestHook | null = null;
  private requestCount = 0;

  private constructor(
    readonly device: Device,
    readonly deviceId: string,
    readonly client: ApiClient,
  ) {
    device.services.network.transport = (request) => this.sendRequest(request);
  }

  static async open(client: ApiClient) {
    const device = await Device.open(getAccount(client));
    const simulatedDevice = new SimulatedDevice(device, await getDeviceId(device.services), client);
    await simulatedDevice.runSync();
    return simulatedDevice;
  }

  listQueue() {
    return this.device.session.database.read((database) => database.select().from(pendingChanges));
  }

  /** An edit that a rule refuses was never shown as saved, so it is not recorded. */
  async runEdit(edit: StoreTask<unknown>, seenVersions = this.pulledVersions) {
    const now = new Date(Date.now() + this.clockOffsetHours * 3_600_000).toISOString();
    try {
      await this.device.session.runMutation((context) => edit({ ...context, now }));
    } catch (error) {
      if (!(error instanceof RuleViolationError)) {
        throw error;
      }
    }
    for (const change of await this.listQueue()) {
      if (!this.savedChanges.has(change.id)) {
        this.markRetriedSubmits(change);
        const seenVersion = seenVersions.get(change.entityId) ?? 0;
        const outcome = { statuses: [], isResolvedByUser: false };
        this.savedChanges.set(change.id, { ...change, seenVersion, ...outcome });
      }
    }
  }

  markResolved(changes: PendingChange[]) {
    for (const change of changes) {
      this.savedChanges.get(change.id).isResolvedByUser = true;
    }
  }

  async runSync(requestHook: RequestHook | null = null) {
    this.requestHook = requestHook;
    this.requestCount = 0;
    const failure = await this.device.runSync();
    if (failure === 'server') {
      throw new Error('The server failed a sync request');
    }
    return failure;
  }

  /** The process dies at the given SQLite statement of a sync, and starts again. */
  async crashDuringSync(statementIndex: number) {
    const { sqlite } = this.device.services;
    let statementCount = 0;
    sqlite.onStatement = () => {
      if (statementCount++ >= statementIndex) {
        throw new Error('The process has ended');
      }
    };
    await this.runSync();
    sqlite.onStatement = () => {};
    await this.restart();
  }

  async restart(client?: ApiClient) {
    this.form = null;
    await this.device.restart(client && getAccount(client));
  }

  /** Submitting again is the user's retry of a rejected submit. */
  private markRetriedSubmits({ entityId, patch }: PendingChange) {
    const retriedSubmits = [...this.savedChanges.values()].filter(
      (change) =>
        change.entityId === entityId &&
        change.patch.state === 'submitted' &&
        change.statuses.includes('rejected'),
    );
    this.markResolved(patch.state === 'submitted' ? retriedSubmits : []);
  }

  private async sendRequest(request: Request) {
    const observed = { records: {} };
    const forwardRequest = async () => {
      const response = await fetch(request);
      const body = await response.json();
      for (const result of body.results ?? []) {
        this.savedChanges.get(result.id).statuses.push(result.status);
      }
      observed.records = body.records ?? {};
      return Response.json(body, { status: response.status });
    };
    const response = await (this.requestHook?.(this.requestCount++, forwardRequest) ??
      forwardRequest());
    for (const record of Object.values(observed.records).flat() as Record<string, never>[]) {
      this.pulledVersions.set(record.id, record.version);
    }
    return response;
  }
}
