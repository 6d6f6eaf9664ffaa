import { randomUUID } from 'node:crypto';

import { ORGANIZATION_ID } from '../../../../domain/natural-keys';
import { findRecord } from '../../../src/db/record-queries';
import type { TestServer } from '../../support/test-server';
import * as factories from './factories';
import { createSite, createUserDevice, writeAsSystem } from './site';

/**
 * `owner` and `colleague` are assigned members, `lead` is an assigned lead, and `outsider` is a
 * lead without the assignment. The personal records are the owner's.
 */
export const ACTORS = ['owner', 'colleague', 'lead', 'outsider', 'planner'] as const;
export const EVERYONE = [...ACTORS];
export const ASSIGNEES_AND_PLANNER = ['owner', 'colleague', 'lead', 'planner'];
export const OWNER_AND_PLANNER = ['owner', 'planner'];
export const OWNER = ['owner'];
export const PLANNER = ['planner'];

/** One record of each entity around an activity, and a device for each of `ACTORS`. */
export async function createSharedActivity(server: TestServer) {
  const { planner, member: owner, ...site } = await createSite(server);
  const { project, rootNode, activity } = site;
  const colleague = await createUserDevice(server);
  const lead = await createUserDevice(server, 'lead');
  const outsider = await createUserDevice(server, 'lead');

  const [related, unrelated, emptyNode, resource, codeType, udfDef, unusedCodeType, unusedUdfDef] =
    await planner.applyAll([
      factories.buildActivity(project),
      factories.buildActivity(project),
      factories.buildWbsNode(project.id, rootNode.id),
      factories.buildResource(),
      factories.buildCodeType(),
      factories.buildUdfDef(),
      factories.buildCodeType(),
      factories.buildUdfDef(),
    ]);
  const [step, relatedStep, relationship, document, assignmentRule] = await planner.applyAll([
    factories.buildStep(activity.id),
    factories.buildStep(related.id),
    factories.buildRelationship(activity.id, related.id),
    factories.buildDocument(activity.id),
    factories.buildAssignmentRule(project, owner.user.resourceId),
    factories.buildAssignment(activity.id, colleague.user.resourceId),
    factories.buildAssignment(activity.id, lead.user.resourceId),
  ]);
  const [notebookTopic, activityCode, udfValue, star, timeEntry] = await owner.applyAll([
    factories.buildNote(activity.id),
    factories.buildActivityCode(activity.id, codeType.id),
    factories.buildUdfValue(activity.id, udfDef.id),
    factories.buildStar(owner.user.id, activity.id),
    factories.buildTimeEntry(owner.user, activity.id, 8),
  ]);
  const attachment = await writeAsSystem(server, (writer) =>
    writer.create(
      'attachment',
      randomUUID(),
      factories.buildAttachmentFields(activity.id, owner.user),
    ),
  );

  return {
    devices: { owner, colleague, lead, outsider, planner },
    ...site,
    ...{ related, unrelated, emptyNode, resource, codeType, udfDef, unusedCodeType, unusedUdfDef },
    ...{ step, relatedStep, relationship, document, assignmentRule, attachment },
    ...{ notebookTopic, activityCode, udfValue, star, timeEntry },
    wbsNode: rootNode,
    user: owner.user,
    timesheet: await findRecord(server.database, 'timesheet', timeEntry.timesheetId),
    organization: await findRecord(server.database, 'organization', ORGANIZATION_ID),
  };
}
