import { z } from '@hono/zod-openapi';
import type { Entity, RecordByEntity } from '../../../domain/entities';
import { MAX_DUE_OFFSET_DAYS } from '../../../domain/organization';
import * as Records from '../../../domain/records';
import {
  calendarDateSchema as date,
  idSchema as id,
  quantitySchema as quantity,
  signedQuantitySchema as signedQuantity,
  textSchema as text,
  timeOfDaySchema as timeOfDay,
  timestampSchema as timestamp,
} from './field-schemas';

const syncedShape = {
  id,
  version: z.int32().min(0),
  versionId: id.nullable(),
  isDeleted: z.boolean(),
};

function defineRecord<Shape extends z.ZodRawShape>(
  name: string,
  shape: Shape,
): z.ZodObject<typeof syncedShape & Shape> {
  return z.object({ ...syncedShape, ...shape }).openapi(name);
}

/** Types and formats only. The rules in domain/ check ranges that users can get wrong. */
export const recordSchemas = {
  organization: defineRecord('Organization', {
    weekStartDay: z.int().min(0).max(6),
    timesheetDueOffsetDays: z.int().min(0).max(MAX_DUE_OFFSET_DAYS),
  }),
  user: defineRecord('User', {
    name: text,
    email: text,
    role: z.enum(Records.ROLES),
    resourceId: id,
    isLicenseActive: z.boolean(),
  }),
  resource: defineRecord('Resource', {
    name: text,
    code: text,
    type: z.enum(Records.RESOURCE_TYPES),
  }),
  project: defineRecord('Project', {
    code: text,
    name: text,
    wbsRootId: id,
    createdBy: id.nullable(),
    dataDate: date.nullable(),
    workdayStartTime: timeOfDay,
    workdayEndTime: timeOfDay,
    hoursPerDay: z.number().positive().max(24),
    isArchived: z.boolean(),
  }),
  wbsNode: defineRecord('WbsNode', {
    projectId: id,
    parentId: id.nullable(),
    code: text,
    name: text,
    seq: z.int32(),
  }),
  activity: defineRecord('Activity', {
    projectId: id,
    wbsId: id,
    code: text,
    name: text,
    type: z.enum(Records.ACTIVITY_TYPES),
    percentCompleteType: z.enum(Records.PERCENT_COMPLETE_TYPES),
    plannedStart: date,
    plannedFinish: date,
    plannedStartTime: timeOfDay.nullable(),
    plannedFinishTime: timeOfDay.nullable(),
    originalDurationHours: quantity,
    totalFloatHours: signedQuantity.nullable(),
    primaryResourceId: id.nullable(),
    locationText: text.nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    status: z.enum(Records.ACTIVITY_STATUSES),
    actualStart: date.nullable(),
    actualFinish: date.nullable(),
    percentComplete: z.int32(),
    remainingHours: quantity,
    completedAt: timestamp.nullable(),
    updatedAt: timestamp,
  }),
  assignment: defineRecord('Assignment', {
    activityId: id,
    resourceId: id,
    remainingUnits: quantity,
    actualUnits: signedQuantity,
    actualStart: date.nullable(),
    actualFinish: date.nullable(),
  }),
  assignmentRule: defineRecord('AssignmentRule', {
    projectId: id,
    resourceId: id,
    wbsId: id.nullable(),
    sourceResourceId: id.nullable(),
  }),
  step: defineRecord('Step', {
    activityId: id,
    seq: z.int32(),
    name: text,
    description: text,
    weight: quantity,
    percent: z.int32(),
    completed: z.boolean(),
  }),
  codeType: defineRecord('CodeType', { name: text, values: z.array(text) }),
  activityCode: defineRecord('ActivityCode', { activityId: id, codeTypeId: id, value: text }),
  udfDef: defineRecord('UdfDef', { name: text, type: z.enum(Records.UDF_TYPES) }),
  udfValue: defineRecord('UdfValue', { activityId: id, udfId: id, value: text }),
  notebookTopic: defineRecord('NotebookTopic', { activityId: id, topic: text, body: text }),
  document: defineRecord('Document', {
    activityId: id,
    title: text,
    url: text,
    mime: text,
    sizeBytes: z.int32().nullable(),
  }),
  relationship: defineRecord('Relationship', {
    predecessorId: id,
    successorId: id,
    type: z.enum(Records.RELATIONSHIP_TYPES),
    lagHours: signedQuantity,
  }),
  attachment: defineRecord('Attachment', {
    activityId: id,
    kind: z.enum(Records.ATTACHMENT_KINDS),
    remoteUrl: text,
    mime: text,
    sizeBytes: z.int32(),
    durationSeconds: quantity.nullable(),
    createdBy: id,
    createdByName: text,
    createdAt: timestamp,
  }),
  star: defineRecord('Star', { userId: id, activityId: id }),
  timesheet: defineRecord('Timesheet', {
    resourceId: id,
    periodStart: date,
    periodEnd: date,
    dueDate: date,
    state: z.enum(Records.TIMESHEET_STATES),
    submittedAt: timestamp.nullable(),
    reviewerComment: text.nullable(),
    reviewedBy: id.nullable(),
    reviewedByName: text.nullable(),
    reviewedAt: timestamp.nullable(),
  }),
  timeEntry: defineRecord('TimeEntry', {
    timesheetId: id,
    resourceId: id,
    activityId: id,
    activityCode: text,
    activityName: text,
    day: date,
    hours: z.number(),
  }),
} satisfies RecordSchemas;

export type RecordSchemas = { [E in Entity]: z.ZodType<RecordByEntity[E]> };
