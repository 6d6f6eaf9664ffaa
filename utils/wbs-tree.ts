import { groupBy } from '@/domain/collections';
import type { WbsNode } from '@/domain/records';

type TreeNode = Pick<WbsNode, 'id' | 'parentId' | 'seq'>;

export type WithDepth<Node> = Node & { depth: number };

function compareSeq(first: TreeNode, second: TreeNode): number {
  return first.seq - second.seq;
}

/**
 * Lists the nodes below `parentId` in outline order, with their depth from 0. The default lists
 * every root and its descendants.
 */
export function flattenWbsTree<Node extends TreeNode>(
  nodes: readonly Node[],
  parentId: string | null = null,
): WithDepth<Node>[] {
  const sortedNodes = [...nodes].sort(compareSeq);
  const childrenByParentId = groupBy(sortedNodes, (node) => node.parentId);

  function listDescendants(id: string | null, depth: number): WithDepth<Node>[] {
    // A pending move on top of another planner's pulled move can form a cycle through `parentId`.
    const children = (childrenByParentId.get(id) ?? []).filter((child) => child.id !== parentId);
    return children.flatMap((child) => [
      { ...child, depth },
      ...listDescendants(child.id, depth + 1),
    ]);
  }

  return listDescendants(parentId, 0);
}

/** Joins the codes below the root, as in `3.2`. A code that repeats its parent's is kept as is. */
export function getWbsPaths(
  nodes: readonly (TreeNode & Pick<WbsNode, 'code'>)[],
): Map<string | null, string> {
  const pathsById = new Map<string | null, string>();
  for (const { id, parentId, code, depth } of flattenWbsTree(nodes)) {
    const prefix = depth > 1 ? `${pathsById.get(parentId)}.` : '';
    pathsById.set(id, code.startsWith(prefix) ? code : prefix + code);
  }
  return pathsById;
}

/** Returns `nodeId` and the ids of its descendants. */
export function listSubtreeIds(nodes: readonly TreeNode[], nodeId: string): string[] {
  return [nodeId, ...flattenWbsTree(nodes, nodeId).map((node) => node.id)];
}

export function listChildNodes<Node extends TreeNode>(
  nodes: readonly Node[],
  parentId: string | null,
): Node[] {
  return nodes.filter((node) => node.parentId === parentId).sort(compareSeq);
}

/** Returns the ids above `nodeId`, from its parent to the root. */
export function listAncestorIds(nodes: readonly TreeNode[], nodeId: string): string[] {
  const parentIdsById = new Map(nodes.map((node) => [node.id, node.parentId]));
  const ancestorIds = new Set<string>();
  for (let id = parentIdsById.get(nodeId); id && !ancestorIds.has(id); id = parentIdsById.get(id)) {
    ancestorIds.add(id);
  }
  return [...ancestorIds];
}
