import { and, asc, count, eq, sql } from 'drizzle-orm';

import type { Project } from '@/domain/records';
import { activities, projects } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

import { isDue } from './activity-conditions';

export interface ProjectSummary {
  project: Project;
  activityCount: number;
  overdueCount: number;
  percentComplete: number;
}

const isTask = sql`${activities.type} = 'task'`;

/** The mean of the tasks' percents by original duration; unweighted when no task has a duration. */
const meanPercent = sql`coalesce(
  total(${activities.percentComplete} * ${activities.originalDurationHours}) filter (where ${isTask})
    / nullif(total(${activities.originalDurationHours}) filter (where ${isTask}), 0),
  avg(${activities.percentComplete}) filter (where ${isTask}),
  0)`;

/** Lists every project by name, or only the one with `projectId`. */
export function listProjectSummaries(
  { database, today }: StoreContext,
  projectId?: string,
): Promise<ProjectSummary[]> {
  return database
    .select({
      project: projects,
      activityCount: count(activities.id),
      overdueCount: sql`count(*) filter (where ${isDue('overdue', today)})`.mapWith(Number),
      percentComplete: sql`round(${meanPercent})`.mapWith(Number),
    })
    .from(projects)
    .leftJoin(
      activities,
      and(eq(activities.projectId, projects.id), eq(activities.isDeleted, false)),
    )
    .where(and(eq(projects.isDeleted, false), projectId ? eq(projects.id, projectId) : undefined))
    .groupBy(projects.id)
    .orderBy(asc(sql`${projects.name} collate nocase`));
}

export function listProjects({ database }: StoreContext): Promise<Project[]> {
  return database.select().from(projects).where(eq(projects.isDeleted, false));
}

export async function findProject(
  { database }: StoreContext,
  projectId: string,
): Promise<Project | undefined> {
  const [project] = await database
    .select()
    .from(projects)
    .where(and(eq(projects.id, projectId), eq(projects.isDeleted, false)));
  return project;
}
