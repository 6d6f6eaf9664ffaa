import type { Entity } from '../../../../domain/entities';
import type { importedUnits } from '../../db/schema/schedule';
import type { RecordWriter } from '../../sync/write/record-writer';
import type { Baseline } from './stored-records';

/** A value that changed both in the app and in the file since the previous import. */
export interface Conflict {
  id: string;
  /** Null for a setting of the project. */
  activityId: string | null;
  label: string;
  appValue: string;
  fileValue: string;
}

export interface ActivityLabel {
  code: string;
  name: string;
  wbsName: string;
}

/** What an import does to one project. The sets hold activity ids. */
export class ProjectChanges {
  readonly addedIds = new Set<string>();
  /** Includes activities whose child records or relationships change. */
  readonly changedIds = new Set<string>();
  readonly removedIds = new Set<string>();
  /** Activities that were deleted in the app and come back, with the children deleted with them. */
  readonly undeletedIds = new Set<string>();
  readonly labelsById = new Map<string, ActivityLabel>();
  readonly conflicts: Conflict[] = [];
  /** True when the project's own fields or its WBS change. */
  hasStructureChanges = false;

  constructor(readonly isFileOlder: boolean) {}
}

/** Every write of an import, calculated without writing. A preview describes it and drops it. */
export class ImportPlan {
  readonly writes: ((writer: RecordWriter) => void)[] = [];
  readonly baselines: Baseline<Entity>[] = [];
  readonly importedUnits: (typeof importedUnits.$inferSelect)[] = [];
  /** Stored activities that change, whose assignments' `actualUnits` must be recalculated. */
  readonly changedActivityIds: string[] = [];
  readonly namesById = new Map<string, string>();
  readonly now = new Date().toISOString();

  constructor(
    /** Tells whether the planner chose the file's value for a conflict. */
    readonly isFileChosen: (conflictId: string) => boolean,
  ) {}
}
