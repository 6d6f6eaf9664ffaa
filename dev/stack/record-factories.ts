import { format } from 'date-fns/format';
import { randomUUID } from 'node:crypto';

import type { ApiClient, ChangeInput } from './api-client';
import { addDays, type CalendarDate } from '@/domain/dates';
import type { Entity, RecordFields } from '@/domain/entities';
import { getAssignmentKey } from '@/domain/natural-keys';
import { createInitialProgress } from '@/domain/progress';
import type { Activity, Assignment, Project, Step, User } from '@/domain/records';
import { getNaturalId } from '@/store/natural-ids';

type Overrides<E extends Entity> = Partial<RecordFields<E>>;
type ProjectReference = Pick<Project, 'id' | 'wbsRootId'>;

let lastSerialNumber = 0;

function createSerialNumber(): number {
  lastSerialNumber += 1;
  return lastSerialNumber;
}

export function getLocalToday(): CalendarDate {
  return format(new Date(), 'yyyy-MM-dd');
}

/** Builds the change that creates a record of any entity. */
export function buildCreation<E extends Entity>(
  entity: E,
  fields: Overrides<E>,
  entityId: string = randomUUID(),
): ChangeInput<E> {
  return { entity, entityId, patch: { ...fields, isDeleted: false } };
}

export function buildActivity(
  project: ProjectReference,
  overrides: Overrides<'activity'> = {},
): ChangeInput<'activity'> {
  const originalDurationHours = overrides.originalDurationHours ?? 40;
  const plannedStart = overrides.plannedStart ?? getLocalToday();
  return buildCreation('activity', {
    projectId: project.id,
    wbsId: project.wbsRootId,
    code: `T${1000 + createSerialNumber()}`,
    name: 'Pour base slab',
    type: 'task',
    percentCompleteType: 'physical',
    plannedStart,
    plannedFinish: addDays(plannedStart, 4),
    plannedStartTime: null,
    plannedFinishTime: null,
    originalDurationHours,
    totalFloatHours: null,
    primaryResourceId: null,
    locationText: null,
    lat: null,
    lon: null,
    ...createInitialProgress(originalDurationHours),
    ...overrides,
  });
}

export function buildAssignment(
  activityId: string,
  resourceId: string,
  overrides: Overrides<'assignment'> = {},
): ChangeInput<'assignment'> {
  const defaults = { remainingUnits: 40, actualStart: null, actualFinish: null };
  return buildCreation(
    'assignment',
    { activityId, resourceId, ...defaults, ...overrides },
    getNaturalId(getAssignmentKey(activityId, resourceId)),
  );
}

export function buildStep(
  activityId: string,
  overrides: Overrides<'step'> = {},
): ChangeInput<'step'> {
  return buildCreation('step', {
    activityId,
    seq: createSerialNumber(),
    name: 'Set forms',
    description: '',
    weight: 1,
    percent: 0,
    completed: false,
    ...overrides,
  });
}

/** Creates a project with its root WBS node. */
export async function createProject(
  planner: ApiClient,
  overrides: Overrides<'project'> = {},
): Promise<Project> {
  const { code = `P${createSerialNumber()}`, name = 'Riverside Pump Station' } = overrides;
  const wbsRootId = randomUUID();
  const project = buildCreation('project', {
    code,
    name,
    wbsRootId,
    dataDate: null,
    workdayStartTime: '08:00',
    workdayEndTime: '16:00',
    hoursPerDay: 8,
    isArchived: false,
    ...overrides,
  });
  const rootFields = { projectId: project.entityId, parentId: null, code, name, seq: 0 };
  await planner.applyChanges([project, buildCreation('wbsNode', rootFields, wbsRootId)]);
  return planner.getRecord('project', project.entityId);
}

/** Creates an activity and assigns each of `assignees` to it. */
export async function createActivity(
  planner: ApiClient,
  project: ProjectReference,
  overrides: Overrides<'activity'> = {},
  assignees: Pick<User, 'resourceId'>[] = [],
): Promise<Activity> {
  const activity = buildActivity(project, overrides);
  const assignments = assignees.map((user) => buildAssignment(activity.entityId, user.resourceId));
  await planner.applyChanges([activity, ...assignments]);
  return planner.getRecord('activity', activity.entityId);
}

export function createAssignment(
  planner: ApiClient,
  activity: Pick<Activity, 'id'>,
  assignee: Pick<User, 'resourceId'>,
  overrides: Overrides<'assignment'> = {},
): Promise<Assignment> {
  return planner.createRecord(buildAssignment(activity.id, assignee.resourceId, overrides));
}

export function createStep(
  planner: ApiClient,
  activity: Pick<Activity, 'id'>,
  overrides: Overrides<'step'> = {},
): Promise<Step> {
  return planner.createRecord(buildStep(activity.id, overrides));
}
