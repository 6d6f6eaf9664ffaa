import type { Activity } from '@/domain/records';
import type { Profile } from '@/hooks/use-profile';
import type { ActivityPlan } from '@/store/queries/activity-plan';
import { calculateDurationHours, type ActivityDraft } from '@/utils/activity-draft';
import { formatNumberForInput } from '@/utils/format-number';
import { formatUdfInput } from '@/utils/udf-input';

/** A duration that equals the one from the dates is left blank, so that it follows them. */
function formatDurationInput(activity: Activity, hoursPerDay: number): string {
  const { type, plannedStart, plannedFinish, originalDurationHours } = activity;
  const calculatedHours = calculateDurationHours(plannedStart, plannedFinish, hoursPerDay);
  return type === 'milestone' || originalDurationHours === calculatedHours
    ? ''
    : formatNumberForInput(originalDurationHours);
}

/** In the demo, a new activity is assigned to the user. */
export function createActivityDraft(
  plan: ActivityPlan,
  { today, isDemo, user }: Profile,
): ActivityDraft {
  const { activity, project } = plan;
  const { lat = null, lon = null } = activity ?? {};
  const defaultResourceId = isDemo && !activity ? user.resourceId : null;
  return {
    name: activity?.name ?? '',
    code: plan.code,
    type: activity?.type ?? 'task',
    wbsId: plan.wbsId,
    plannedStart: activity?.plannedStart ?? today,
    plannedFinish: activity?.plannedFinish ?? today,
    durationText: activity ? formatDurationInput(activity, project.hoursPerDay) : '',
    location: {
      text: activity?.locationText ?? '',
      coordinates: lat === null || lon === null ? null : { lat, lon },
    },
    primaryResourceId: activity?.primaryResourceId ?? defaultResourceId,
    resourceIds: defaultResourceId
      ? [defaultResourceId]
      : [...new Set(plan.resources.map(({ resource }) => resource.id))],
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
