import { setPercent, submitWeek } from '@/__tests__/support/edits';
import { buildActivity } from '@/dev/stack';
import { addDays } from '@/domain/dates';
import type { Entity, RecordByEntity } from '@/domain/entities';
import { getAssignmentKey } from '@/domain/natural-keys';
import { ACTIVITY_STATUSES } from '@/domain/records';
import { RuleViolationError } from '@/domain/rule-violation';
import { TABLE_BY_ENTITY } from '@/store/database/record-tables';
import { saveAssignmentProgress } from '@/store/mutations/assignment-progress';
import { saveCode, saveUdfValue } from '@/store/mutations/field-values';
import { saveStatus } from '@/store/mutations/progress';
import {
  createDeleteEdit,
  createPutEdit,
  createUpdateEdit,
  saveEdits,
} from '@/store/mutations/record-edits';
import { saveStar } from '@/store/mutations/stars';
import { saveStepPercent } from '@/store/mutations/steps';
import { setHours } from '@/store/mutations/time-entries';
import { approveTimesheets, rejectTimesheet } from '@/store/mutations/timesheets';
import { getNaturalId } from '@/store/natural-ids';
import type { StoreContext } from '@/store/store-context';

import { CODE_VALUES } from './simulation-server';

const MONDAY = '2020-01-06';

/** `index` selects the record to edit, and `value` what to enter. */
type Edit = (context: StoreContext, index: number, value: number) => Promise<unknown>;

/** Selects by position in the table, which does not depend on the random ids. */
export async function selectRow<E extends Entity>(context: StoreContext, entity: E, index: number) {
  const table = TABLE_BY_ENTITY[entity as Entity];
  const rows = (await context.database.select().from(table)).filter((row) => !row.isDeleted);
  if (rows.length === 0) {
    throw new RuleViolationError({ code: 'nothing_to_edit', message: `No ${entity} is shown` });
  }
  return rows[index % rows.length] as object as RecordByEntity[E];
}

async function selectActivityId(context: StoreContext, index: number) {
  return (await selectRow(context, 'activity', index)).id;
}

export const FIELD_EDITS: Record<string, Edit> = {
  async setPercent(context, index, value) {
    await setPercent(context, {
      activityId: await selectActivityId(context, index),
      percent: value,
    });
  },
  async setStatus(context, index, value) {
    const activityId = await selectActivityId(context, index);
    await saveStatus(context, { activityId, status: ACTIVITY_STATUSES[value % 3] });
  },
  async setStepPercent(context, index, value) {
    await saveStepPercent(context, {
      step: await selectRow(context, 'step', index),
      percent: value,
    });
  },
  async setRemainingUnits(context, index, value) {
    const assignment = await selectRow(context, 'assignment', index);
    const progress = { remainingUnits: value, actualStart: null, actualFinish: null };
    await saveAssignmentProgress(context, { assignment, progress });
  },
  async setStar(context, index, value) {
    const activityId = await selectActivityId(context, index);
    await saveStar(context, { activityId, isStarred: value % 2 === 0 });
  },
  async setCode(context, index, value) {
    await saveCode(context, {
      activityId: await selectActivityId(context, index),
      definitionId: (await selectRow(context, 'codeType', 0)).id,
      value: CODE_VALUES[value % 4] ?? null,
    });
  },
  async setUdfValue(context, index, value) {
    await saveUdfValue(context, {
      activityId: await selectActivityId(context, index),
      definitionId: (await selectRow(context, 'udfDef', 0)).id,
      value: value % 4 === 0 ? null : `Permit ${value}`,
    });
  },
  async addNote(context, index, value) {
    const activityId = await selectActivityId(context, index);
    const fields = { activityId, topic: 'Note', body: `Text ${value}` };
    await saveEdits(context, [createPutEdit('notebookTopic', context.createId(), fields)]);
  },
  async editNote(context, index, value) {
    const { id } = await selectRow(context, 'notebookTopic', index);
    await saveEdits(context, [createUpdateEdit('notebookTopic', id, { body: `Text ${value}` })]);
  },
  async saveInvalidChange(context, index) {
    const { id } = await selectRow(context, 'notebookTopic', index);
    await saveEdits(context, [createUpdateEdit('notebookTopic', id, { body: 'NUL \0' })]);
  },
  async setHours(context, index, value) {
    const activityId = await selectActivityId(context, index);
    await setHours(context, {
      activityId,
      day: addDays(MONDAY, value % 2),
      hours: (value % 5) * 5,
    });
  },
  submitTimesheet: (context) => submitWeek(context, MONDAY),
};

export const PLANNER_EDITS: Record<string, Edit> = {
  async approveTimesheet(context, index) {
    await approveTimesheets(context, [await selectRow(context, 'timesheet', index)]);
  },
  async rejectTimesheet(context, index) {
    const timesheet = await selectRow(context, 'timesheet', index);
    await rejectTimesheet(context, { timesheet, comment: 'Check Monday' });
  },
  async createActivity(context, _index, value) {
    const project = await selectRow(context, 'project', 0);
    const { entityId: id, patch } = buildActivity(project, { code: `N${value % 3}` });
    const record = { ...patch, updatedAt: context.now };
    await saveEdits(context, [{ entity: 'activity', id, patch: record, isWholeRecord: true }]);
  },
  async renameActivity(context, index, value) {
    const id = await selectActivityId(context, index);
    await saveEdits(context, [createUpdateEdit('activity', id, { name: `Name ${value}` })]);
  },
  async deleteActivity(context, index) {
    await saveEdits(context, [
      createDeleteEdit('activity', await selectActivityId(context, index)),
    ]);
  },
  async linkActivities(context, index, value) {
    const predecessorId = await selectActivityId(context, index);
    const successorId = await selectActivityId(context, value);
    const fields = { predecessorId, successorId, type: 'FS', lagHours: 0 } as const;
    await saveEdits(context, [createPutEdit('relationship', context.createId(), fields)]);
  },
  async assignResource(context, index, value) {
    const activityId = await selectActivityId(context, index);
    const { resourceId } = await selectRow(context, 'user', value);
    const units = { remainingUnits: 8, actualUnits: 0, actualStart: null, actualFinish: null };
    const id = getNaturalId(getAssignmentKey(activityId, resourceId));
    await saveEdits(context, [
      createPutEdit('assignment', id, { activityId, resourceId, ...units }),
    ]);
  },
  async unassignResource(context, index, value) {
    const { id } = await selectRow(context, 'assignment', index + value);
    await saveEdits(context, [createDeleteEdit('assignment', id)]);
  },
  async changeRole(context, index, value) {
    const { id } = await selectRow(context, 'user', index + value);
    const role = (['member', 'lead', 'planner'] as const)[value % 3];
    await saveEdits(context, [createUpdateEdit('user', id, { role })]);
  },
};
