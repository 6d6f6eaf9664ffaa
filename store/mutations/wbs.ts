import { and, isNull } from 'drizzle-orm';

import { validateCoordinates } from '@/domain/activity-planning';
import type { WbsNode } from '@/domain/records';
import { assertValid } from '@/domain/rule-violation';
import { validateWbsDeletion, validateWbsParent } from '@/domain/wbs';
import { text } from '@/locales';
import { activities } from '@/store/database/schema/records';
import { findProject } from '@/store/queries/projects';
import { createSubtreeCondition, listWbsNodes } from '@/store/queries/wbs';
import type { StoreContext } from '@/store/store-context';
import { getLocationFields, type LocationDraft } from '@/utils/activity-draft';
import { moveItem } from '@/utils/list-edits';
import { listChildNodes, listSubtreeIds } from '@/utils/wbs-tree';

import { requireRow } from './editable-activity';
import { createChangedFieldEdits, savePlannerEdits } from './planner-edits';
import { createDeleteEdit, createPutEdit, createUpdateEdit } from './record-edits';

/** Validates `parentId` as the parent of `nodeId`, and returns the `seq` after its last child. */
async function getAppendSeq(
  context: StoreContext,
  projectId: string,
  nodeId: string,
  parentId: string,
): Promise<number> {
  const project = requireRow(await findProject(context, projectId));
  const nodes = await listWbsNodes(context, projectId);
  assertValid(validateWbsParent({ id: nodeId, parentId }, project.wbsRootId, nodes));
  return (listChildNodes(nodes, parentId).at(-1)?.seq ?? -1) + 1;
}

export interface WbsNodeInput extends Pick<WbsNode, 'code' | 'name'> {
  /** The node to rename, or the parent of a new node. */
  target: { original: WbsNode } | { parent: WbsNode };
}

export async function saveWbsNode(context: StoreContext, input: WbsNodeInput): Promise<void> {
  const { target } = input;
  const fields = { code: input.code.trim(), name: input.name.trim() };
  if ('original' in target) {
    return savePlannerEdits(context, createChangedFieldEdits('wbsNode', target.original, fields));
  }
  const { projectId, id: parentId } = target.parent;
  const id = context.createId();
  const seq = await getAppendSeq(context, projectId, id, parentId);
  await savePlannerEdits(context, [
    createPutEdit('wbsNode', id, { projectId, parentId, seq, ...fields }),
  ]);
}

export async function moveWbsNode(
  context: StoreContext,
  { node, parentId }: { node: WbsNode; parentId: string },
): Promise<void> {
  const seq = await getAppendSeq(context, node.projectId, node.id, parentId);
  await savePlannerEdits(context, createChangedFieldEdits('wbsNode', node, { parentId, seq }));
}

/** Moves `node` by `offset` positions among its siblings, which are renumbered from 0. */
export async function reorderWbsNode(
  context: StoreContext,
  { node, offset }: { node: WbsNode; offset: number },
): Promise<void> {
  const siblings = listChildNodes(await listWbsNodes(context, node.projectId), node.parentId);
  const index = siblings.findIndex(({ id }) => id === node.id);
  const edits = moveItem(siblings, index, index + offset).flatMap((sibling, seq) =>
    createChangedFieldEdits('wbsNode', sibling, { seq }),
  );
  await savePlannerEdits(context, edits);
}

/** Deletes `node` with its descendants, unless one of them has an activity. */
export async function deleteWbsNode(context: StoreContext, node: WbsNode): Promise<void> {
  const nodes = await listWbsNodes(context, node.projectId);
  const subtreeIds = listSubtreeIds(nodes, node.id);
  const activityCount = nodes
    .filter(({ id }) => subtreeIds.includes(id))
    .reduce((total, subtreeNode) => total + subtreeNode.activityCount, 0);
  assertValid(
    validateWbsDeletion({ isRoot: node.parentId === null, childCount: 0, activityCount }),
  );
  // The server deletes only a node without children, so descendants go first.
  await savePlannerEdits(
    context,
    subtreeIds.reverse().map((id) => createDeleteEdit('wbsNode', id)),
  );
}

export interface NodeLocationInput {
  node: WbsNode;
  location: LocationDraft;
  shouldReplace: boolean;
}

/** Sets the location of the activities under `node`, and returns their count. */
export async function setNodeLocation(
  context: StoreContext,
  { node, location, shouldReplace }: NodeLocationInput,
): Promise<number> {
  const fields = getLocationFields(location);
  assertValid(validateCoordinates(fields));
  const isInSubtree = await createSubtreeCondition(context, node.projectId, node.id);
  const hasNoLocation = and(isNull(activities.locationText), isNull(activities.lat));
  const rows = await context.database
    .select({ id: activities.id })
    .from(activities)
    .where(and(isInSubtree, shouldReplace ? undefined : hasNoLocation));
  assertValid(
    rows.length > 0 ? null : { code: 'no_activities', message: text.planner.wbs.allLocated },
  );
  await savePlannerEdits(
    context,
    rows.map(({ id }) => createUpdateEdit('activity', id, fields)),
  );
  return rows.length;
}
