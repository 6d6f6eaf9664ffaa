import { randomUUID } from 'node:crypto';

import type { Entity, RecordByEntity } from '@/domain/entities';
import { MAX_PUSH_CHANGE_COUNT } from '@/domain/limits';
import type { Role, User } from '@/domain/records';

/** A change without its id and time. Without `baseVersion` it creates the record. */
export interface ChangeInput<E extends Entity = Entity> {
  entity: E;
  entityId: string;
  patch: object;
  baseVersion?: number;
  baseVersionId?: string | null;
}

export interface ChangeResult {
  status: 'ok' | 'conflict' | 'rejected';
  errorCode?: string;
  errorMessage?: string;
}

export interface Invitation {
  name: string;
  email: string;
  role: Role;
  resourceId?: string;
}

interface PullPage {
  records: { [E in Entity]?: RecordByEntity[E][] };
  cursor: string;
  hasMore: boolean;
  isReset: boolean;
}

export async function readJson<Body>(response: Response): Promise<Body> {
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** One signed-in device that uses only the server's public API. */
export class ApiClient {
  private readonly deviceId = randomUUID();
  private pulledPages: PullPage[] = [];

  constructor(
    readonly serverUrl: string,
    readonly token: string,
    readonly user: User,
  ) {}

  /** Sends a GET request, or a POST request when `body` is given. */
  sendRequest(path: string, body?: object): Promise<Response> {
    return fetch(`${this.serverUrl}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
  }

  async inviteUser(invitation: Invitation): Promise<User> {
    const response = await this.sendRequest('/users', invitation);
    return (await readJson<{ user: User }>(response)).user;
  }

  /** Pushes any number of changes in order and returns the server's result for each. */
  async pushChanges(inputs: readonly ChangeInput[]): Promise<ChangeResult[]> {
    const results: ChangeResult[] = [];
    for (let index = 0; index < inputs.length; index += MAX_PUSH_CHANGE_COUNT) {
      const changes = inputs.slice(index, index + MAX_PUSH_CHANGE_COUNT).map((input) => ({
        id: randomUUID(),
        baseVersion: 0,
        baseVersionId: null,
        createdAt: new Date().toISOString(),
        ...input,
      }));
      const response = await this.sendRequest('/sync', { deviceId: this.deviceId, changes });
      results.push(...(await readJson<{ results: ChangeResult[] }>(response)).results);
    }
    return results;
  }

  /** Like `pushChanges`, but throws unless the server accepts every change. */
  async applyChanges(inputs: readonly ChangeInput[]): Promise<void> {
    const results = await this.pushChanges(inputs);
    const index = results.findIndex((result) => result.status !== 'ok');
    if (index >= 0) {
      throw new Error(
        `Change ${JSON.stringify(inputs[index])} returned ${JSON.stringify(results[index])}`,
      );
    }
  }

  async createRecord<E extends Entity>(input: ChangeInput<E>): Promise<RecordByEntity[E]> {
    await this.applyChanges([input]);
    return this.getRecord(input.entity, input.entityId);
  }

  /** Applies `patch` to the server's current version of the record. */
  async updateRecord<E extends Entity>(
    entity: E,
    entityId: string,
    patch: Partial<RecordByEntity[E]>,
  ): Promise<RecordByEntity[E]> {
    await this.applyChanges([await this.buildUpdate(entity, entityId, patch)]);
    return this.getRecord(entity, entityId);
  }

  async deleteRecord(entity: Entity, entityId: string): Promise<void> {
    await this.applyChanges([await this.buildUpdate(entity, entityId, { isDeleted: true })]);
  }

  /** Builds a change whose base is the server's current version of the record. */
  async buildUpdate(entity: Entity, entityId: string, patch: object): Promise<ChangeInput> {
    const { version, versionId } = await this.getRecord(entity, entityId);
    return { entity, entityId, patch, baseVersion: version, baseVersionId: versionId };
  }

  /** Pulls, then returns the record, even if it is deleted. */
  async getRecord<E extends Entity>(entity: E, entityId: string): Promise<RecordByEntity[E]> {
    const record = (await this.pullRecordsById(entity)).get(entityId);
    if (!record) {
      throw new Error(`${this.user.email} cannot read ${entity} ${entityId}`);
    }
    return record;
  }

  /** Pulls, then returns every record of `entity` that the user can read and is not deleted. */
  async listRecords<E extends Entity>(entity: E): Promise<RecordByEntity[E][]> {
    const recordsById = await this.pullRecordsById(entity);
    return [...recordsById.values()].filter((record) => !record.isDeleted);
  }

  private async pullRecordsById<E extends Entity>(
    entity: E,
  ): Promise<Map<string, RecordByEntity[E]>> {
    let page: PullPage;
    do {
      const cursor = this.pulledPages.at(-1)?.cursor;
      const query = cursor ? `?since=${encodeURIComponent(cursor)}` : '';
      page = await readJson<PullPage>(await this.sendRequest(`/changes${query}`));
      this.pulledPages = page.isReset ? [page] : [...this.pulledPages, page];
    } while (page.hasMore);

    const records = this.pulledPages.flatMap<RecordByEntity[E]>(
      (pulledPage) => pulledPage.records[entity] ?? [],
    );
    return new Map(records.map((record) => [record.id, record]));
  }
}
