import { isWebLink } from '../../../../../domain/media';
import { getStarKey } from '../../../../../domain/natural-keys';
import { canDeleteAttachment, canUpdateAssignment } from '../../../../../domain/permissions';
import { validateActualDates } from '../../../../../domain/progress';
import { assertValid } from '../../../../../domain/rule-violation';
import { validateStepProgress } from '../../../../../domain/steps';
import {
  allowDeletion,
  assertRule,
  authorizeAssignee,
  authorizeFields,
  authorizePlanner,
  getNoInitialValues,
  getReferencedRecord,
  isAssigned,
  isSetting,
} from './checks';
import type { EntityRules } from './entity-rules';

const STEP_PROGRESS_FIELDS = ['percent', 'completed'] as const;
const ASSIGNMENT_PROGRESS_FIELDS = ['remainingUnits', 'actualStart', 'actualFinish'];

export const assignmentRules: EntityRules<'assignment'> = {
  immutableFields: ['activityId', 'resourceId'],
  getInitialValues: () => ({ actualUnits: 0 }),
  async authorize(context, edit) {
    const { next } = edit;
    await authorizeAssignee(context, next.activityId);
    authorizeFields(context, edit, ASSIGNMENT_PROGRESS_FIELDS);
    assertRule(
      canUpdateAssignment(context.actor, next, await isAssigned(context, next.activityId)),
      {
        code: 'lead_only',
        message: 'Only a lead or a planner can update someone else’s assignment',
      },
    );
  },
  async validate(context, edit) {
    const { next } = edit;
    if (edit.isNew) {
      await getReferencedRecord(context, 'activity', next.activityId);
      await getReferencedRecord(context, 'resource', next.resourceId);
      const assignments = await context.records.list('assignment', 'activityId', next.activityId);
      assertRule(!assignments.some(({ resourceId }) => resourceId === next.resourceId), {
        code: 'already_assigned',
        message: 'This resource is already assigned to the activity',
      });
    }
    if (isSetting(edit, 'actualStart', 'actualFinish')) {
      assertValid(validateActualDates(next));
    }
  },
  validateDeletion: allowDeletion,
  afterWrite({ staleUnitsActivityIds }, { next, isNew }) {
    if (isNew || next.isDeleted) {
      staleUnitsActivityIds.add(next.activityId);
    }
  },
};

export const stepRules: EntityRules<'step'> = {
  immutableFields: ['activityId'],
  requiredTextFields: ['name'],
  fieldGroup: STEP_PROGRESS_FIELDS,
  getInitialValues: getNoInitialValues,
  async authorize(context, edit) {
    await authorizeAssignee(context, edit.next.activityId);
    authorizeFields(context, edit, STEP_PROGRESS_FIELDS);
  },
  async validate(context, edit) {
    await getReferencedRecord(context, 'activity', edit.next.activityId);
    if (isSetting(edit, ...STEP_PROGRESS_FIELDS)) {
      assertValid(validateStepProgress(edit.next));
    }
  },
  validateDeletion: allowDeletion,
};

export const notebookTopicRules: EntityRules<'notebookTopic'> = {
  immutableFields: ['activityId'],
  requiredTextFields: ['topic'],
  getInitialValues: getNoInitialValues,
  async authorize(context, { current, next }) {
    await authorizeAssignee(context, next.activityId);
    if (current && current.isDeleted !== next.isDeleted) {
      authorizePlanner(context);
    }
  },
  async validate(context, { next }) {
    await getReferencedRecord(context, 'activity', next.activityId);
  },
  validateDeletion: allowDeletion,
};

/** A push creates link documents. The upload route creates those with a stored file. */
export const documentRules: EntityRules<'document'> = {
  immutableFields: ['activityId'],
  requiredTextFields: ['title'],
  getInitialValues: () => ({ sizeBytes: null }),
  authorize: authorizePlanner,
  async validate(context, edit) {
    const { next } = edit;
    await getReferencedRecord(context, 'activity', next.activityId);
    if (isSetting(edit, 'url', 'mime')) {
      assertRule(next.sizeBytes === null, {
        code: 'stored_file_fixed',
        message: 'Upload the file again to replace or restore it',
      });
    }
    if (isSetting(edit, 'url')) {
      assertRule(isWebLink(next.url), {
        code: 'invalid_link',
        message: 'Enter a link that starts with https:// or http://',
      });
    }
  },
  validateDeletion: allowDeletion,
};

/** The upload route creates attachments; a push only deletes them. */
export const attachmentRules: EntityRules<'attachment'> = {
  async authorize(context, { next }) {
    await authorizeAssignee(context, next.activityId);
    assertRule(
      canDeleteAttachment(context.actor, next, await isAssigned(context, next.activityId)),
      {
        code: 'not_owner',
        message: 'Only the person who added this, or a planner, can delete it',
      },
    );
  },
  validate(_context, { isNew }) {
    assertRule(!isNew, { code: 'stored_file_fixed', message: 'Add the file again to restore it' });
  },
  validateDeletion: allowDeletion,
};

export const starRules: EntityRules<'star'> = {
  immutableFields: ['userId', 'activityId'],
  getNaturalKey: (star) => getStarKey(star.userId, star.activityId),
  getInitialValues: getNoInitialValues,
  authorize({ actor }, { next }) {
    assertRule(next.userId === actor.id, {
      code: 'not_owner',
      message: 'You can change only your own stars',
    });
  },
  async validate(context, { next }) {
    await getReferencedRecord(context, 'activity', next.activityId);
  },
  validateDeletion: allowDeletion,
};
