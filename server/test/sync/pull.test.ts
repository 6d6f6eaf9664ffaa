import { describe, expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import { buildDeletion, buildProgressUpdate, buildUpdate } from './support/changes';
import {
  buildActivity,
  buildAssignment,
  buildRelationship,
  buildResource,
  buildStar,
  buildStep,
  buildWbsNode,
} from './support/factories';
import { createSite, createUserDevice, writeAsSystem } from './support/site';

const server = useTestServer();

describe('a pull', () => {
  test('with nothing new returns no records and the same cursor', async () => {
    const { member } = await createSite(server);
    const { cursor } = await member.pullPage();

    expect(await member.pullPage()).toEqual({
      records: {},
      cursor,
      hasMore: false,
      isReset: false,
    });
  });

  test('returns only the records changed since the cursor', async () => {
    const { planner, member, activity } = await createSite(server);
    await member.pull();
    const record = await planner.apply(buildProgressUpdate(activity, 70));

    const page = await member.pullPage();

    expect([page.records, page.isReset]).toEqual([{ activity: [record] }, false]);
  });

  test('returns a value written without a version', async () => {
    const { member, activity } = await createSite(server);
    await member.pull();
    await writeAsSystem(server, (writer) =>
      writer.updateWithoutVersion('activity', activity, { lat: 51.5, lon: -0.1 }),
    );

    expect((await member.pullPage()).records.activity).toMatchObject([{ lat: 51.5, version: 1 }]);
  });

  test('gives a fresh device deleted records with their versions', async () => {
    const { member, activity } = await createSite(server);
    const star = await member.apply(buildStar(member.user.id, activity.id));
    await member.apply(buildDeletion('star', star));

    expect(await member.pullRecord('star', star.id)).toMatchObject({ isDeleted: true, version: 2 });
  });

  test('with an unknown cursor restarts the feed', async () => {
    const { member, activity } = await createSite(server);

    const page = await member.getJson('/changes?since=unknown');

    expect(page).toMatchObject({ isReset: true, records: { activity: [activity] } });
  });

  test('gives a member the WBS ancestors of their activity, and no other node', async () => {
    const { planner, member, project, rootNode, activity } = await createSite(server);
    const parent = await planner.apply(buildWbsNode(project.id, rootNode.id));
    const [node] = await planner.applyAll([
      buildWbsNode(project.id, parent.id),
      buildWbsNode(project.id, parent.id),
    ]);
    await planner.apply(buildUpdate('activity', activity, { wbsId: node.id }));

    const { wbsNode } = (await member.pullPage()).records;

    expect(new Set(wbsNode)).toEqual(new Set([rootNode, parent, node]));
  });
});

describe('a member’s feed', () => {
  test('brings an old activity with its steps and related activities on assignment', async () => {
    const { planner, project, activity } = await createSite(server);
    const newcomer = await createUserDevice(server);
    const [step, successor] = await planner.applyAll([
      buildStep(activity.id),
      buildActivity(project),
    ]);
    await planner.apply(buildRelationship(activity.id, successor.id));
    await newcomer.pull();
    await planner.apply(buildAssignment(activity.id, newcomer.user.resourceId));

    const { records, isReset } = await newcomer.pullPage();

    expect([isReset, records.step, new Set(records.activity)]).toEqual([
      true,
      [step],
      new Set([activity, successor]),
    ]);
  });

  const visibilityChanges = {
    'an unassignment': ({ assignment }) => [buildDeletion('assignment', assignment)],
    'the activity’s deletion': ({ activity }) => [buildDeletion('activity', activity)],
    'a related activity’s deletion': ({ related }) => [buildDeletion('activity', related)],
    'a new relationship': ({ activity, unrelated }) => [
      buildRelationship(unrelated.id, activity.id),
    ],
    'a deleted relationship': ({ relationship }) => [buildDeletion('relationship', relationship)],
    'a promotion to planner': ({ member }) => [
      buildUpdate('user', member.user, { role: 'planner' }),
    ],
    'a link to another resource': ({ member, resource }) => [
      buildUpdate('user', member.user, { resourceId: resource.id }),
    ],
    'a related activity’s move': ({ related, emptyNode }) => [
      buildUpdate('activity', related, { wbsId: emptyNode.id }),
    ],
    'an ancestor node’s move': ({ parentNode, emptyNode }) => [
      buildUpdate('wbsNode', parentNode, { parentId: emptyNode.id }),
    ],
  };

  async function createLinkedSite() {
    const site = await createSite(server);
    const { planner, project, rootNode, activity } = site;
    const [parentNode, emptyNode, unrelated, resource] = await planner.applyAll([
      buildWbsNode(project.id, rootNode.id),
      buildWbsNode(project.id, rootNode.id),
      buildActivity(project),
      buildResource(),
    ]);
    const node = await planner.apply(buildWbsNode(project.id, parentNode.id));
    const related = await planner.apply(buildActivity(project, { wbsId: node.id }));
    const relationship = await planner.apply(buildRelationship(activity.id, related.id));
    return { ...site, parentNode, emptyNode, unrelated, resource, related, relationship };
  }

  test.for(Object.entries(visibilityChanges))(
    'matches a fresh device’s after %s',
    async ([, buildChanges]) => {
      const site = await createLinkedSite();
      await site.member.pull();

      await site.planner.applyAll(buildChanges(site));

      expect(await site.member.pull()).toEqual(await site.member.createOtherDevice().pull());
    },
  );

  test('drops an activity that an import hides, and regains it with its steps', async () => {
    const { planner, member, activity } = await createSite(server);
    const step = await planner.apply(buildStep(activity.id));
    await member.pull();

    const hidden = await writeAsSystem(server, (writer) =>
      writer.update('activity', activity, { isDeleted: true }),
    );
    const stepWhileHidden = await member.pullRecord('step', step.id);
    await writeAsSystem(server, (writer) =>
      writer.update('activity', hidden, { isDeleted: false }),
    );

    expect([stepWhileHidden, await member.pullRecord('step', step.id)]).toEqual([undefined, step]);
  });

  test('does not restart when someone else is assigned', async () => {
    const { planner, member, activity } = await createSite(server);
    const colleague = await createUserDevice(server);
    await member.pull();
    const assignment = await planner.apply(buildAssignment(activity.id, colleague.user.resourceId));

    expect(await member.pullPage()).toMatchObject({
      isReset: false,
      records: { assignment: [assignment] },
    });
  });
});

describe('a planner’s feed', () => {
  test('does not restart when they are assigned', async () => {
    const { planner, activity } = await createSite(server);
    await planner.pull();
    await planner.apply(buildAssignment(activity.id, planner.user.resourceId));

    expect((await planner.pullPage()).isReset).toBe(false);
  });

  test('loses the schedule on demotion', async () => {
    const { planner, activity } = await createSite(server);
    const otherPlanner = await createUserDevice(server, 'planner');
    await otherPlanner.pull();

    await planner.apply(buildUpdate('user', otherPlanner.user, { role: 'member' }));

    expect(await otherPlanner.pullRecord('activity', activity.id)).toBeUndefined();
  });
});
