import { getAlarmTime } from '@/domain/reminders';
import { reminders, type Reminder } from '@/store/database/schema/reminders';
import { findTarget, type ReminderTarget } from '@/store/reminders/targets';
import type { StoreContext } from '@/store/store-context';

export interface ResolvedReminder {
  reminder: Reminder;
  /** Null when the reminder is deleted, or its activity is deleted or no longer assigned. */
  target: ReminderTarget | null;
}

export interface ReminderItem {
  id: string;
  offsetMinutes: number;
  target: ReminderTarget;
  alarmTime: Date;
  status: 'scheduled' | 'not_scheduled' | 'passed';
}

export async function resolveReminders(context: StoreContext): Promise<ResolvedReminder[]> {
  const resolvedReminders: ResolvedReminder[] = [];
  for (const reminder of await context.database.select().from(reminders)) {
    const target = reminder.isDeleted ? null : await findTarget(context, reminder);
    const isUnassigned = reminder.isAssignmentRequired && !target?.isAssigned;
    resolvedReminders.push({ reminder, target: isUnassigned ? null : target });
  }
  return resolvedReminders;
}

function createItem(reminder: Reminder, target: ReminderTarget, now: Date): ReminderItem {
  const { id, offsetMinutes, eventStartsAt } = reminder;
  const alarmTime = getAlarmTime(target.time, offsetMinutes);
  const futureStatus = eventStartsAt === target.time.getTime() ? 'scheduled' : 'not_scheduled';
  return {
    id,
    offsetMinutes,
    target,
    alarmTime,
    status: alarmTime > now ? futureStatus : 'passed',
  };
}

/** The reminders of open targets, in the order in which they ring. */
export async function listReminders(context: StoreContext): Promise<ReminderItem[]> {
  const now = new Date(context.now);
  return (await resolveReminders(context))
    .flatMap(({ reminder, target }) =>
      target && !target.isClosed ? createItem(reminder, target, now) : [],
    )
    .sort((left, right) => left.alarmTime.getTime() - right.alarmTime.getTime());
}
