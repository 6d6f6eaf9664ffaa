import { buildDisciplineCode, buildFinishToStart } from './activity-details';
import type { SeedProject, SeedWbsNode } from './schedule';
import type { Team } from './team';
import {
  buildActivity,
  buildAssignment,
  buildCreation,
  createProject,
  type ChangeInput,
} from '@/dev/stack';
import { addDays, type CalendarDate } from '@/domain/dates';
import { calculateRemainingHours, resolveCompletedAt } from '@/domain/progress';
import type { Activity, Progress, Project } from '@/domain/records';

const WORKING_DAYS_PER_CALENDAR_DAY = 5 / 7;

interface SeedContext {
  team: Team;
  project: Project;
  today: CalendarDate;
}

type Plan = Pick<Activity, 'plannedStart' | 'plannedFinish' | 'originalDurationHours'>;

/** The progress of work that started as planned and, at 100 percent, finished as planned. */
export function calculateProgress(plan: Plan, percent: number, today: CalendarDate): Progress {
  const isCompleted = percent === 100;
  const progress: Progress = {
    status: isCompleted ? 'completed' : 'in_progress',
    actualStart: plan.plannedStart,
    actualFinish: isCompleted ? plan.plannedFinish : null,
    percentComplete: percent,
    remainingHours: Math.round(calculateRemainingHours(plan.originalDurationHours, percent)),
    completedAt: null,
  };
  return resolveCompletedAt(progress, today, new Date().toISOString());
}

function buildNodeActivities(
  context: SeedContext,
  node: SeedWbsNode,
  wbsId: string,
): ChangeInput[] {
  const { team, project, today } = context;
  const resourceIds = (node.crew ?? []).map((key) => team[key].user.resourceId);
  const changes: ChangeInput[] = [];
  let predecessor: { id: string; plannedFinish: CalendarDate } | undefined;

  for (const [code, name, startDay, dayCount, percent] of node.activities ?? []) {
    const workingDayCount = Math.ceil(dayCount * WORKING_DAYS_PER_CALENDAR_DAY);
    const plan = {
      plannedStart: addDays(today, startDay),
      plannedFinish: addDays(today, startDay + Math.max(0, dayCount - 1)),
      originalDurationHours: workingDayCount * project.hoursPerDay,
    };
    const progress = calculateProgress(plan, percent, today);
    const activity = buildActivity(project, {
      wbsId,
      code,
      name,
      type: dayCount === 0 ? 'milestone' : 'task',
      primaryResourceId: resourceIds[0] ?? null,
      ...plan,
      ...node.location,
      // Partial progress is reported later by the crew, so that it appears as a field update.
      ...(percent === 100 && progress),
    });
    const assignmentFields = {
      remainingUnits: progress.remainingHours,
      actualStart: percent > 0 ? progress.actualStart : null,
      actualFinish: progress.actualFinish,
    };
    changes.push(
      activity,
      ...resourceIds.map((id) => buildAssignment(activity.entityId, id, assignmentFields)),
    );
    if (node.discipline) {
      changes.push(buildDisciplineCode(activity.entityId, node.discipline));
    }
    if (predecessor && predecessor.plannedFinish < plan.plannedStart) {
      changes.push(buildFinishToStart(predecessor.id, activity.entityId));
    }
    predecessor = { id: activity.entityId, plannedFinish: plan.plannedFinish };
  }
  return changes;
}

function buildNodes(context: SeedContext, nodes: SeedWbsNode[], parentId: string): ChangeInput[] {
  return nodes.flatMap((node, seq) => {
    const { code, name, children = [] } = node;
    const projectId = context.project.id;
    const change = buildCreation('wbsNode', { projectId, parentId, code, name, seq });
    return [
      change,
      ...buildNodeActivities(context, node, change.entityId),
      ...buildNodes(context, children, change.entityId),
    ];
  });
}

export async function seedProject(
  team: Team,
  { code, name, nodes }: SeedProject,
  today: CalendarDate,
): Promise<void> {
  const project = await createProject(team.planner, { code, name, dataDate: addDays(today, -6) });
  await team.planner.applyChanges(buildNodes({ team, project, today }, nodes, project.wbsRootId));
}
