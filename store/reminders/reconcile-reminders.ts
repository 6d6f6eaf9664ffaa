import { eq } from 'drizzle-orm';

import { getAlarmTime } from '@/domain/reminders';
import { text } from '@/locales';
import type { CalendarEvent, MediaServices } from '@/services/media-services';
import { reminders, type Reminder } from '@/store/database/schema/reminders';
import { resolveReminders, type ResolvedReminder } from '@/store/queries/reminders';
import type { Session } from '@/store/session';

import type { ReminderTarget } from './targets';

export type CalendarServices = Pick<MediaServices, 'calendar' | 'permissions'>;

type EventLink = Pick<Reminder, 'calendarEventId' | 'eventStartsAt'>;

const NO_EVENT: EventLink = { calendarEventId: null, eventStartsAt: null };

function buildEvent(reminder: Reminder, target: ReminderTarget): CalendarEvent {
  return {
    title: text.reminders.eventTitle[target.targetType](target.name),
    notes: text.reminders.eventNotes(target.details),
    startsAt: target.time,
    alarmOffsetMinutes: reminder.offsetMinutes,
  };
}

/** Makes the calendar hold `event` for this reminder, or no event if `event` is null. */
async function applyEvent(
  session: Session,
  { calendar }: CalendarServices,
  { calendarEventId }: Reminder,
  event: CalendarEvent | null,
): Promise<EventLink> {
  if (!event) {
    if (calendarEventId) {
      await calendar.deleteEvent(calendarEventId);
    }
    return NO_EVENT;
  }
  const eventStartsAt = event.startsAt.getTime();
  const storedEvent = calendarEventId ? await calendar.getEvent(calendarEventId) : null;
  if (calendarEventId && storedEvent) {
    if (storedEvent.title !== event.title || storedEvent.startsAt.getTime() !== eventStartsAt) {
      await calendar.updateEvent(calendarEventId, event);
    }
    return { calendarEventId, eventStartsAt };
  }
  if (getAlarmTime(event.startsAt, event.alarmOffsetMinutes) <= new Date()) {
    return NO_EVENT;
  }
  const calendarKind = session.account.kind === 'demo' ? 'local' : 'default';
  const createdEventId = await calendar.createEvent(event, calendarKind);
  // Saving the id starts the next reconciliation, which would replace a hidden event without end.
  const isReadable = (await calendar.getEvent(createdEventId)) !== null;
  return isReadable ? { calendarEventId: createdEventId, eventStartsAt } : NO_EVENT;
}

/** Writes only a difference, because every write triggers another reconciliation. */
async function saveEventLink(
  session: Session,
  { reminder, target }: ResolvedReminder,
  link: EventLink,
): Promise<void> {
  const hasId = eq(reminders.id, reminder.id);
  // While its time is ahead, a closed target keeps its reminder for an undo or a rejected sheet.
  const isObsolete = !target || (target.isClosed && target.time <= new Date());
  if (isObsolete && link.calendarEventId === null) {
    await session.runMutation(
      ({ database }) => database.delete(reminders).where(hasId),
      'background',
    );
  } else if (
    link.calendarEventId !== reminder.calendarEventId ||
    link.eventStartsAt !== reminder.eventStartsAt
  ) {
    await session.runMutation(
      ({ database }) => database.update(reminders).set(link).where(hasId),
      'background',
    );
  }
}

/**
 * Gives each reminder of an open target one calendar event, and each other reminder none. With
 * `shouldHaveEvents` false, it removes all events and keeps the reminders. It is idempotent, but
 * two calls must not overlap.
 */
export async function reconcileReminders(
  session: Session,
  services: CalendarServices,
  shouldHaveEvents: boolean,
): Promise<void> {
  const resolvedReminders = await session.runQuery(resolveReminders);
  if (resolvedReminders.length === 0) {
    return;
  }
  const isGranted = await services.permissions.isGranted('calendar');
  for (const resolvedReminder of resolvedReminders) {
    const { reminder, target } = resolvedReminder;
    const isActive = shouldHaveEvents && target && !target.isClosed;
    const { calendarEventId, eventStartsAt } = reminder;
    const currentLink = { calendarEventId, eventStartsAt };
    // A reminder that the calendar refuses keeps its link, and so shows as not scheduled.
    const link = isGranted
      ? await applyEvent(
          session,
          services,
          reminder,
          isActive ? buildEvent(reminder, target) : null,
        ).catch(() => currentLink)
      : currentLink;
    await saveEventLink(session, resolvedReminder, link);
  }
}
