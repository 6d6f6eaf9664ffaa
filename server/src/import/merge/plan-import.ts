import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../db/database';
import { getRequired } from '../collections';
import { getDatePart } from '../local-date-time';
import type { Schedule, ScheduleProject } from '../schedule';
import { ImportPlan, ProjectChanges } from './import-plan';
import { getProjectMatchKeys, matchProjects } from './match-projects';
import { PROJECT_POLICY } from './merge-policies';
import { mergeRecord } from './merge-record';
import { planAssignmentRules } from './plan-assignment-rules';
import { planActivityDetails, planAssignments } from './plan-child-records';
import { planDefinitions } from './plan-definitions';
import { planImportedUnits } from './plan-imported-units';
import { planRelationships, type ImportedActivities } from './plan-relationships';
import { planStructure } from './plan-structure';
import type { ActivityIds, ProjectContext } from './project-context';
import { createProjectPreview, type ProjectPreview } from './project-preview';
import { splitByProject } from './split-by-project';
import { selectAllStoredRecords, type StoredRecord } from './stored-records';

export interface PlanOptions {
  /** The keys of the file's projects to import. The default is all of them. */
  projectKeys?: string[];
  /** By project key: the id of the project to update, or NEW_PROJECT. The default is its match. */
  targets?: Record<string, string>;
  /** The conflicts in which the file's value replaces the app's. The default is none. */
  fileWins?: 'all' | string[];
  /** The user who becomes the creator of new projects. */
  userId?: string;
}

interface PlannedProject {
  project: ScheduleProject;
  stored: StoredRecord<'project'> | undefined;
  context: ProjectContext;
  activityIds: ActivityIds;
}

async function planProject(
  sharedContext: Pick<ProjectContext, 'database' | 'plan' | 'schedule' | 'definitionIds'>,
  project: ScheduleProject,
  stored: StoredRecord<'project'> | undefined,
  userId: string | null,
): Promise<PlannedProject> {
  const { plan, schedule } = sharedContext;
  const dataDate = getDatePart(project.dataDate);
  const storedDataDate = stored?.baseline ? stored.record.dataDate : null;
  const changes = new ProjectChanges(
    dataDate !== null && storedDataDate !== null && dataDate < storedDataDate,
  );
  const projectId = stored?.record.id ?? randomUUID();
  const wbsRootId = stored?.record.wbsRootId ?? randomUUID();
  const context = { ...sharedContext, changes, projectId, wbsRootId };

  const { code, name, workday } = project;
  const outcome = mergeRecord(
    { plan, changes },
    PROJECT_POLICY,
    { id: projectId, matchKeys: getProjectMatchKeys(project), stored },
    { code, name, dataDate, wbsRootId, createdBy: userId, isArchived: false, ...workday },
    { format: schedule.format },
  );
  changes.hasStructureChanges = outcome !== 'unchanged';

  const structure = await planStructure(context, project);
  const { activityIds } = structure;
  const assignments = await planAssignments(context, activityIds);
  await planImportedUnits(context, assignments);
  await planAssignmentRules(context, structure, assignments);
  for (const id of activityIds.stored) {
    if (changes.changedIds.has(id) || changes.addedIds.has(id)) {
      plan.changedActivityIds.push(id);
    }
  }
  await planActivityDetails(context, activityIds);
  return { project, stored, context, activityIds };
}

/** Compares a schedule with the database and calculates the import, without writing anything. */
export async function planImport(
  database: Queryable,
  schedule: Schedule,
  { projectKeys, targets = {}, fileWins = [], userId }: PlanOptions,
): Promise<{ plan: ImportPlan; previews: ProjectPreview[] }> {
  const chosenIds = new Set(fileWins === 'all' ? [] : fileWins);
  const plan = new ImportPlan((conflictId) => fileWins === 'all' || chosenIds.has(conflictId));
  const allProjects = await selectAllStoredRecords(database, 'project');
  const storedProjects = allProjects.filter(({ record }) => !record.isDeleted);
  const storedByProject = matchProjects(storedProjects, schedule.projects, targets);
  const projects = schedule.projects.filter(({ key }) => projectKeys?.includes(key) ?? true);
  const parts = splitByProject(schedule);
  const definitionIds = await planDefinitions(database, plan, schedule);

  const plannedProjects: PlannedProject[] = [];
  const imported: ImportedActivities = { idsByKey: new Map(), ids: new Set() };
  for (const project of projects) {
    const sharedContext = { database, plan, definitionIds, schedule: getRequired(parts, project) };
    const planned = await planProject(
      sharedContext,
      project,
      storedByProject.get(project),
      userId ?? null,
    );
    planned.activityIds.byKey.forEach((id, key) => imported.idsByKey.set(key, id));
    planned.context.changes.labelsById.forEach((_, id) => imported.ids.add(id));
    plannedProjects.push(planned);
  }

  const previews: ProjectPreview[] = [];
  for (const { project, stored, context, activityIds } of plannedProjects) {
    await planRelationships(context, activityIds, imported);
    previews.push(createProjectPreview(project, stored?.record, context));
  }
  return { plan, previews };
}
