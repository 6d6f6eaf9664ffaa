import type { CalendarDate, TimeOfDay, Timestamp } from './dates';

export const ROLES = ['member', 'lead', 'planner'] as const;
export const RESOURCE_TYPES = ['labor', 'equipment', 'material'] as const;
export const ACTIVITY_STATUSES = ['not_started', 'in_progress', 'completed'] as const;
export const ACTIVITY_TYPES = ['task', 'milestone', 'summary'] as const;
export const PERCENT_COMPLETE_TYPES = ['physical', 'duration', 'units'] as const;
export const UDF_TYPES = ['text', 'number', 'date', 'bool'] as const;
export const RELATIONSHIP_TYPES = ['FS', 'SS', 'FF', 'SF'] as const;
export const ATTACHMENT_KINDS = ['image', 'audio', 'video'] as const;
export const TIMESHEET_STATES = ['open', 'submitted', 'approved', 'rejected'] as const;

export type Role = (typeof ROLES)[number];
export type ResourceType = (typeof RESOURCE_TYPES)[number];
export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];
export type ActivityType = (typeof ACTIVITY_TYPES)[number];
export type PercentCompleteType = (typeof PERCENT_COMPLETE_TYPES)[number];
export type UdfType = (typeof UDF_TYPES)[number];
export type RelationshipType = (typeof RELATIONSHIP_TYPES)[number];
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];
export type TimesheetState = (typeof TIMESHEET_STATES)[number];

export interface SyncedRecord {
  id: string;
  version: number;
  /** The id of this version's history row; null at version 0. */
  versionId: string | null;
  isDeleted: boolean;
}

export interface Organization extends SyncedRecord {
  /** 0 is Sunday, 6 is Saturday. */
  weekStartDay: number;
  timesheetDueOffsetDays: number;
}

export interface User extends SyncedRecord {
  name: string;
  email: string;
  role: Role;
  resourceId: string;
  isLicenseActive: boolean;
}

export interface Resource extends SyncedRecord {
  name: string;
  code: string;
  type: ResourceType;
}

export interface Project extends SyncedRecord {
  code: string;
  name: string;
  wbsRootId: string;
  /** A user id; null when the command line imported the project. */
  createdBy: string | null;
  dataDate: CalendarDate | null;
  workdayStartTime: TimeOfDay;
  workdayEndTime: TimeOfDay;
  hoursPerDay: number;
  isArchived: boolean;
}

export interface WbsNode extends SyncedRecord {
  projectId: string;
  parentId: string | null;
  code: string;
  name: string;
  seq: number;
}

export interface Progress {
  status: ActivityStatus;
  actualStart: CalendarDate | null;
  actualFinish: CalendarDate | null;
  percentComplete: number;
  remainingHours: number;
  completedAt: Timestamp | null;
}

export interface Activity extends SyncedRecord, Progress {
  projectId: string;
  wbsId: string;
  code: string;
  name: string;
  type: ActivityType;
  percentCompleteType: PercentCompleteType;
  plannedStart: CalendarDate;
  plannedFinish: CalendarDate;
  plannedStartTime: TimeOfDay | null;
  plannedFinishTime: TimeOfDay | null;
  originalDurationHours: number;
  totalFloatHours: number | null;
  primaryResourceId: string | null;
  locationText: string | null;
  lat: number | null;
  lon: number | null;
  updatedAt: Timestamp;
}

export interface Assignment extends SyncedRecord {
  activityId: string;
  resourceId: string;
  remainingUnits: number;
  actualUnits: number;
  actualStart: CalendarDate | null;
  actualFinish: CalendarDate | null;
}

/** Assigns `resourceId` to the activities under `wbsId` or of `sourceResourceId`; one is null. */
export interface AssignmentRule extends SyncedRecord {
  projectId: string;
  resourceId: string;
  wbsId: string | null;
  sourceResourceId: string | null;
}

export interface Step extends SyncedRecord {
  activityId: string;
  seq: number;
  name: string;
  description: string;
  weight: number;
  percent: number;
  completed: boolean;
}

export interface CodeType extends SyncedRecord {
  name: string;
  values: string[];
}

export interface ActivityCode extends SyncedRecord {
  activityId: string;
  codeTypeId: string;
  value: string;
}

export interface UdfDef extends SyncedRecord {
  name: string;
  type: UdfType;
}

export interface UdfValue extends SyncedRecord {
  activityId: string;
  udfId: string;
  value: string;
}

export interface NotebookTopic extends SyncedRecord {
  activityId: string;
  topic: string;
  body: string;
}

export interface Document extends SyncedRecord {
  activityId: string;
  title: string;
  /** A web link, an imported path, or the server path of an uploaded file. */
  url: string;
  mime: string;
  /** Null unless the server stores the file. */
  sizeBytes: number | null;
}

export interface Relationship extends SyncedRecord {
  predecessorId: string;
  successorId: string;
  type: RelationshipType;
  lagHours: number;
}

export interface Attachment extends SyncedRecord {
  activityId: string;
  kind: AttachmentKind;
  remoteUrl: string;
  mime: string;
  sizeBytes: number;
  durationSeconds: number | null;
  createdBy: string;
  createdByName: string;
  createdAt: Timestamp;
}

export interface Star extends SyncedRecord {
  userId: string;
  activityId: string;
}

export interface Timesheet extends SyncedRecord {
  resourceId: string;
  periodStart: CalendarDate;
  periodEnd: CalendarDate;
  dueDate: CalendarDate;
  state: TimesheetState;
  submittedAt: Timestamp | null;
  reviewerComment: string | null;
  reviewedBy: string | null;
  reviewedByName: string | null;
  reviewedAt: Timestamp | null;
}

export interface TimeEntry extends SyncedRecord {
  timesheetId: string;
  resourceId: string;
  activityId: string;
  activityCode: string;
  activityName: string;
  day: CalendarDate;
  hours: number;
}
