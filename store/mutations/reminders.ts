import { and, eq } from 'drizzle-orm';

import { getAlarmTime, validateAlarmTime, validateOffset } from '@/domain/reminders';
import { assertValid, RuleViolationError, type RuleViolation } from '@/domain/rule-violation';
import { text } from '@/locales';
import { reminders } from '@/store/database/schema/reminders';
import { findTarget, type ReminderTarget, type TargetKey } from '@/store/reminders/targets';
import type { StoreContext } from '@/store/store-context';

export interface NewReminder extends TargetKey {
  offsetMinutes: number;
}

function validateReminder(
  target: ReminderTarget,
  offsetMinutes: number,
  now: Date,
): RuleViolation | null {
  if (target.isClosed) {
    const { timesheetClosed, activityClosed } = text.reminders;
    const message = target.targetType === 'timesheet_due' ? timesheetClosed : activityClosed;
    return { code: 'target_closed', message };
  }
  return (
    validateOffset(offsetMinutes) ??
    validateAlarmTime(getAlarmTime(target.time, offsetMinutes), now)
  );
}

/** Resolves to the reminder's id. Reconciliation creates its calendar event. */
export async function addReminder(context: StoreContext, input: NewReminder): Promise<string> {
  const { targetType, targetId, periodStart, offsetMinutes } = input;
  const target = await findTarget(context, input);
  if (!target) {
    throw new RuleViolationError({ code: 'target_missing', message: text.reminders.targetMissing });
  }
  assertValid(validateReminder(target, offsetMinutes, new Date(context.now)));

  const [duplicate] = await context.database
    .select({ id: reminders.id })
    .from(reminders)
    .where(
      and(
        eq(reminders.targetType, targetType),
        eq(reminders.targetId, targetId),
        eq(reminders.offsetMinutes, offsetMinutes),
        eq(reminders.isDeleted, false),
      ),
    );
  assertValid(duplicate ? { code: 'duplicate_reminder', message: text.reminders.duplicate } : null);

  const id = context.createId();
  await context.database.insert(reminders).values({
    id,
    targetType,
    targetId,
    periodStart,
    offsetMinutes,
    isAssignmentRequired: target.isAssigned,
  });
  return id;
}

/** Reconciliation deletes its calendar event, and then the row. */
export async function deleteReminder({ database }: StoreContext, id: string): Promise<void> {
  await database.update(reminders).set({ isDeleted: true }).where(eq(reminders.id, id));
}
