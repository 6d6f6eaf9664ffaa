import type { Profile } from '@/hooks/use-profile';
import type { ActivityPlan } from '@/store/queries/activity-plan';
import { formatDurationInput, type ActivityDraft } from '@/utils/activity-draft';
import { formatUdfInput } from '@/utils/udf-input';
import { listAncestorIds } from '@/utils/wbs-tree';

/** A new activity gets the people of its node's assignment rules and, in the demo, the user. */
export function getDefaultResources(
  plan: ActivityPlan,
  wbsId: string,
  { isDemo, user }: Profile,
): Pick<ActivityDraft, 'resourceIds' | 'primaryResourceId'> {
  const wbsIds = [wbsId, ...listAncestorIds(plan.nodes, wbsId)];
  const ruleResourceIds = plan.rules
    .filter((rule) => rule.wbsId !== null && wbsIds.includes(rule.wbsId))
    .map((rule) => rule.resourceId);
  const resourceIds = [...new Set([...(isDemo ? [user.resourceId] : []), ...ruleResourceIds])];
  return { resourceIds, primaryResourceId: resourceIds[0] ?? null };
}

export function createActivityDraft(plan: ActivityPlan, profile: Profile): ActivityDraft {
  const { activity, project } = plan;
  const { lat = null, lon = null } = activity ?? {};
  const resourceFields = activity
    ? {
        resourceIds: [...new Set(plan.resources.map(({ resource }) => resource.id))],
        primaryResourceId: activity.primaryResourceId,
      }
    : getDefaultResources(plan, plan.wbsId, profile);
  return {
    name: activity?.name ?? '',
    code: plan.code,
    type: activity?.type ?? 'task',
    wbsId: plan.wbsId,
    plannedStart: activity?.plannedStart ?? profile.today,
    plannedFinish: activity?.plannedFinish ?? profile.today,
    durationText: activity ? formatDurationInput(activity, project.hoursPerDay) : '',
    location: {
      text: activity?.locationText ?? '',
      coordinates: lat === null || lon === null ? null : { lat, lon },
    },
    ...resourceFields,
    steps: plan.steps.map(({ id, name, description, weight }) => ({
      id,
      name,
      description,
      weight,
    })),
    topics: plan.topics.map(({ id, topic, body }) => ({ id, topic, body })),
    predecessors: plan.predecessors.map(({ relationship, activity: predecessor, wbsName }) => ({
      id: relationship.id,
      type: relationship.type,
      lagHours: relationship.lagHours,
      activity: { id: predecessor.id, code: predecessor.code, name: predecessor.name, wbsName },
    })),
    codes: Object.fromEntries(
      plan.codes.map(({ definition, value }) => [definition.id, value ?? '']),
    ),
    udfs: Object.fromEntries(
      plan.udfs.map(({ definition, value }) => [
        definition.id,
        formatUdfInput(definition.type, value),
      ]),
    ),
  };
}
