import type { UseQueryResult } from '@tanstack/react-query';
import { createStore, type StoreApi, useStore } from 'zustand';

import {
  type ActivityFilters,
  type ActivityView,
  EMPTY_FILTERS,
  type RecordFilterField,
} from '@/domain/activity-filters';
import { type FilterOption, listFilterOptions } from '@/store/queries/activity-filter-options';
import type { Session } from '@/store/session';

import { useLocalQuery } from './use-local-query';
import { useSession } from './use-session';

export interface ActivityFilterState {
  view: ActivityView;
  filters: ActivityFilters;
  setView: (view: ActivityView) => void;
  updateFilters: (changes: Partial<ActivityFilters>) => void;
  clearFilters: () => void;
}

/** A status filter moves to the view that lists its status; the look-ahead lists all of them. */
function getViewForStatus(
  view: ActivityView,
  status: ActivityFilters['status'] | undefined,
): ActivityView {
  if (!status || view === 'lookAhead') {
    return view;
  }
  return status === 'completed' ? 'completed' : 'active';
}

function createFilterStore(): StoreApi<ActivityFilterState> {
  return createStore((set) => ({
    view: 'active',
    filters: EMPTY_FILTERS,
    setView: (view) => set({ view }),
    updateFilters: (changes) =>
      set(({ view, filters }) => {
        // A WBS node belongs to one project, so it cannot match another.
        const isOtherProject = changes.project && changes.project.value !== filters.project?.value;
        return {
          view: getViewForStatus(view, changes.status),
          filters: { ...filters, wbs: isOtherProject ? null : filters.wbs, ...changes },
        };
      }),
    clearFilters: () => set({ filters: EMPTY_FILTERS }),
  }));
}

const filterStores = new WeakMap<Session, StoreApi<ActivityFilterState>>();

function getFilterStore(session: Session): StoreApi<ActivityFilterState> {
  const store = filterStores.get(session) ?? createFilterStore();
  filterStores.set(session, store);
  return store;
}

/** The filters that the list and the map share. They last as long as the session. */
export function useActivityFilters(): ActivityFilterState {
  return useStore(getFilterStore(useSession()));
}

export function useFilterOptions(field: RecordFilterField): UseQueryResult<FilterOption[]> {
  const { project } = useActivityFilters().filters;
  return useLocalQuery(['filterOptions', field, project], (context) =>
    listFilterOptions(context, field, project),
  );
}
