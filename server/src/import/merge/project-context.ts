import type { Queryable } from '../../db/database';
import type { Schedule } from '../schedule';
import type { ImportPlan, ProjectChanges } from './import-plan';
import type { DefinitionIds } from './plan-definitions';

/** What each step of planning one project needs. */
export interface ProjectContext {
  database: Queryable;
  plan: ImportPlan;
  changes: ProjectChanges;
  /** The part of the file that belongs to this project. */
  schedule: Schedule;
  definitionIds: DefinitionIds;
  projectId: string;
  wbsRootId: string;
}

export interface ActivityIds {
  byKey: Map<string, string>;
  /** The file's activities that are already stored; only these can have stored child records. */
  stored: string[];
}
