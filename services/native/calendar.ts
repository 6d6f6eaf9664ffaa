import { addMinutes } from 'date-fns/addMinutes';
import * as Calendar from 'expo-calendar';
// On iOS an event's id is its calendarItemIdentifier. These functions look it up as that, whereas
// `ExpoCalendarEvent.get` looks it up as an eventIdentifier.
import {
  deleteEventAsync,
  getEventAsync,
  updateEventAsync,
  type Event,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent, CalendarKind, CalendarService } from '@/services/media-services';

const LOCAL_CALENDAR_TITLE = 'Workface';
const LOCAL_CALENDAR_COLOR = '#5B3FE0';
const EVENT_DURATION_MINUTES = 15;

/** The codes of iOS and of Android. */
const EVENT_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

function isLocalSource(source: Calendar.Source | undefined): boolean {
  return source?.isLocalAccount === true || source?.type === Calendar.SourceType.LOCAL;
}

function createLocalCalendar(): Promise<Calendar.ExpoCalendar> {
  const appearance = { title: LOCAL_CALENDAR_TITLE, color: LOCAL_CALENDAR_COLOR };
  if (Platform.OS === 'android') {
    return Calendar.createCalendar({
      ...appearance,
      name: LOCAL_CALENDAR_TITLE,
      ownerAccount: LOCAL_CALENDAR_TITLE,
      accessLevel: Calendar.CalendarAccessLevel.OWNER,
      source: { name: LOCAL_CALENDAR_TITLE, type: Calendar.SourceType.LOCAL, isLocalAccount: true },
    });
  }
  // Without a sourceId, iOS would create the calendar in the default account.
  const sourceId = Calendar.getSourcesSync().find(isLocalSource)?.id;
  if (!sourceId) {
    throw new Error('getSourcesSync returned no calendar source of type "local"');
  }
  return Calendar.createCalendar({
    ...appearance,
    entityType: Calendar.EntityTypes.EVENT,
    sourceId,
  });
}

async function selectCalendar(kind: CalendarKind): Promise<Calendar.ExpoCalendar> {
  if (kind === 'default' && Platform.OS === 'ios') {
    return Calendar.getDefaultCalendarSync();
  }
  // Without an entity type, iOS also requires the Reminders permission.
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  // Android rings no alarm for a hidden calendar, and a secondary one can be shared with others.
  const primaryCalendar = writableCalendars.find(
    (calendar) => calendar.isPrimary && calendar.isVisible,
  );
  if (kind === 'default' && primaryCalendar) {
    return primaryCalendar;
  }
  const localCalendar = writableCalendars.find(
    (calendar) => calendar.title === LOCAL_CALENDAR_TITLE && isLocalSource(calendar.source),
  );
  return localCalendar ?? createLocalCalendar();
}

function isEventNotFoundError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && EVENT_NOT_FOUND_CODES.includes(String(error.code))
  );
}

async function findEvent(eventId: string): Promise<Event | null> {
  try {
    return await getEventAsync(eventId);
  } catch (error) {
    if (isEventNotFoundError(error)) {
      return null;
    }
    throw error;
  }
}

function convertEvent(event: CalendarEvent): Partial<Event> {
  return {
    title: event.title,
    notes: event.notes,
    startDate: event.startsAt,
    endDate: addMinutes(event.startsAt, EVENT_DURATION_MINUTES),
    alarms: [{ relativeOffset: -event.alarmOffsetMinutes, method: Calendar.AlarmMethod.ALERT }],
  };
}

export function createNativeCalendar(): CalendarService {
  return {
    async getEvent(eventId) {
      const event = await findEvent(eventId);
      return event && { title: event.title, startsAt: new Date(event.startDate) };
    },

    async createEvent(event, calendarKind) {
      const calendar = await selectCalendar(calendarKind);
      return (await calendar.createEvent(convertEvent(event))).id;
    },

    async updateEvent(eventId, event) {
      await updateEventAsync(eventId, convertEvent(event));
    },

    async deleteEvent(eventId) {
      if (await findEvent(eventId)) {
        await deleteEventAsync(eventId);
      }
    },
  };
}
