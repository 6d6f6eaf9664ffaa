import { describe, expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import { buildDeletion, buildUpdate } from './support/changes';
import {
  buildActivity,
  buildAssignmentRule,
  buildProject,
  buildRelationship,
  buildWbsNode,
} from './support/factories';
import { createSite, describeRejection } from './support/site';

const server = useTestServer();

describe('the WBS', () => {
  test('refuses a move under the node’s own descendant', async () => {
    const { planner, project, rootNode } = await createSite(server);
    const parent = await planner.apply(buildWbsNode(project.id, rootNode.id));
    const child = await planner.apply(buildWbsNode(project.id, parent.id));

    const result = await planner.pushOne(buildUpdate('wbsNode', parent, { parentId: child.id }));

    expect(result).toMatchObject(describeRejection('wbs_cycle'));
  });

  test('refuses a second root', async () => {
    const { planner, project } = await createSite(server);

    const result = await planner.pushOne(buildWbsNode(project.id, null));

    expect(result).toMatchObject(describeRejection('wbs_parent_missing'));
  });

  test('refuses a parent in another project', async () => {
    const { planner, project } = await createSite(server);
    const [, otherRoot] = await planner.applyAll(buildProject());

    const result = await planner.pushOne(buildWbsNode(project.id, otherRoot.id));

    expect(result).toMatchObject(describeRejection('wbs_parent_missing'));
  });

  test('refuses to move the root', async () => {
    const { planner, project, rootNode } = await createSite(server);
    const node = await planner.apply(buildWbsNode(project.id, rootNode.id));

    const result = await planner.pushOne(buildUpdate('wbsNode', rootNode, { parentId: node.id }));

    expect(result).toMatchObject(describeRejection('wbs_root_fixed'));
  });

  test('refuses to delete the root', async () => {
    const { planner, rootNode } = await createSite(server);

    const result = await planner.pushOne(buildDeletion('wbsNode', rootNode));

    expect(result).toMatchObject(describeRejection('wbs_root_fixed'));
  });

  test('deletes a node only after its activities and children are gone', async () => {
    const { planner, project, rootNode } = await createSite(server);
    const node = await planner.apply(buildWbsNode(project.id, rootNode.id));
    const [child, activity] = await planner.applyAll([
      buildWbsNode(project.id, node.id),
      buildActivity(project, { wbsId: node.id }),
    ]);

    const results = await planner.push([
      buildDeletion('wbsNode', node),
      buildUpdate('activity', activity, { wbsId: rootNode.id }),
      buildDeletion('wbsNode', node),
      buildDeletion('wbsNode', child),
      buildDeletion('wbsNode', node),
    ]);

    expect(results.map(({ errorCode }) => errorCode ?? 'ok')).toEqual([
      'wbs_not_empty',
      'ok',
      'wbs_not_empty',
      'ok',
      'ok',
    ]);
  });

  test('deletes a node’s assignment rules with it', async () => {
    const { planner, member, project, rootNode } = await createSite(server);
    const node = await planner.apply(buildWbsNode(project.id, rootNode.id));
    const rule = await planner.apply(
      buildAssignmentRule({ ...project, wbsRootId: node.id }, member.user.resourceId),
    );

    await planner.apply(buildDeletion('wbsNode', node));

    expect(await planner.pullRecord('assignmentRule', rule.id)).toMatchObject({ isDeleted: true });
  });
});

describe('a relationship', () => {
  test('that closes a cycle of stored and queued links is rejected', async () => {
    const { planner, project } = await createSite(server);
    const activities = await planner.applyAll(
      Array.from({ length: 5 }, () => buildActivity(project)),
    );
    const buildLink = (from, to) => buildRelationship(activities[from].id, activities[to].id);
    await planner.applyAll([buildLink(0, 1), buildLink(2, 3), buildLink(3, 4)]);

    const results = await planner.push([buildLink(1, 2), buildLink(4, 0)]);

    expect(results).toMatchObject([{ status: 'ok' }, describeRejection('relationship_cycle')]);
  });

  test('from an activity to itself is rejected', async () => {
    const { planner, activity } = await createSite(server);

    const result = await planner.pushOne(buildRelationship(activity.id, activity.id));

    expect(result).toMatchObject(describeRejection('relationship_cycle'));
  });

  test('can be reversed by deleting it first', async () => {
    const { planner, project, activity } = await createSite(server);
    const other = await planner.apply(buildActivity(project));
    const link = await planner.apply(buildRelationship(activity.id, other.id));

    const results = await planner.push([
      buildDeletion('relationship', link),
      buildRelationship(other.id, activity.id),
    ]);

    expect(results[1].status).toBe('ok');
  });

  test('repeats a pair only with another type', async () => {
    const { planner, project, activity } = await createSite(server);
    const other = await planner.apply(buildActivity(project));

    const results = await planner.push(
      ['SS', 'FF', 'SS'].map((type) => buildRelationship(activity.id, other.id, type)),
    );

    expect(results.map(({ errorCode }) => errorCode ?? 'ok')).toEqual([
      'ok',
      'ok',
      'duplicate_relationship',
    ]);
  });
});
