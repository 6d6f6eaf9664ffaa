import { TIMESHEET_STATES } from '@/domain/records';
import { isTimesheetOverdue } from '@/domain/timesheet-status';
import {
  calculateActualUnits,
  DEFAULT_PERIOD_SETTINGS,
  getPeriod,
  validateConfirmedEntries,
  validateTimeEntryEdit,
  validateTimesheetTransition,
} from '@/domain/timesheets';

describe('getPeriod', () => {
  it('spans the new year when the week starts on Thursday', () => {
    expect(getPeriod('2027-01-04', { weekStartDay: 4, timesheetDueOffsetDays: 2 })).toEqual({
      periodStart: '2026-12-31',
      periodEnd: '2027-01-06',
      dueDate: '2027-01-08',
    });
  });

  it.each(['2027-01-11', '2027-01-17'])('includes the boundary day %s', (day) => {
    expect(getPeriod(day, DEFAULT_PERIOD_SETTINGS).periodStart).toBe('2027-01-11');
  });

  it('starts on a Sunday that changes the clocks', () => {
    expect(getPeriod('2027-03-14', { weekStartDay: 0, timesheetDueOffsetDays: 0 })).toEqual({
      periodStart: '2027-03-14',
      periodEnd: '2027-03-20',
      dueDate: '2027-03-20',
    });
  });
});

describe('validateTimeEntryEdit', () => {
  const edit = { hours: 8, otherHoursOnDay: 0, timesheetState: 'open', isAssigned: true } as const;

  it.each([
    ['hours on an open timesheet', {}],
    ['hours on a rejected timesheet', { timesheetState: 'rejected' }],
    ['hours that fill the day', { otherHoursOnDay: 16 }],
    ['clearing after unassignment', { hours: 0, isAssigned: false }],
  ] as const)('accepts %s', (_description, overrides) => {
    expect(validateTimeEntryEdit({ ...edit, ...overrides })).toBeNull();
  });

  it.each([
    [{ timesheetState: 'submitted' }, 'timesheet_not_editable'],
    [{ timesheetState: 'approved', hours: 0 }, 'timesheet_not_editable'],
    [{ isAssigned: false }, 'not_assigned'],
    [{ hours: 7.3 }, 'not_quarter_hour'],
    [{ otherHoursOnDay: 16.25 }, 'daily_total_exceeded'],
  ] as const)('refuses %j with %s', (overrides, expectedCode) => {
    expect(validateTimeEntryEdit({ ...edit, ...overrides })?.code).toBe(expectedCode);
  });
});

describe('validateTimesheetTransition', () => {
  it('allows exactly the transitions of the workflow', () => {
    const allowedTransitions = TIMESHEET_STATES.flatMap((current) =>
      TIMESHEET_STATES.filter(
        (next) => !validateTimesheetTransition(current, next, 'Check Monday'),
      ).map((next) => `${current} > ${next}`),
    );

    expect(allowedTransitions).toEqual([
      'open > submitted',
      'submitted > approved',
      'submitted > rejected',
      'approved > rejected',
      'rejected > submitted',
    ]);
  });

  it.each([null, '', ' \n'])('refuses a rejection with the comment %j', (comment) => {
    expect(validateTimesheetTransition('submitted', 'rejected', comment)?.code).toBe(
      'comment_required',
    );
  });
});

describe('validateConfirmedEntries', () => {
  const monday = { id: 'monday', hours: 8 };
  const tuesday = { id: 'tuesday', hours: 4 };

  it('ignores the order and entries of 0 hours', () => {
    expect(
      validateConfirmedEntries([monday, tuesday], [{ id: 'friday', hours: 0 }, tuesday, monday]),
    ).toBeNull();
  });

  it.each([
    ['an added entry', [monday, tuesday]],
    ['a removed entry', []],
    ['other hours', [{ ...monday, hours: 7.75 }]],
    ['the same hours on another day', [{ ...tuesday, hours: 8 }]],
  ])('refuses %s', (_description, storedEntries) => {
    expect(validateConfirmedEntries([monday], storedEntries)?.code).toBe('entries_changed');
  });
});

describe('calculateActualUnits', () => {
  it('adds approved hours to the first imported units', () => {
    expect(
      calculateActualUnits({ firstImportedUnits: 40, latestImportedUnits: 40, approvedHours: 8 }),
    ).toBe(48);
  });

  it('does not count hours again after an import has brought them back', () => {
    expect(
      calculateActualUnits({ firstImportedUnits: 40, latestImportedUnits: 48, approvedHours: 8 }),
    ).toBe(48);
  });

  it('takes a later import that reports more', () => {
    expect(
      calculateActualUnits({ firstImportedUnits: 40, latestImportedUnits: 60, approvedHours: 8 }),
    ).toBe(60);
  });
});

describe('isTimesheetOverdue', () => {
  const timesheet = { state: 'open', periodEnd: '2027-01-10', dueDate: '2027-01-11' } as const;

  it('is false on the due date', () => {
    expect(isTimesheetOverdue(timesheet, '2027-01-04', '2027-01-11')).toBe(false);
  });

  it.each([
    ['open', true],
    ['rejected', true],
    ['submitted', false],
    ['approved', false],
  ] as const)('for the state %s is %s after the due date', (state, expected) => {
    expect(isTimesheetOverdue({ ...timesheet, state }, '2027-01-04', '2027-01-12')).toBe(expected);
  });

  it.each([null, '2027-01-11'])('is false when the first logged day is %s', (firstLoggedDay) => {
    expect(isTimesheetOverdue(timesheet, firstLoggedDay, '2027-02-01')).toBe(false);
  });
});
