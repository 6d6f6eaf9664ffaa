import { and, eq, ne } from 'drizzle-orm';

import {
  validateRelationship,
  validateRelationshipUnique,
  type RelationshipLink,
} from '@/domain/relationships';
import { assertValid } from '@/domain/rule-violation';
import { text } from '@/locales';
import { activities, relationships } from '@/store/database/schema/records';
import type { ActivityPlan } from '@/store/queries/activity-plan';
import type { StoreContext } from '@/store/store-context';
import type { PredecessorDraft } from '@/utils/activity-draft';

import { createChangedFieldEdits, createRemovalEdits } from './planner-edits';
import { createPutEdit, type RecordEdit } from './record-edits';

/** Lists the links into every activity that is not deleted, except those into `activityId`. */
function listOtherLinks(
  { database }: StoreContext,
  activityId: string,
): Promise<RelationshipLink[]> {
  const { id, predecessorId, successorId, type } = relationships;
  return database
    .select({ id, predecessorId, successorId, type })
    .from(relationships)
    .innerJoin(activities, eq(activities.id, successorId))
    .where(
      and(
        eq(relationships.isDeleted, false),
        eq(activities.isDeleted, false),
        ne(successorId, activityId),
      ),
    );
}

/** Throws on a duplicate or a cycle, with the predecessor's ID in the message. */
export async function createPredecessorEdits(
  context: StoreContext,
  plan: ActivityPlan,
  drafts: PredecessorDraft[],
): Promise<RecordEdit[]> {
  const successorId = plan.activityId;
  const originalsById = new Map(
    plan.predecessors.map(({ relationship }) => [relationship.id, relationship]),
  );
  const toLink = ({ id, type, activity }: PredecessorDraft): RelationshipLink => ({
    id,
    type,
    predecessorId: activity.id,
    successorId,
  });
  const hasNewLink = drafts.some(({ id }) => !originalsById.has(id));
  const otherLinks = hasNewLink ? await listOtherLinks(context, successorId) : [];
  const links = [...otherLinks, ...drafts.map(toLink)];

  const edits = drafts.flatMap((draft) => {
    const { id, type, lagHours, activity } = draft;
    const original = originalsById.get(id);
    if (original?.type !== type) {
      const validateLink = original ? validateRelationshipUnique : validateRelationship;
      const violation = validateLink(toLink(draft), links);
      assertValid(
        violation && {
          ...violation,
          message: text.common.labelValue(activity.code, violation.message),
        },
      );
    }
    const fields = { predecessorId: activity.id, successorId, type, lagHours };
    return original
      ? createChangedFieldEdits('relationship', original, fields)
      : [createPutEdit('relationship', id, fields)];
  });
  return [...createRemovalEdits('relationship', [...originalsById.values()], drafts), ...edits];
}
