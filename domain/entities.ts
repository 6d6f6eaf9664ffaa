import type * as Records from './records';

export interface RecordByEntity {
  organization: Records.Organization;
  user: Records.User;
  resource: Records.Resource;
  project: Records.Project;
  wbsNode: Records.WbsNode;
  activity: Records.Activity;
  assignment: Records.Assignment;
  assignmentRule: Records.AssignmentRule;
  step: Records.Step;
  codeType: Records.CodeType;
  activityCode: Records.ActivityCode;
  udfDef: Records.UdfDef;
  udfValue: Records.UdfValue;
  notebookTopic: Records.NotebookTopic;
  document: Records.Document;
  relationship: Records.Relationship;
  attachment: Records.Attachment;
  star: Records.Star;
  timesheet: Records.Timesheet;
  timeEntry: Records.TimeEntry;
}

export type Entity = keyof RecordByEntity;

/** A record without its id, version and deletion flag. */
export type RecordFields<E extends Entity> = Omit<RecordByEntity[E], keyof Records.SyncedRecord>;

export const ENTITIES: readonly Entity[] = [
  'organization',
  'user',
  'resource',
  'project',
  'wbsNode',
  'activity',
  'assignment',
  'assignmentRule',
  'step',
  'codeType',
  'activityCode',
  'udfDef',
  'udfValue',
  'notebookTopic',
  'document',
  'relationship',
  'attachment',
  'star',
  'timesheet',
  'timeEntry',
];

/**
 * Fields that only the server sets. A device shows its own value until the next pull and omits
 * the field from the patch; the server rejects a patch that contains one.
 */
export const SERVER_OWNED_FIELDS: { [E in Entity]?: readonly (keyof RecordFields<E>)[] } = {
  user: ['email'],
  project: ['createdBy'],
  activity: ['updatedAt'],
  assignment: ['actualUnits'],
  document: ['sizeBytes'],
  timesheet: [
    'resourceId',
    'periodEnd',
    'dueDate',
    'submittedAt',
    'reviewedBy',
    'reviewedByName',
    'reviewedAt',
  ],
  timeEntry: ['resourceId', 'activityCode', 'activityName'],
};
