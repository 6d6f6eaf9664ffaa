import {
  resolveCoordinates,
  validateActivityCodeUnique,
  validateCoordinates,
  validatePlannedDates,
} from '../../../../../domain/activity-planning';
import {
  PROGRESS_FIELDS,
  validateProgress,
  validateProgressEdit,
} from '../../../../../domain/progress';
import type { Activity } from '../../../../../domain/records';
import { assertValid } from '../../../../../domain/rule-violation';
import { ACTIVITY_CHILD_ENTITIES } from '../../record-fields';
import {
  allowDeletion,
  authorizeAssignee,
  authorizeFields,
  getReferencedRecord,
  isSetting,
} from './checks';
import type { Edit, EntityRules, PushContext } from './entity-rules';
import { assertNodeInProject } from './project-rules';

function getCoordinates({ current, next, patch }: Edit<'activity'>): Pick<Activity, 'lat' | 'lon'> {
  return resolveCoordinates(current ?? next, patch);
}

async function validatePlanning(context: PushContext, edit: Edit<'activity'>): Promise<void> {
  const { next } = edit;
  if (isSetting(edit, 'wbsId')) {
    await assertNodeInProject(context, next.wbsId, next.projectId);
  }
  if (isSetting(edit, 'code')) {
    const sameCodeActivities = await context.records.list('activity', 'code', next.code);
    assertValid(validateActivityCodeUnique(next, sameCodeActivities));
  }
  if (isSetting(edit, 'plannedStart', 'plannedFinish')) {
    assertValid(validatePlannedDates(next));
  }
  if (isSetting(edit, 'primaryResourceId') && next.primaryResourceId !== null) {
    await getReferencedRecord(context, 'resource', next.primaryResourceId);
  }
  if (isSetting(edit, 'locationText', 'lat', 'lon')) {
    assertValid(validateCoordinates(getCoordinates(edit)));
  }
}

export const activityRules: EntityRules<'activity'> = {
  immutableFields: ['projectId'],
  requiredTextFields: ['code', 'name'],
  fieldGroup: PROGRESS_FIELDS,
  getInitialValues: ({ writer }) => ({ updatedAt: writer.now }),
  async authorize(context, edit) {
    await authorizeAssignee(context, edit.next.id);
    authorizeFields(context, edit, PROGRESS_FIELDS);
  },
  async validate(context, edit) {
    await validatePlanning(context, edit);
    if (isSetting(edit, ...PROGRESS_FIELDS)) {
      // A new type or duration also sets the remaining duration, even of a summary activity.
      const isPlanningEdit = isSetting(edit, 'type', 'originalDurationHours');
      const { next } = edit;
      assertValid(isPlanningEdit ? validateProgress(next) : validateProgressEdit(next, next));
    }
  },
  validateDeletion: allowDeletion,
  resolveValues: ({ writer }, edit) => ({
    ...edit.patch,
    ...getCoordinates(edit),
    updatedAt: writer.now,
  }),
  // Time entries stay: they carry the activity's code and name.
  async afterWrite({ records }, { next }) {
    if (next.isDeleted) {
      await Promise.all([
        ...ACTIVITY_CHILD_ENTITIES.map((entity) =>
          records.deleteAll(entity, 'activityId', next.id),
        ),
        records.deleteAll('relationship', 'predecessorId', next.id),
        records.deleteAll('relationship', 'successorId', next.id),
      ]);
    }
  },
};
