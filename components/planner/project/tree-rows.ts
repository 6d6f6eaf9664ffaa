import type { ActivityOutline, CountedWbsNode } from '@/store/queries/wbs';
import { groupBy } from '@/domain/collections';
import { filterBySearch } from '@/utils/normalize-search-text';
import { flattenWbsTree } from '@/utils/wbs-tree';

export interface NodeRow {
  kind: 'node';
  id: string;
  depth: number;
  node: CountedWbsNode;
  /** The activities in the node and in its descendants. */
  totalActivityCount: number;
  isExpanded: boolean;
}

export interface ActivityRow {
  kind: 'activity';
  id: string;
  depth: number;
  activity: ActivityOutline;
}

export type TreeRow = NodeRow | ActivityRow;

function countSubtreeActivities(nodes: CountedWbsNode[]): Map<string | null, number> {
  const totals = new Map<string | null, number>();
  // In reverse outline order, each node comes after all its descendants.
  for (const node of flattenWbsTree(nodes).reverse()) {
    const total = (totals.get(node.id) ?? 0) + node.activityCount;
    totals.set(node.id, total);
    totals.set(node.parentId, (totals.get(node.parentId) ?? 0) + total);
  }
  return totals;
}

function createActivityRows(activities: ActivityOutline[] = [], depth: number): ActivityRow[] {
  return activities.map((activity) => ({ kind: 'activity', id: activity.id, depth, activity }));
}

function createNodeRow(node: CountedWbsNode, totals: Map<string | null, number>): NodeRow {
  const totalActivityCount = totals.get(node.id) ?? 0;
  return { kind: 'node', id: node.id, depth: 0, node, totalActivityCount, isExpanded: false };
}

/** The rows below the root. An expanded node lists its own activities, then its child nodes. */
export function buildTreeRows(
  nodes: CountedWbsNode[],
  rootId: string,
  expandedIds: readonly string[],
  activities: ActivityOutline[],
): TreeRow[] {
  const totals = countSubtreeActivities(nodes);
  const activitiesByWbsId = groupBy(activities, (activity) => activity.wbsId);
  const visibleParentIds = new Set<string | null>([rootId]);
  const nodeRows = flattenWbsTree(nodes, rootId).flatMap((node): TreeRow[] => {
    if (!visibleParentIds.has(node.parentId)) {
      return [];
    }
    const isExpanded = expandedIds.includes(node.id);
    const row = { ...createNodeRow(node, totals), depth: node.depth, isExpanded };
    if (!isExpanded) {
      return [row];
    }
    visibleParentIds.add(node.id);
    return [row, ...createActivityRows(activitiesByWbsId.get(node.id), node.depth + 1)];
  });
  return [...createActivityRows(activitiesByWbsId.get(rootId), 0), ...nodeRows];
}

/** The nodes that match `search`, then `activities`, without indentation. */
export function buildSearchRows(
  nodes: CountedWbsNode[],
  rootId: string,
  search: string,
  activities: ActivityOutline[],
): TreeRow[] {
  const totals = countSubtreeActivities(nodes);
  const matches = filterBySearch(
    flattenWbsTree(nodes, rootId),
    search,
    (node) => `${node.path} ${node.name}`,
  );
  return [
    ...matches.map((node) => createNodeRow(node, totals)),
    ...createActivityRows(activities, 0),
  ];
}
