import type { CalendarEvent, CalendarKind, CalendarService } from '@/services/media-services';

export interface FakeCalendar extends CalendarService {
  /** By event id. Deleting an entry stands in for the user deleting the event by hand. */
  events: Map<string, CalendarEvent & { calendarKind: CalendarKind }>;
}

export function createFakeCalendar(): FakeCalendar {
  const events: FakeCalendar['events'] = new Map();

  return {
    events,
    getEvent: async (eventId) => events.get(eventId) ?? null,

    async createEvent(event, calendarKind) {
      const eventId = crypto.randomUUID();
      events.set(eventId, { ...event, calendarKind });
      return eventId;
    },

    async updateEvent(eventId, event) {
      const storedEvent = events.get(eventId);
      if (!storedEvent) {
        throw new Error(`No calendar event has eventId ${eventId}`);
      }
      events.set(eventId, { ...storedEvent, ...event });
    },

    async deleteEvent(eventId) {
      events.delete(eventId);
    },
  };
}
