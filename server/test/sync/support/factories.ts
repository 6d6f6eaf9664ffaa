import { randomUUID } from 'node:crypto';

import {
  getActivityCodeKey,
  getAssignmentKey,
  getStarKey,
  getTimeEntryKey,
  getTimesheetKey,
  getUdfValueKey,
} from '../../../../domain/natural-keys';
import { createInitialProgress } from '../../../../domain/progress';
import type { Project, SyncedRecord, TimeEntry, User } from '../../../../domain/records';
import { DEFAULT_PERIOD_SETTINGS, getPeriod } from '../../../../domain/timesheets';
import { getNaturalId } from '../../../src/sync/natural-id';
import { buildCreation, buildUpdate, getMissingBase } from './changes';

export const MONDAY = '2027-03-08';

/** A project's change and its root node's. */
export function buildProject() {
  const wbsRootId = randomUUID();
  const project = buildCreation('project', {
    code: 'RPS',
    name: 'Riverside Pump Station',
    wbsRootId,
    dataDate: null,
    workdayStartTime: '08:00',
    workdayEndTime: '16:00',
    hoursPerDay: 8,
    isArchived: false,
  });
  return [project, { ...buildWbsNode(project.entityId, null), entityId: wbsRootId }];
}

export function buildWbsNode(projectId: string, parentId: string | null) {
  return buildCreation('wbsNode', { projectId, parentId, code: '1', name: 'Wet well', seq: 0 });
}

export function buildActivityFields(project: Pick<Project, 'id' | 'wbsRootId'>) {
  return {
    projectId: project.id,
    wbsId: project.wbsRootId,
    code: randomUUID(),
    name: 'Pour base slab',
    type: 'task' as const,
    percentCompleteType: 'physical' as const,
    plannedStart: MONDAY,
    plannedFinish: '2027-03-12',
    plannedStartTime: null,
    plannedFinishTime: null,
    originalDurationHours: 40,
    totalFloatHours: null,
    primaryResourceId: null,
    locationText: null,
    lat: null,
    lon: null,
    ...createInitialProgress(40),
  };
}

export function buildActivity(project: Pick<Project, 'id' | 'wbsRootId'>, overrides = {}) {
  return buildCreation('activity', { ...buildActivityFields(project), ...overrides });
}

export function buildAssignment(activityId: string, resourceId: string) {
  return buildCreation(
    'assignment',
    { activityId, resourceId, remainingUnits: 40, actualStart: null, actualFinish: null },
    getNaturalId(getAssignmentKey(activityId, resourceId)),
  );
}

export function buildAssignmentRule(project: Project, resourceId: string) {
  return buildCreation('assignmentRule', {
    projectId: project.id,
    resourceId,
    wbsId: project.wbsRootId,
    sourceResourceId: null,
  });
}

export function buildResource() {
  return buildCreation('resource', { name: 'Crane', code: 'CR', type: 'equipment' });
}

export function buildStep(activityId: string) {
  return buildCreation('step', {
    activityId,
    seq: 1,
    name: 'Set forms',
    description: '',
    weight: 1,
    percent: 0,
    completed: false,
  });
}

export function buildRelationship(predecessorId: string, successorId: string, type = 'FS') {
  return buildCreation('relationship', { predecessorId, successorId, type, lagHours: 0 });
}

export function buildNote(activityId: string, body = 'Rain until noon') {
  return buildCreation('notebookTopic', { activityId, topic: 'Site notes', body });
}

export function buildDocument(activityId: string, url = 'https://example.com/plan.pdf') {
  return buildCreation('document', { activityId, title: 'Plan', url, mime: 'application/pdf' });
}

export function buildCodeType() {
  return buildCreation('codeType', { name: 'Area', values: ['North', 'South'] });
}

export function buildActivityCode(activityId: string, codeTypeId: string, value = 'North') {
  const id = getNaturalId(getActivityCodeKey(activityId, codeTypeId));
  return buildCreation('activityCode', { activityId, codeTypeId, value }, id);
}

export function buildUdfDef(type = 'text') {
  return buildCreation('udfDef', { name: 'Permit', type });
}

export function buildUdfValue(activityId: string, udfId: string, value = 'P-17') {
  const id = getNaturalId(getUdfValueKey(activityId, udfId));
  return buildCreation('udfValue', { activityId, udfId, value }, id);
}

export function buildStar(userId: string, activityId: string) {
  return buildCreation(
    'star',
    { userId, activityId },
    getNaturalId(getStarKey(userId, activityId)),
  );
}

export function buildAttachmentFields(activityId: string, user: User) {
  return {
    activityId,
    kind: 'image' as const,
    remoteUrl: '/attachments/photo',
    mime: 'image/jpeg',
    sizeBytes: 4,
    durationSeconds: null,
    createdBy: user.id,
    createdByName: user.name,
    createdAt: '2027-03-08T09:00:00.000Z',
  };
}

export function getTimesheetId(user: User, day = MONDAY) {
  const { periodStart } = getPeriod(day, DEFAULT_PERIOD_SETTINGS);
  return getNaturalId(getTimesheetKey(user.resourceId, periodStart));
}

export function buildTimeEntry(user: User, activityId: string, hours: number, day = MONDAY) {
  const timesheetId = getTimesheetId(user, day);
  const id = getNaturalId(getTimeEntryKey(timesheetId, activityId, day));
  return buildCreation('timeEntry', { timesheetId, activityId, day, hours }, id);
}

/** Submits the week of `MONDAY`. */
export function buildSubmit(
  user: User,
  entries: Pick<TimeEntry, 'id' | 'hours'>[],
  base?: SyncedRecord,
) {
  return buildUpdate('timesheet', base ?? getMissingBase(getTimesheetId(user)), {
    state: 'submitted',
    periodStart: MONDAY,
    confirmedEntries: entries.map(({ id, hours }) => ({ id, hours })),
  });
}
