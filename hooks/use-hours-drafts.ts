import { useState } from 'react';

import type { TimeEntry } from '@/domain/records';
import { setManyHours } from '@/store/mutations/time-entries';
import {
  findCell,
  isSameCell,
  resolveCells,
  type HoursCell,
  type HoursDraft,
} from '@/utils/hours-drafts';

import { useLocalMutation } from './use-local-mutation';

export interface HoursDrafts {
  /** The stored entries with the drafts laid over them. */
  cells: HoursCell[];
  saveError: Error | null;
  /** Keeps typed text without saving it, since "2" may be the start of "20". */
  setDraft(draft: HoursDraft): void;
  /** Adds `newDrafts` and saves each draft without a violation. False when the write failed. */
  saveDrafts(newDrafts?: HoursDraft[]): Promise<boolean>;
}

function mergeDrafts(drafts: HoursDraft[], newDrafts: HoursDraft[]): HoursDraft[] {
  const keptDrafts = drafts.filter(
    (draft) => !newDrafts.some((newDraft) => isSameCell(draft, newDraft)),
  );
  return [...keptDrafts, ...newDrafts];
}

/** The editing state of a week's grid. A value that cannot be saved stays on screen as a draft. */
export function useHoursDrafts(entries: readonly TimeEntry[]): HoursDrafts {
  const [drafts, setDrafts] = useState<HoursDraft[]>([]);
  const mutation = useLocalMutation(setManyHours);

  function addDrafts(newDrafts: HoursDraft[]): void {
    setDrafts((currentDrafts) => mergeDrafts(currentDrafts, newDrafts));
  }

  async function saveDrafts(newDrafts: HoursDraft[] = []): Promise<boolean> {
    addDrafts(newDrafts);
    const allDrafts = mergeDrafts(drafts, newDrafts);
    const cells = resolveCells(entries, allDrafts);
    const validDrafts = allDrafts.filter((draft) => !findCell(cells, draft).violation);
    if (validDrafts.length === 0) {
      return true;
    }
    try {
      await mutation.mutateAsync(validDrafts.map((draft) => findCell(cells, draft)));
    } catch {
      // The drafts stay, and `saveError` reports the cause.
      return false;
    }
    setDrafts((currentDrafts) => currentDrafts.filter((draft) => !validDrafts.includes(draft)));
    return true;
  }

  return {
    cells: resolveCells(entries, drafts),
    saveError: mutation.error,
    setDraft: (draft) => addDrafts([draft]),
    saveDrafts,
  };
}
