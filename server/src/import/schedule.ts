import type { TimeOfDay } from '../../../domain/dates';
import type {
  ActivityStatus,
  ActivityType,
  PercentCompleteType,
  RelationshipType,
  ResourceType,
  UdfType,
} from '../../../domain/records';

export type ScheduleFormat = 'xer' | 'pmxml' | 'mspdi';

/** `YYYY-MM-DDTHH:MM`, or `YYYY-MM-DD` when the file has no time. It has no time zone. */
export type LocalDateTime = string;

/**
 * The content of a schedule file in any format. A `key` identifies an item inside one file only;
 * a `guid` (32 lowercase hexadecimal digits) identifies it across exports.
 */
export interface Schedule {
  format: ScheduleFormat;
  projects: ScheduleProject[];
  /** Excludes project roots. After normalization, a parent precedes its children. */
  wbsNodes: ScheduleWbsNode[];
  activities: ScheduleActivity[];
  relationships: ScheduleRelationship[];
  resources: ScheduleResource[];
  assignments: ScheduleAssignment[];
  steps: ScheduleStep[];
  notebookTopics: ScheduleNotebookTopic[];
  codeTypes: ScheduleCodeType[];
  activityCodes: ScheduleActivityCode[];
  udfDefs: ScheduleUdfDef[];
  udfValues: ScheduleUdfValue[];
  documents: ScheduleDocument[];
  locations: ScheduleLocation[];
  warnings: string[];
}

export interface Workday {
  workdayStartTime: TimeOfDay;
  workdayEndTime: TimeOfDay;
  hoursPerDay: number;
}

export interface ScheduleProject {
  key: string;
  guid: string | null;
  code: string;
  name: string;
  dataDate: LocalDateTime | null;
  start: LocalDateTime | null;
  workday: Workday;
}

export interface ScheduleWbsNode {
  key: string;
  guid: string | null;
  projectKey: string;
  /** Null for a child of the project root. */
  parentKey: string | null;
  code: string;
  name: string;
  seq: number;
}

export interface ScheduleActivity {
  key: string;
  guid: string | null;
  projectKey: string;
  /** Null for an activity on the project root. */
  wbsKey: string | null;
  code: string;
  name: string;
  type: ActivityType;
  /** The one date that P6 accepts for a milestone; null for other activities and formats. */
  milestoneDate: 'start' | 'finish' | null;
  status: ActivityStatus;
  /** A reader gives '' for a missing start or finish, which normalization fills in. */
  start: LocalDateTime;
  finish: LocalDateTime;
  actualStart: LocalDateTime | null;
  actualFinish: LocalDateTime | null;
  percentCompleteType: PercentCompleteType;
  /** From 0 to 100, unrounded. */
  percentComplete: number;
  originalDurationHours: number;
  remainingHours: number;
  totalFloatHours: number | null;
  primaryResourceKey: string | null;
  locationKey: string | null;
}

export interface ScheduleRelationship {
  predecessorKey: string;
  successorKey: string;
  type: RelationshipType;
  lagHours: number;
}

export interface ScheduleResource {
  key: string;
  guid: string | null;
  code: string;
  name: string;
  type: ResourceType;
}

export interface ScheduleAssignment {
  activityKey: string;
  resourceKey: string;
  remainingUnits: number;
  actualUnits: number;
  actualStart: LocalDateTime | null;
  actualFinish: LocalDateTime | null;
}

export interface ScheduleStep {
  key: string;
  activityKey: string;
  seq: number;
  name: string;
  description: string;
  weight: number;
  percent: number;
}

export interface ScheduleNotebookTopic {
  activityKey: string;
  topic: string;
  body: string;
}

export interface ScheduleCodeType {
  key: string;
  name: string;
  values: string[];
}

export interface ScheduleActivityCode {
  activityKey: string;
  codeTypeKey: string;
  value: string;
}

export interface ScheduleUdfDef {
  key: string;
  name: string;
  type: UdfType;
}

export interface ScheduleUdfValue {
  activityKey: string;
  udfKey: string;
  value: string;
}

/** One link between an activity and a document. */
export interface ScheduleDocument {
  activityKey: string;
  title: string;
  url: string;
}

export interface ScheduleLocation {
  key: string;
  text: string;
  lat: number | null;
  lon: number | null;
}

export function createEmptySchedule(format: ScheduleFormat): Schedule {
  return {
    format,
    projects: [],
    wbsNodes: [],
    activities: [],
    relationships: [],
    resources: [],
    assignments: [],
    steps: [],
    notebookTopics: [],
    codeTypes: [],
    activityCodes: [],
    udfDefs: [],
    udfValues: [],
    documents: [],
    locations: [],
    warnings: [],
  };
}
