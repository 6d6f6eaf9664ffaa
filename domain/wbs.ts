import type { WbsNode } from './records';
import type { RuleViolation } from './rule-violation';

export type WbsLink = Pick<WbsNode, 'id' | 'parentId'>;

/** `nodes` are the project's nodes that are not deleted. */
export function validateWbsParent(
  node: WbsLink,
  wbsRootId: string,
  nodes: readonly WbsLink[],
): RuleViolation | null {
  if (node.id === wbsRootId) {
    return node.parentId === null
      ? null
      : { code: 'wbs_root_fixed', message: 'The top of the WBS cannot be moved' };
  }
  const parentIdById = new Map(nodes.map(({ id, parentId }) => [id, parentId]));
  if (node.parentId === null || !parentIdById.has(node.parentId)) {
    return { code: 'wbs_parent_missing', message: 'Choose a parent in this project’s WBS' };
  }
  const ancestorIds = new Set([node.id]);
  for (let id: string | null = node.parentId; id !== null; id = parentIdById.get(id) ?? null) {
    if (ancestorIds.has(id)) {
      return { code: 'wbs_cycle', message: 'A WBS node cannot be moved under itself' };
    }
    ancestorIds.add(id);
  }
  return null;
}

/** The counts cover the node's own children and activities that are not deleted. */
export function validateWbsDeletion(node: {
  isRoot: boolean;
  childCount: number;
  activityCount: number;
}): RuleViolation | null {
  if (node.isRoot) {
    return { code: 'wbs_root_fixed', message: 'The top of the WBS cannot be deleted' };
  }
  if (node.activityCount > 0) {
    return { code: 'wbs_not_empty', message: 'Move or delete this node’s activities first' };
  }
  if (node.childCount > 0) {
    return { code: 'wbs_not_empty', message: 'Move or delete the nodes under this one first' };
  }
  return null;
}
