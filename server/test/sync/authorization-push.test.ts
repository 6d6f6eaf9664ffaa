import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';

import { ENTITIES, SERVER_OWNED_FIELDS } from '../../../domain/entities';
import { useTestServer } from '../support/test-server';
import { buildCreation, buildDeletion, buildProgress, buildUpdate } from './support/changes';
import {
  buildActivity,
  buildActivityCode,
  buildAssignment,
  buildAssignmentRule,
  buildCodeType,
  buildDocument,
  buildNote,
  buildProject,
  buildRelationship,
  buildResource,
  buildStar,
  buildStep,
  buildSubmit,
  buildTimeEntry,
  buildUdfDef,
  buildUdfValue,
  buildWbsNode,
  MONDAY,
} from './support/factories';
import { describeRejection } from './support/site';
import {
  ACTORS,
  ASSIGNEES_AND_PLANNER,
  createSharedActivity,
  OWNER,
  OWNER_AND_PLANNER,
  PLANNER,
} from './support/shared-activity';

const server = useTestServer();

const DENIAL_CODES = ['planner_only', 'lead_only', 'not_assigned', 'not_owner'];

/** Builds a patch to the record that `createSharedActivity` returns under `name`. */
const update =
  (entity, patch, name = entity) =>
  (site) =>
    buildUpdate(entity, site[name], patch);
const buildRemoval = (entity, name = entity) => update(entity, { isDeleted: true }, name);
const buildReplacement = (entity, buildChange) => (site) =>
  buildUpdate(entity, site[entity], buildChange(site).patch);
const buildReview = (patch) => async (site) => {
  const { owner } = site.devices;
  site.submitted ??= await owner.apply(buildSubmit(owner.user, [site.timeEntry]));
  return buildUpdate('timesheet', site.submitted, patch);
};

// prettier-ignore
const OPERATIONS = [
  ['change the organization', PLANNER, update('organization', { timesheetDueOffsetDays: 2 })],
  ['rename a user', PLANNER, update('user', { name: 'Maria' })],
  ['promote a user', PLANNER, update('user', { role: 'planner' })],
  ['deactivate a user', PLANNER, update('user', { isLicenseActive: false })],
  ['create a resource', PLANNER, buildResource],
  ['rename a resource', PLANNER, update('resource', { name: 'Hoist' })],
  ['delete a resource', PLANNER, buildRemoval('resource')],
  ['create a project', PLANNER, () => buildProject()[0]],
  ['archive a project', PLANNER, update('project', { isArchived: true })],
  ['create a WBS node', PLANNER, (site) => buildWbsNode(site.project.id, site.rootNode.id)],
  ['rename a WBS node', PLANNER, update('wbsNode', { name: 'Site' })],
  ['delete a WBS node', PLANNER, buildRemoval('wbsNode', 'emptyNode')],
  ['create an activity', PLANNER, (site) => buildActivity(site.project)],
  ['report progress', ASSIGNEES_AND_PLANNER, update('activity', buildProgress(20))],
  ['report a related activity’s progress', PLANNER, update('activity', buildProgress(20), 'related')],
  ['rename an activity along with its progress', PLANNER, update('activity', { ...buildProgress(20), name: 'Dig' })],
  ['move an activity', PLANNER, (site) => buildUpdate('activity', site.activity, { wbsId: site.emptyNode.id })],
  ['delete an activity', PLANNER, buildRemoval('activity')],
  ['assign a resource', PLANNER, (site) => buildAssignment(site.activity.id, site.resource.id)],
  ['assign the owner elsewhere', PLANNER, (site) => buildAssignment(site.unrelated.id, site.user.resourceId)],
  ['update the owner’s assignment', ['owner', 'lead', 'planner'], update('assignment', { remainingUnits: 8, actualStart: MONDAY })],
  ['delete an assignment', PLANNER, buildRemoval('assignment')],
  ['create an assignment rule', PLANNER, (site) => buildAssignmentRule(site.project, site.resource.id)],
  ['change an assignment rule', PLANNER, (site) => buildUpdate('assignmentRule', site.assignmentRule, { wbsId: site.emptyNode.id })],
  ['delete an assignment rule', PLANNER, buildRemoval('assignmentRule')],
  ['create a step', PLANNER, (site) => buildStep(site.activity.id)],
  ['complete a step', ASSIGNEES_AND_PLANNER, update('step', { percent: 100, completed: true })],
  ['complete a related activity’s step', PLANNER, update('step', { percent: 100, completed: true }, 'relatedStep')],
  ['change a step’s weight', PLANNER, update('step', { weight: 2 })],
  ['delete a step', PLANNER, buildRemoval('step')],
  ['create a code type', PLANNER, buildCodeType],
  ['rename a code type', PLANNER, update('codeType', { name: 'Zone' })],
  ['delete a code type', PLANNER, buildRemoval('codeType', 'unusedCodeType')],
  ['set a code', ASSIGNEES_AND_PLANNER, (site) => buildActivityCode(site.activity.id, site.unusedCodeType.id)],
  ['change a code', ASSIGNEES_AND_PLANNER, buildReplacement('activityCode', (site) => buildActivityCode(site.activity.id, site.codeType.id, 'South'))],
  ['clear a code', ASSIGNEES_AND_PLANNER, buildRemoval('activityCode')],
  ['create a UDF', PLANNER, () => buildUdfDef()],
  ['rename a UDF', PLANNER, update('udfDef', { name: 'Ticket' })],
  ['delete a UDF', PLANNER, buildRemoval('udfDef', 'unusedUdfDef')],
  ['set a UDF value', ASSIGNEES_AND_PLANNER, (site) => buildUdfValue(site.activity.id, site.unusedUdfDef.id)],
  ['change a UDF value', ASSIGNEES_AND_PLANNER, buildReplacement('udfValue', (site) => buildUdfValue(site.activity.id, site.udfDef.id, 'P-18'))],
  ['clear a UDF value', ASSIGNEES_AND_PLANNER, buildRemoval('udfValue')],
  ['add a note', ASSIGNEES_AND_PLANNER, (site) => buildNote(site.activity.id)],
  ['edit a note', ASSIGNEES_AND_PLANNER, update('notebookTopic', { body: 'Dry' })],
  ['delete a note', PLANNER, buildRemoval('notebookTopic')],
  ['link a document', PLANNER, (site) => buildDocument(site.activity.id)],
  ['rename a document', PLANNER, update('document', { title: 'Section' })],
  ['delete a document', PLANNER, buildRemoval('document')],
  ['create a relationship', PLANNER, (site) => buildRelationship(site.activity.id, site.unrelated.id)],
  ['change a lag', PLANNER, update('relationship', { lagHours: 8 })],
  ['delete a relationship', PLANNER, buildRemoval('relationship')],
  ['delete the owner’s attachment', OWNER_AND_PLANNER, buildRemoval('attachment')],
  ['star for the owner', OWNER, (site) => buildStar(site.user.id, site.related.id)],
  ['remove the owner’s star', OWNER, buildRemoval('star')],
  ['add hours to the owner’s sheet', OWNER, (site) => buildTimeEntry(site.user, site.activity.id, 4, '2027-03-09')],
  ['change the owner’s hours', OWNER, buildReplacement('timeEntry', (site) => buildTimeEntry(site.user, site.activity.id, 4))],
  ['delete the owner’s hours', OWNER, buildRemoval('timeEntry')],
  ['submit the owner’s sheet', OWNER, (site) => buildSubmit(site.user, [site.timeEntry])],
  ['approve the owner’s sheet', PLANNER, buildReview({ state: 'approved' })],
  ['reject the owner’s sheet', PLANNER, buildReview({ state: 'rejected', reviewerComment: 'Check Monday' })],
];

test.for(OPERATIONS)('who may %s: %j', async ([, allowedActors, buildChange]) => {
  const verdicts = {};
  let site;

  for (const actor of ACTORS) {
    site ??= await createSharedActivity(server);
    const { status, errorCode } = await site.devices[actor].pushOne(await buildChange(site));
    verdicts[actor] = DENIAL_CODES.includes(errorCode) ? 'denied' : (errorCode ?? status);
    // An accepted change has altered the records that the next actor needs.
    site = status === 'ok' ? undefined : site;
  }

  expect(verdicts).toEqual(
    Object.fromEntries(
      ACTORS.map((actor) => [actor, allowedActors.includes(actor) ? 'ok' : 'denied']),
    ),
  );
});

describe('nobody may', () => {
  let site;
  beforeAll(async () => {
    site = await createSharedActivity(server);
  });

  async function listStatuses(change) {
    const results = await Promise.all(ACTORS.map((actor) => site.devices[actor].pushOne(change)));
    return [...new Set(results.map(({ status }) => status))];
  }

  const PARENT_FIELDS = [
    ['project', 'wbsRootId', 'emptyNode'],
    ['wbsNode', 'projectId', 'related'],
    ['activity', 'projectId', 'related'],
    ['assignment', 'resourceId', 'resource'],
    ['assignmentRule', 'projectId', 'related'],
    ['activityCode', 'codeTypeId', 'unusedCodeType'],
    ['udfValue', 'udfId', 'unusedUdfDef'],
    ['relationship', 'predecessorId', 'unrelated'],
    ['relationship', 'successorId', 'unrelated'],
    ['star', 'userId', 'related'],
    ['timeEntry', 'timesheetId', 'related'],
    ...[
      'assignment',
      'step',
      'activityCode',
      'udfValue',
      'notebookTopic',
      'document',
      'attachment',
      'star',
      'timeEntry',
    ].map((entity) => [entity, 'activityId', 'unrelated']),
  ];

  test.for(PARENT_FIELDS)('move a %s to another %s', async ([entity, field, parentName]) => {
    const { id, version, versionId, ...fields } = site[entity];
    SERVER_OWNED_FIELDS[entity]?.forEach((ownedField) =>
      Reflect.deleteProperty(fields, ownedField),
    );

    const change = buildUpdate(entity, site[entity], { ...fields, [field]: site[parentName].id });

    expect(await listStatuses(change)).toEqual(['rejected']);
  });

  test('take over an unreadable step by naming an assigned activity', async () => {
    const patch = { activityId: site.activity.id, percent: 100, completed: true };

    const result = await site.devices.owner.pushOne(buildUpdate('step', site.relatedStep, patch));

    expect(result).toMatchObject({ ...describeRejection('not_assigned'), record: null });
  });

  const OWNED_FIELDS = ENTITIES.flatMap((entity) =>
    ['id', 'version', 'versionId', ...(SERVER_OWNED_FIELDS[entity] ?? [])].map((field) => [
      entity,
      field,
    ]),
  );

  test.for(OWNED_FIELDS)('set a %s’s %s', async ([entity, field]) => {
    const change = buildUpdate(entity, site[entity], { [field]: site[entity][field] });

    const result = await site.devices.planner.pushOne(change);

    expect(result.errorMessage).toContain(`"${field}" cannot be set`);
  });

  test.for(['organization', 'user', 'project', 'timesheet'])('delete a %s', async (entity) => {
    expect(await listStatuses(buildDeletion(entity, site[entity]))).toEqual(['rejected']);
  });

  test.for([
    ['organization', { weekStartDay: 0, timesheetDueOffsetDays: 1 }],
    ['user', { name: 'Eve', role: 'planner', resourceId: randomUUID(), isLicenseActive: true }],
    ['attachment', {}],
    ['timesheet', { state: 'approved', periodStart: '2027-04-05' }],
  ])('create a %s through a push', async ([entity, fields]) => {
    expect(await listStatuses(buildCreation(entity, fields))).toEqual(['rejected']);
  });
});
