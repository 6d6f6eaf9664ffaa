import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { PendingChange } from '@/store/database/schema/sync';
import {
  dismissRejections,
  keepMine,
  keepTheirs,
  retryRejections,
  type RejectionSelection,
} from '@/store/mutations/sync-problems';
import { loadReferenceNames } from '@/store/queries/reference-names';
import {
  getQueueCounts,
  listConflicts,
  listRejections,
  type Conflict,
  type QueueCounts,
} from '@/store/queries/sync-problems';
import type { NamesById } from '@/utils/field-values';

import { useLocalMutation } from './use-local-mutation';
import { useLocalQuery } from './use-local-query';

/** Each list shows its oldest items; the next ones appear as these are resolved. */
const MAX_LISTED_COUNT = 20;

export interface SyncProblems {
  conflicts: Conflict[];
  rejections: PendingChange[];
  namesById: NamesById;
}

export function useQueueCounts(): UseQueryResult<QueueCounts> {
  return useLocalQuery(['queueCounts'], getQueueCounts);
}

export function useSyncProblems(): UseQueryResult<SyncProblems> {
  return useLocalQuery(['syncProblems'], async ({ database }) => {
    const conflicts = (await listConflicts(database)).slice(0, MAX_LISTED_COUNT);
    const rejections = await listRejections(database, MAX_LISTED_COUNT);
    const namesById = await loadReferenceNames(database, [
      ...conflicts.flatMap((conflict) => [conflict.patch, conflict.serverRecord ?? {}]),
      ...rejections.map((rejection) => rejection.patch),
    ]);
    return { conflicts, rejections, namesById };
  });
}

export function useResolveConflict(
  conflict: Conflict,
): UseMutationResult<void, Error, 'mine' | 'theirs'> {
  return useLocalMutation((context, choice: 'mine' | 'theirs') =>
    choice === 'mine' ? keepMine(context, conflict) : keepTheirs(context, conflict),
  );
}

export function useResolveRejections(
  selection: RejectionSelection,
): UseMutationResult<void, Error, 'retry' | 'dismiss'> {
  return useLocalMutation((context, choice: 'retry' | 'dismiss') =>
    choice === 'retry'
      ? retryRejections(context, selection)
      : dismissRejections(context, selection),
  );
}
