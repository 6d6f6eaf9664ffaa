import type { Entity, RecordByEntity } from '../../../../domain/entities';
import type { Actor } from '../../../../domain/permissions';
import type { User } from '../../../../domain/records';
import { assertLicenseActive } from '../../auth/middleware';
import type { Database } from '../../db/database';
import type { ChangeResult } from '../api-schemas';
import { selectReadableRecords } from '../read-access';
import { recalculateActualUnits } from '../write/actual-units';
import type { RecordWriter } from '../write/record-writer';
import { runWriteTransaction, type WriteDependencies } from '../write/write-transaction';
import { applyChange } from './apply-change';
import type { ChangeTarget, ParsedChange, PushRequest } from './parse-request';
import { preloadFromPatches, preloadParentActivities } from './preload';
import { RecordCache } from './record-cache';
import {
  createRejectedOutcome,
  selectStoredOutcomes,
  storeOutcomes,
  type Outcome,
} from './stored-results';
import { findStaleChanges } from './version-check';

interface AppliedPush {
  /** The user after the push, which can change their own role. */
  actor: User;
  outcomes: { id: string; target: ChangeTarget | null; outcome: Outcome }[];
}

function getTargetKey(target: ChangeTarget | null): string {
  return target ? `${target.entity}/${target.entityId}` : '';
}

async function applyPush(
  writer: RecordWriter,
  user: User,
  { deviceId, changes: parsedChanges }: PushRequest,
): Promise<AppliedPush> {
  const { database } = writer;
  const records = new RecordCache(writer);
  const getActor = (): User => records.findLoaded('user', user.id) ?? user;
  const changes = parsedChanges.flatMap((parsed) => ('change' in parsed ? [parsed.change] : []));

  const [storedOutcomes] = await Promise.all([
    selectStoredOutcomes(
      database,
      user.id,
      parsedChanges.map(({ id }) => id),
    ),
    preloadFromPatches(records, user.id, changes),
  ]);
  // The license can be deactivated while the request waits for the lock; its changes stay queued.
  assertLicenseActive(getActor());
  const [staleChanges] = await Promise.all([
    findStaleChanges(database, { userId: user.id, deviceId }, records, changes),
    preloadParentActivities(records, changes),
  ]);

  const staleUnitsActivityIds = new Set<string>();
  const conflictsByTarget = new Map<string, Outcome>();
  const newOutcomes = new Map<string, Outcome>();
  const outcomes: AppliedPush['outcomes'] = [];

  async function evaluateChange(parsed: ParsedChange): Promise<Outcome> {
    if ('violation' in parsed) {
      return createRejectedOutcome(parsed.violation);
    }
    const context = { actor: getActor(), records, writer, staleUnitsActivityIds };
    return applyChange(context, parsed.change, {
      earlierConflict: conflictsByTarget.get(getTargetKey(parsed.target)),
      staleBaseEditor: staleChanges.get(parsed.id),
    });
  }

  for (const parsed of parsedChanges) {
    const { id, target } = parsed;
    let outcome = storedOutcomes.get(id) ?? newOutcomes.get(id);
    if (!outcome) {
      outcome = await evaluateChange(parsed);
      newOutcomes.set(id, outcome);
    }
    if (outcome.status === 'conflict') {
      conflictsByTarget.set(getTargetKey(target), outcome);
    }
    outcomes.push({ id, target, outcome });
  }

  await recalculateActualUnits(writer, [...staleUnitsActivityIds]);
  await storeOutcomes(database, user.id, newOutcomes);
  return { actor: getActor(), outcomes };
}

async function selectReadableTargets(
  database: Database,
  actor: Actor,
  targets: readonly ChangeTarget[],
): Promise<Map<string, RecordByEntity[Entity]>> {
  const recordsByTarget = new Map<string, RecordByEntity[Entity]>();
  for (const entity of new Set(targets.map((target) => target.entity))) {
    const ids = targets
      .filter((target) => target.entity === entity)
      .map(({ entityId }) => entityId);
    for (const record of await selectReadableRecords(database, actor, entity, ids)) {
      recordsByTarget.set(getTargetKey({ entity, entityId: record.id }), record);
    }
  }
  return recordsByTarget;
}

function buildResult(
  id: string,
  outcome: Outcome,
  record: RecordByEntity[Entity] | null,
): ChangeResult {
  const { status, changedBy, errorCode, errorMessage } = outcome;
  switch (status) {
    case 'ok':
      return { id, status, record };
    case 'conflict':
      return { id, status, record, changedBy: record && changedBy };
    case 'rejected':
      return { id, status, record, errorCode: errorCode ?? '', errorMessage: errorMessage ?? '' };
  }
}

/** Applies the changes in one transaction, then reads their records outside the write lock. */
export async function pushChanges(
  dependencies: WriteDependencies,
  user: User,
  request: PushRequest,
): Promise<ChangeResult[]> {
  const author = { userId: user.id, deviceId: request.deviceId };
  const { actor, outcomes } = await runWriteTransaction(dependencies, author, (writer) =>
    applyPush(writer, user, request),
  );
  const targets = outcomes.flatMap(({ target }) => target ?? []);
  const recordsByTarget = await selectReadableTargets(dependencies.database, actor, targets);
  return outcomes.map(({ id, target, outcome }) =>
    buildResult(id, outcome, recordsByTarget.get(getTargetKey(target)) ?? null),
  );
}
