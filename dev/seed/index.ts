import { buildActivityDetails, DEFINITIONS } from './activity-details';
import { SEED_PROJECTS, type SeedWbsNode } from './schedule';
import { calculateProgress, seedProject } from './seed-projects';
import { seedTimesheets } from './seed-timesheets';
import { createTeam, type Team } from './team';
import { buildCreation, getLocalToday, getNaturalId, type Stack } from '@/dev/stack';
import type { CalendarDate } from '@/domain/dates';
import { getStarKey } from '@/domain/natural-keys';
import type { Activity } from '@/domain/records';

export { createTeam } from './team';

export interface Seed extends Team {
  /** The activity with this ID, as it was before the crew reported partial progress. */
  getActivity(activityCode: string): Activity;
}

function flattenNodes(nodes: SeedWbsNode[]): SeedWbsNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children ?? [])]);
}

async function reportPartialProgress(seed: Seed, today: CalendarDate): Promise<void> {
  for (const node of flattenNodes(SEED_PROJECTS.flatMap((project) => project.nodes))) {
    const reporter = seed[node.crew?.[0] ?? 'planner'];
    for (const [code, , , , percent] of node.activities ?? []) {
      if (percent > 0 && percent < 100) {
        const activity = seed.getActivity(code);
        const progress = calculateProgress(activity, percent, today);
        await reporter.updateRecord('activity', activity.id, progress);
      }
    }
  }
}

/** Fills an empty server with the test logins and two projects that are dated around today. */
export async function seedStack(stack: Stack): Promise<Seed> {
  const today = getLocalToday();
  const team = await createTeam(stack);
  await team.planner.applyChanges(DEFINITIONS);
  for (const project of SEED_PROJECTS) {
    await seedProject(team, project, today);
  }

  const activities = await team.planner.listRecords('activity');
  const seed: Seed = {
    ...team,
    getActivity(activityCode) {
      const activity = activities.find(({ code }) => code === activityCode);
      if (!activity) {
        throw new Error(`The seed has no activity with code ${activityCode}`);
      }
      return activity;
    },
  };
  const getActivityId = (activityCode: string): string => seed.getActivity(activityCode).id;

  await team.planner.applyChanges(buildActivityDetails(getActivityId, today));
  await seedTimesheets(team, getActivityId, today);
  await reportPartialProgress(seed, today);

  const star = { userId: team.member.user.id, activityId: getActivityId('A1210') };
  const starId = getNaturalId(getStarKey(star.userId, star.activityId));
  await team.member.applyChanges([buildCreation('star', star, starId)]);
  return seed;
}
