import type { Entity, RecordByEntity } from '../../../../domain/entities';
import type { User } from '../../../../domain/records';
import { recalculateActualUnits } from '../write/actual-units';
import type { Author, RecordWriter } from '../write/record-writer';
import { applyChange } from './apply-change';
import { getTargetKey, type ChangeTarget, type PushRequest } from './parse-request';
import { preloadFromPatches, preloadParentActivities } from './preload';
import { RecordCache } from './record-cache';
import { createRejectedOutcome, StoredResults, type Outcome } from './stored-results';
import { VersionCheck, type AuthoredChange } from './version-check';

export interface Push extends PushRequest {
  user: User;
}

export interface ChangeOutcome {
  id: string;
  target: ChangeTarget | null;
  outcome: Outcome;
  /** The record after the push, if the push authorized the user to edit it. */
  editedRecord: RecordByEntity[Entity] | null;
}

export interface AppliedPush {
  /** The user as stored when the push's turn came. With an inactive license, nothing is applied. */
  userBefore: User;
  /** A planner's push can change their own role. */
  userAfter: User;
  outcomes: ChangeOutcome[];
}

/** What the pushes of one transaction share. */
interface PushGroup {
  writer: RecordWriter;
  records: RecordCache;
  storedResults: StoredResults;
  versionCheck: VersionCheck;
}

function getAuthor(push: Push): Author {
  return { userId: push.user.id, deviceId: push.deviceId };
}

function listValidChanges(push: Push): AuthoredChange[] {
  const author = getAuthor(push);
  return push.changes.flatMap((parsed) =>
    'change' in parsed ? [{ author, change: parsed.change }] : [],
  );
}

async function applyPush(
  { writer, records, storedResults, versionCheck }: PushGroup,
  push: Push,
): Promise<AppliedPush> {
  const getUser = (): User => records.findLoaded('user', push.user.id) ?? push.user;
  const userBefore = getUser();
  if (!userBefore.isLicenseActive) {
    return { userBefore, userAfter: userBefore, outcomes: [] };
  }
  writer.author = getAuthor(push);
  writer.audience.pushingDevices.push({ userId: push.user.id, deviceId: push.deviceId });
  // This queries again only if an earlier push of the group changed one of these records.
  await versionCheck.checkChanges(listValidChanges(push));
  const staleUnitsActivityIds = new Set<string>();
  const conflictsByTarget = new Map<string, Outcome>();

  const evaluations = [];
  for (const parsed of push.changes) {
    const { id, target } = parsed;
    const key = { userId: push.user.id, changeId: id };
    let outcome = storedResults.find(key);
    const isResend = outcome !== undefined;
    if (!outcome) {
      const context = { actor: getUser(), records, writer, staleUnitsActivityIds };
      outcome =
        'violation' in parsed
          ? createRejectedOutcome(parsed.violation)
          : await applyChange(context, parsed.change, {
              earlierConflict: conflictsByTarget.get(getTargetKey(target)),
              staleBaseEditor: versionCheck.findStaleBaseEditor(parsed.change),
            });
      storedResults.add(key, outcome);
    }
    if (outcome.status === 'conflict') {
      conflictsByTarget.set(getTargetKey(target), outcome);
    }
    evaluations.push({ id, target, outcome, isEdited: !isResend && outcome.status === 'ok' });
  }

  for (const assignment of await recalculateActualUnits(writer, [...staleUnitsActivityIds])) {
    records.store('assignment', assignment);
  }
  const outcomes = evaluations.map(({ id, target, outcome, isEdited }) => ({
    id,
    target,
    outcome,
    editedRecord: isEdited && target ? records.findLoaded(target.entity, target.entityId) : null,
  }));
  return { userBefore, userAfter: getUser(), outcomes };
}

/** Applies the pushes one after another, with one load before them and one write after. */
export async function applyPushes(
  writer: RecordWriter,
  pushes: readonly Push[],
): Promise<AppliedPush[]> {
  const records = new RecordCache(writer);
  const storedResults = new StoredResults(writer.database);
  const versionCheck = new VersionCheck(writer, records);
  const authoredChanges = pushes.flatMap(listValidChanges);
  const changes = authoredChanges.map(({ change }) => change);
  const resultKeys = pushes.flatMap((push) =>
    push.changes.map(({ id }) => ({ userId: push.user.id, changeId: id })),
  );
  const users = pushes.map(({ user }) => user);
  await Promise.all([storedResults.load(resultKeys), preloadFromPatches(records, users, changes)]);
  await Promise.all([
    preloadParentActivities(records, changes),
    versionCheck.checkChanges(authoredChanges),
  ]);

  const appliedPushes: AppliedPush[] = [];
  for (const push of pushes) {
    appliedPushes.push(await applyPush({ writer, records, storedResults, versionCheck }, push));
  }
  await storedResults.save();
  return appliedPushes;
}
