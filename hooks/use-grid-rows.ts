import { useState } from 'react';

import type { GridActivity, TimesheetGrid } from '@/store/queries/timesheet-grid';

export interface GridRows {
  rows: GridActivity[];
  /** Puts the activities that have no row yet at the top. */
  addRows(activities: GridActivity[]): void;
}

function indexById(activities: GridActivity[]): Map<string, GridActivity> {
  return new Map(activities.map((activity) => [activity.id, activity]));
}

/** Rows keep the order that they opened with, so that none moves or vanishes while it is edited. */
export function useGridRows({ loggedActivities, suggestedActivities }: TimesheetGrid): GridRows {
  const [pinnedRows, setPinnedRows] = useState(loggedActivities);
  // A Map keeps a key's first position and its last value, which is the freshest.
  const rowsById = indexById([...pinnedRows, ...suggestedActivities, ...loggedActivities]);
  return {
    rows: [...rowsById.values()],
    addRows: (activities) =>
      setPinnedRows([...activities.filter(({ id }) => !rowsById.has(id)), ...pinnedRows]),
  };
}
