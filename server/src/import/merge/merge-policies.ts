import type { Entity, RecordFields } from '../../../../domain/entities';
import { createInitialProgress } from '../../../../domain/progress';
import { describeActualDates, describeProgress, formatQuantity } from '../format-values';
import type { PartialFields } from './stored-records';

export type FieldName<E extends Entity> = keyof RecordFields<E> & string;

/** The names of resources, code types and UDF definitions, by id. */
export type NamesById = ReadonlyMap<string, string>;

/** Fields that both the file and people change. They merge three ways, and always together. */
export interface SharedGroup<E extends Entity> {
  fields: FieldName<E>[];
  /** Calculated from `fields`: taken from the file with them, but never compared. */
  derivedFields?: FieldName<E>[];
  getLabel: (record: RecordFields<E>, names: NamesById) => string;
  describe: (record: RecordFields<E>, names: NamesById) => string;
  /** True when the record differs from its base only by what the server calculated. */
  hasOnlyCalculatedChanges?: (record: RecordFields<E>, base: PartialFields<E>) => boolean;
}

/** How an entity merges. A field that it does not list keeps its stored value. */
export interface MergePolicy<E extends Entity> {
  entity: E;
  /** Always taken from the file. */
  fileFields: FieldName<E>[];
  /** Taken from the file whenever anything else is. */
  timestampField?: FieldName<E>;
  sharedGroups: SharedGroup<E>[];
  /** True when deleting the record in the app is an edit that outlasts an unchanged file. */
  isDeletionShared: boolean;
  /** The base for a record made in the app, whose values in it count as not edited. */
  createBase?: (record: RecordFields<E>) => PartialFields<E>;
}

function createFileOwnedPolicy<E extends Entity>(
  entity: E,
  fileFields: FieldName<E>[],
): MergePolicy<E> {
  return { entity, fileFields, sharedGroups: [], isDeletionShared: false };
}

export const RESOURCE_POLICY = createFileOwnedPolicy('resource', ['code', 'name', 'type']);
export const CODE_TYPE_POLICY = createFileOwnedPolicy('codeType', ['values']);
export const UDF_DEF_POLICY = createFileOwnedPolicy('udfDef', []);
export const WBS_NODE_POLICY = createFileOwnedPolicy('wbsNode', [
  'parentId',
  'code',
  'name',
  'seq',
]);
export const RELATIONSHIP_POLICY = createFileOwnedPolicy('relationship', ['lagHours']);

export const PROJECT_POLICY: MergePolicy<'project'> = {
  entity: 'project',
  fileFields: ['code', 'name', 'dataDate'],
  sharedGroups: [
    {
      fields: ['workdayStartTime', 'workdayEndTime', 'hoursPerDay'],
      getLabel: () => 'Workday',
      describe: (project) =>
        `${project.workdayStartTime}–${project.workdayEndTime} · ${formatQuantity(project.hoursPerDay)} h`,
    },
  ],
  isDeletionShared: false,
  createBase: (project) => project,
};

export const PROGRESS_GROUP: SharedGroup<'activity'> = {
  fields: ['status', 'actualStart', 'actualFinish', 'percentComplete', 'remainingHours'],
  derivedFields: ['completedAt'],
  getLabel: () => 'Progress',
  describe: describeProgress,
};

export const ACTIVITY_POLICY: MergePolicy<'activity'> = {
  entity: 'activity',
  fileFields: [
    'wbsId',
    'code',
    'name',
    'type',
    'percentCompleteType',
    'plannedStart',
    'plannedFinish',
    'plannedStartTime',
    'plannedFinishTime',
    'originalDurationHours',
    'totalFloatHours',
  ],
  timestampField: 'updatedAt',
  sharedGroups: [
    PROGRESS_GROUP,
    {
      fields: ['locationText', 'lat', 'lon'],
      getLabel: () => 'Location',
      describe: ({ locationText, lat, lon }) =>
        [locationText, lat === null ? null : `${lat}, ${lon}`].filter(Boolean).join(' · ') ||
        'None',
      // The geocoder adds coordinates to an imported address.
      hasOnlyCalculatedChanges: (activity, base) =>
        base.locationText !== null &&
        base.lat === null &&
        activity.locationText === base.locationText,
    },
    {
      fields: ['primaryResourceId'],
      getLabel: () => 'Primary resource',
      describe: (activity, names) => names.get(activity.primaryResourceId ?? '') ?? 'None',
    },
  ],
  isDeletionShared: false,
  createBase: (activity) => ({
    ...createInitialProgress(activity.originalDurationHours),
    locationText: null,
    lat: null,
    lon: null,
    primaryResourceId: null,
  }),
};

export const ASSIGNMENT_POLICY: MergePolicy<'assignment'> = {
  entity: 'assignment',
  fileFields: [],
  sharedGroups: [
    {
      fields: ['remainingUnits', 'actualStart', 'actualFinish'],
      getLabel: (assignment, names) => `Assignment: ${names.get(assignment.resourceId)}`,
      describe: (assignment) =>
        [
          `${formatQuantity(assignment.remainingUnits)} remaining`,
          ...describeActualDates(assignment),
        ].join(' · '),
    },
  ],
  isDeletionShared: true,
  createBase: () => ({ remainingUnits: 0, actualStart: null, actualFinish: null }),
};

export const STEP_POLICY: MergePolicy<'step'> = {
  entity: 'step',
  fileFields: ['seq', 'name', 'description', 'weight'],
  sharedGroups: [
    {
      fields: ['percent', 'completed'],
      getLabel: (step) => `Step: ${step.name}`,
      describe: (step) => (step.completed ? 'Done' : `${step.percent}%`),
    },
  ],
  isDeletionShared: true,
  createBase: () => ({ percent: 0, completed: false }),
};

export const NOTEBOOK_TOPIC_POLICY: MergePolicy<'notebookTopic'> = {
  entity: 'notebookTopic',
  fileFields: [],
  sharedGroups: [
    {
      fields: ['body'],
      getLabel: (note) => `Note: ${note.topic}`,
      describe: (note) => note.body || 'Empty',
    },
  ],
  isDeletionShared: true,
};

export const ACTIVITY_CODE_POLICY: MergePolicy<'activityCode'> = {
  entity: 'activityCode',
  fileFields: [],
  sharedGroups: [
    {
      fields: ['value'],
      getLabel: (code, names) => `Code: ${names.get(code.codeTypeId)}`,
      describe: (code) => code.value,
    },
  ],
  isDeletionShared: true,
};

export const UDF_VALUE_POLICY: MergePolicy<'udfValue'> = {
  entity: 'udfValue',
  fileFields: [],
  sharedGroups: [
    {
      fields: ['value'],
      getLabel: (udf, names) => `Field: ${names.get(udf.udfId)}`,
      describe: (udf) => udf.value,
    },
  ],
  isDeletionShared: true,
};

export const DOCUMENT_POLICY: MergePolicy<'document'> = {
  entity: 'document',
  fileFields: ['title'],
  sharedGroups: [
    {
      fields: ['url', 'mime'],
      getLabel: (document) => `Document: ${document.title}`,
      describe: (document) => document.url || 'No address',
    },
  ],
  isDeletionShared: true,
};
