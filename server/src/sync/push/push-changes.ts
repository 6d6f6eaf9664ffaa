import type { Entity, RecordByEntity } from '../../../../domain/entities';
import type { Actor } from '../../../../domain/permissions';
import { assertLicenseActive } from '../../auth/middleware';
import type { Database } from '../../db/database';
import type { ChangeResult } from '../api-schemas';
import { selectReadableRecords } from '../read-access';
import type { Push } from './apply-pushes';
import { getTargetKey, type ChangeTarget } from './parse-request';
import type { PushQueue } from './push-queue';
import type { Outcome } from './stored-results';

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

/** Returns the results of `POST /sync`. */
export async function pushChanges(
  database: Database,
  queue: PushQueue,
  push: Push,
): Promise<ChangeResult[]> {
  const { userBefore, userAfter, outcomes } = await queue.submit(push);
  // The license can be deactivated while the push waits; its changes then stay queued on the device.
  assertLicenseActive(userBefore);

  // Whoever may edit a record may read it, unless the same push changed their own access.
  const isAccessUnchanged = userAfter.version === userBefore.version;
  const uncheckedTargets = outcomes.flatMap(({ target, editedRecord }) =>
    target && !(editedRecord && isAccessUnchanged) ? [target] : [],
  );
  const recordsByTarget = await selectReadableTargets(database, userAfter, uncheckedTargets);
  return outcomes.map(({ id, target, outcome, editedRecord }) => {
    const record = (isAccessUnchanged && editedRecord) || recordsByTarget.get(getTargetKey(target));
    return buildResult(id, outcome, record ?? null);
  });
}
