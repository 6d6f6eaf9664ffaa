import * as Calendar from 'expo-calendar';
import { deleteEventAsync, getEventAsync, updateEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createNativeCalendar } from '@/services/native/calendar';

jest.mock('expo-calendar', () => ({
  AlarmMethod: { ALERT: 'alert' },
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  createCalendar: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  getSourcesSync: jest.fn(),
}));
jest.mock('expo-calendar/legacy', () => ({
  deleteEventAsync: jest.fn(),
  getEventAsync: jest.fn(),
  updateEventAsync: jest.fn(),
}));

const service = createNativeCalendar();
const startsAt = new Date('2027-03-08T08:00:00Z');
const event = { title: 'Pour slab', notes: 'A1210', startsAt, alarmOffsetMinutes: 120 };

function buildCalendar(eventId, overrides = {}) {
  return {
    allowsModifications: true,
    isVisible: true,
    source: { type: 'com.google' },
    createEvent: jest.fn(async () => ({ id: eventId })),
    ...overrides,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  Calendar.getCalendars.mockResolvedValue([]);
  Calendar.createCalendar.mockResolvedValue(buildCalendar('in-new-calendar'));
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('creates an event in the default calendar with an alarm before its start', async () => {
    const calendar = buildCalendar('in-default');
    Calendar.getDefaultCalendarSync.mockReturnValue(calendar);

    expect(await service.createEvent(event, 'default')).toBe('in-default');
    expect(calendar.createEvent).toHaveBeenCalledWith(
      expect.objectContaining({
        startDate: startsAt,
        alarms: [{ relativeOffset: -120, method: 'alert' }],
      }),
    );
  });

  it('creates the local calendar in the local source', async () => {
    Calendar.getSourcesSync.mockReturnValue([
      { id: 'cloud', type: 'caldav' },
      { id: 'phone', type: 'local' },
    ]);

    await service.createEvent(event, 'local');

    expect(Calendar.createCalendar).toHaveBeenCalledWith(
      expect.objectContaining({ sourceId: 'phone', entityType: 'event' }),
    );
  });

  it('never substitutes a cloud source for a missing local one', async () => {
    Calendar.getSourcesSync.mockReturnValue([{ id: 'cloud', type: 'caldav' }]);

    await expect(service.createEvent(event, 'local')).rejects.toThrow('no calendar source');
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('uses the writable primary calendar', async () => {
    Calendar.getCalendars.mockResolvedValue([
      buildCalendar('in-holidays', { isPrimary: true, allowsModifications: false }),
      buildCalendar('in-shared'),
      buildCalendar('in-primary', { isPrimary: true }),
    ]);

    expect(await service.createEvent(event, 'default')).toBe('in-primary');
  });

  it('creates a local calendar when no primary one is writable', async () => {
    expect(await service.createEvent(event, 'default')).toBe('in-new-calendar');
    expect(Calendar.createCalendar.mock.calls[0][0].source.isLocalAccount).toBe(true);
  });

  it('reuses its local calendar instead of the primary one for a local event', async () => {
    Calendar.getCalendars.mockResolvedValue([
      buildCalendar('in-primary', { isPrimary: true }),
      buildCalendar('in-local', { title: 'Workface', source: { isLocalAccount: true } }),
    ]);

    expect(await service.createEvent(event, 'local')).toBe('in-local');
  });
});

it.each([
  ['iOS', 'ERR_EVENT_NOT_FOUND'],
  ['Android', 'E_EVENT_NOT_FOUND'],
])('recognizes a deleted event on %s', async (_, code) => {
  getEventAsync.mockRejectedValue(Object.assign(new Error('Not found'), { code }));

  expect(await service.getEvent('1')).toBeNull();
});

it('does not take another failure for a deleted event', async () => {
  getEventAsync.mockRejectedValue(new Error('Missing permission'));

  await expect(service.getEvent('1')).rejects.toThrow('Missing permission');
});

it('deletes an event only while it exists', async () => {
  getEventAsync
    .mockResolvedValueOnce({ id: '1' })
    .mockRejectedValue(Object.assign(new Error('Not found'), { code: 'E_EVENT_NOT_FOUND' }));

  await service.deleteEvent('1');
  await service.deleteEvent('1');

  expect(deleteEventAsync.mock.calls).toEqual([['1']]);
});

it('moves both ends of an event', async () => {
  await service.updateEvent('1', event);

  expect(updateEventAsync).toHaveBeenCalledWith(
    '1',
    expect.objectContaining({ startDate: startsAt, endDate: new Date('2027-03-08T08:15:00Z') }),
  );
});
