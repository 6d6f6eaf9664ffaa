import { useDeferredValue, useMemo, useState } from 'react';

import type { Project } from '@/domain/records';
import { useActivitySearch, useNodeActivities } from '@/hooks/use-wbs';
import type { CountedWbsNode } from '@/store/queries/wbs';
import { listAncestorIds } from '@/utils/wbs-tree';

import { buildSearchRows, buildTreeRows, type TreeRow } from './tree-rows';

export interface TreeState {
  rows: TreeRow[];
  search: string;
  isSearching: boolean;
  isTruncated: boolean;
  /** The query that supplies the rows' activities. */
  activityQuery: { data: unknown; error: Error | null; refetch: () => unknown };
  setSearch: (search: string) => void;
  collapseNode: (nodeId: string) => void;
  /** Ends a search and expands the node with its ancestors. */
  revealNode: (nodeId: string) => void;
}

/** Loads only the activities of expanded nodes, or the first matches of a search. */
export function useTreeRows(project: Project, nodes: CountedWbsNode[]): TreeState {
  const { wbsRootId } = project;
  const [search, setSearch] = useState('');
  const [expandedIds, setExpandedIds] = useState([wbsRootId]);
  const deferredSearch = useDeferredValue(search).trim();
  const isSearching = deferredSearch !== '';
  const nodeQuery = useNodeActivities(expandedIds);
  const searchQuery = useActivitySearch(project.id, deferredSearch, isSearching);

  const rows = useMemo(
    () =>
      isSearching
        ? buildSearchRows(nodes, wbsRootId, deferredSearch, searchQuery.data?.activities ?? [])
        : buildTreeRows(nodes, wbsRootId, expandedIds, nodeQuery.data ?? []),
    [deferredSearch, expandedIds, isSearching, nodeQuery.data, nodes, searchQuery.data, wbsRootId],
  );

  return {
    rows,
    search,
    isSearching,
    isTruncated: isSearching && Boolean(searchQuery.data?.isTruncated),
    activityQuery: isSearching ? searchQuery : nodeQuery,
    setSearch,
    collapseNode: (nodeId) => setExpandedIds(expandedIds.filter((id) => id !== nodeId)),
    revealNode(nodeId) {
      setSearch('');
      setExpandedIds([...new Set([...expandedIds, nodeId, ...listAncestorIds(nodes, nodeId)])]);
    },
  };
}
