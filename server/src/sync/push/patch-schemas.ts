import { z } from '@hono/zod-openapi';
import type { Entity, RecordByEntity } from '../../../../domain/entities';
import type { ConfirmedEntry } from '../../../../domain/timesheets';
import { idSchema } from '../field-schemas';
import { recordSchemas as records } from '../record-schemas';

/** `confirmedEntries` occurs only in a timesheet's submit patch. */
export type Patch<E extends Entity> = Partial<RecordByEntity[E]> & {
  confirmedEntries?: ConfirmedEntry[];
};

const VERSION_FIELDS = { id: true, version: true, versionId: true } as const;

/** Each schema refuses unknown fields, which include those of `SERVER_OWNED_FIELDS`. */
export const patchSchemas: { [E in Entity]: z.ZodType<Patch<E>> } = {
  organization: records.organization.omit(VERSION_FIELDS).partial().strict(),
  user: records.user
    .omit({ ...VERSION_FIELDS, email: true })
    .partial()
    .strict(),
  resource: records.resource.omit(VERSION_FIELDS).partial().strict(),
  project: records.project
    .omit({ ...VERSION_FIELDS, createdBy: true })
    .partial()
    .strict(),
  wbsNode: records.wbsNode.omit(VERSION_FIELDS).partial().strict(),
  activity: records.activity
    .omit({ ...VERSION_FIELDS, updatedAt: true })
    .partial()
    .strict(),
  assignment: records.assignment
    .omit({ ...VERSION_FIELDS, actualUnits: true })
    .partial()
    .strict(),
  assignmentRule: records.assignmentRule.omit(VERSION_FIELDS).partial().strict(),
  step: records.step.omit(VERSION_FIELDS).partial().strict(),
  codeType: records.codeType.omit(VERSION_FIELDS).partial().strict(),
  activityCode: records.activityCode.omit(VERSION_FIELDS).partial().strict(),
  udfDef: records.udfDef.omit(VERSION_FIELDS).partial().strict(),
  udfValue: records.udfValue.omit(VERSION_FIELDS).partial().strict(),
  notebookTopic: records.notebookTopic.omit(VERSION_FIELDS).partial().strict(),
  document: records.document
    .omit({ ...VERSION_FIELDS, sizeBytes: true })
    .partial()
    .strict(),
  relationship: records.relationship.omit(VERSION_FIELDS).partial().strict(),
  attachment: records.attachment.pick({ isDeleted: true }).partial().strict(),
  star: records.star.omit(VERSION_FIELDS).partial().strict(),
  timesheet: records.timesheet
    .pick({ state: true, periodStart: true, reviewerComment: true, isDeleted: true })
    .extend({ confirmedEntries: z.array(z.object({ id: idSchema, hours: z.number() })) })
    .partial()
    .strict(),
  timeEntry: records.timeEntry
    .omit({ ...VERSION_FIELDS, resourceId: true, activityCode: true, activityName: true })
    .partial()
    .strict(),
};
