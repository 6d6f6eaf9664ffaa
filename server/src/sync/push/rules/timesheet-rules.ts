import type { CalendarDate } from '../../../../../domain/dates';
import { sumHours } from '../../../../../domain/hours';
import {
  getTimeEntryKey,
  getTimesheetKey,
  ORGANIZATION_ID,
} from '../../../../../domain/natural-keys';
import { NOT_ASSIGNED } from '../../../../../domain/permissions';
import type { TimeEntry, Timesheet } from '../../../../../domain/records';
import { assertValid, type RuleViolation } from '../../../../../domain/rule-violation';
import {
  getPeriod,
  validateConfirmedEntries,
  validateTimeEntryEdit,
  validateTimesheetTransition,
} from '../../../../../domain/timesheets';
import { getNaturalId } from '../../natural-id';
import { assertRule, authorizePlanner, getReferencedRecord, isAssigned } from './checks';
import type { EntityRules, PushContext } from './entity-rules';

const NOT_OWN_TIMESHEET: RuleViolation = {
  code: 'not_owner',
  message: 'You can change only your own timesheet',
};

const PERIOD_MISMATCH: RuleViolation = {
  code: 'period_mismatch',
  message: 'The timesheet week has changed. Enter the hours again',
};

const NO_REVIEW = {
  reviewerComment: null,
  reviewedBy: null,
  reviewedByName: null,
  reviewedAt: null,
};

/** The actor's timesheet for the period of `day`, as it is before anyone stores it. */
async function buildOpenTimesheet(context: PushContext, day: CalendarDate): Promise<Timesheet> {
  const { resourceId } = context.actor;
  const period = getPeriod(
    day,
    await getReferencedRecord(context, 'organization', ORGANIZATION_ID),
  );
  return {
    id: getNaturalId(getTimesheetKey(resourceId, period.periodStart)),
    version: 0,
    versionId: null,
    isDeleted: false,
    resourceId,
    ...period,
    state: 'open',
    submittedAt: null,
    ...NO_REVIEW,
  };
}

export const timesheetRules: EntityRules<'timesheet'> = {
  immutableFields: ['periodStart'],
  getInitialValues: (context, { periodStart }) =>
    periodStart ? buildOpenTimesheet(context, periodStart) : {},
  authorize(context, { patch, next }) {
    if (patch.state === 'submitted') {
      assertRule(next.resourceId === context.actor.resourceId, NOT_OWN_TIMESHEET);
    } else {
      authorizePlanner(context);
    }
  },
  async validate(context, { patch, current, next }) {
    const { state, confirmedEntries, reviewerComment = null } = patch;
    assertRule(state !== undefined, { code: 'invalid_change', message: 'The change has no state' });
    assertValid(validateTimesheetTransition(current?.state ?? 'open', state, reviewerComment));
    if (!current) {
      const { id, periodStart } = await buildOpenTimesheet(context, next.periodStart);
      assertRule(next.id === id && next.periodStart === periodStart, PERIOD_MISMATCH);
    }
    if (state === 'submitted') {
      assertRule(confirmedEntries !== undefined, {
        code: 'invalid_change',
        message: 'The change does not list the confirmed hours',
      });
      const entries = await context.records.list('timeEntry', 'timesheetId', next.id);
      assertValid(validateConfirmedEntries(confirmedEntries, entries));
    }
  },
  resolveValues({ actor, writer }, { patch, next: { state } }) {
    if (state === 'submitted') {
      return { state, submittedAt: writer.now, ...NO_REVIEW };
    }
    return {
      state,
      reviewerComment: patch.reviewerComment ?? null,
      reviewedBy: actor.id,
      reviewedByName: actor.name,
      reviewedAt: writer.now,
    };
  },
  async afterWrite({ records, staleUnitsActivityIds }, { current, next }) {
    if (next.state === 'approved' || current?.state === 'approved') {
      for (const entry of await records.list('timeEntry', 'timesheetId', next.id)) {
        staleUnitsActivityIds.add(entry.activityId);
      }
    }
  },
};

async function validateEntryHours(
  context: PushContext,
  entry: TimeEntry,
  hours: number,
): Promise<void> {
  const timesheet = await context.records.find('timesheet', entry.timesheetId);
  const entries = await context.records.list('timeEntry', 'timesheetId', entry.timesheetId);
  assertValid(
    validateTimeEntryEdit({
      hours,
      otherHoursOnDay: sumHours(
        entries.filter(({ id, day }) => day === entry.day && id !== entry.id),
      ),
      timesheetState: timesheet?.state ?? 'open',
      isAssigned: await isAssigned(context, entry.activityId),
    }),
  );
}

export const timeEntryRules: EntityRules<'timeEntry'> = {
  immutableFields: ['timesheetId', 'activityId', 'day'],
  getNaturalKey: (entry) => getTimeEntryKey(entry.timesheetId, entry.activityId, entry.day),
  async getInitialValues({ actor, records }, { activityId }) {
    const activity = activityId ? await records.find('activity', activityId) : null;
    // `validate` refuses an entry whose activity is missing.
    const { code = '', name = '' } = activity ?? {};
    return { resourceId: actor.resourceId, activityCode: code, activityName: name };
  },
  async authorize({ actor, records }, { next }) {
    const timesheet = await records.find('timesheet', next.timesheetId);
    assertRule((timesheet ?? next).resourceId === actor.resourceId, NOT_OWN_TIMESHEET);
  },
  async validate(context, { current, next }) {
    await validateEntryHours(context, next, next.hours);
    const timesheet = await buildOpenTimesheet(context, next.day);
    assertRule(next.timesheetId === timesheet.id, PERIOD_MISMATCH);
    if (!current) {
      // A new entry copies the activity's name, so even one of 0 hours needs the assignment.
      assertRule(await isAssigned(context, next.activityId), NOT_ASSIGNED);
    }
  },
  validateDeletion: (context, entry) => validateEntryHours(context, entry, 0),
  async afterWrite(context, { next }) {
    if (!(await context.records.find('timesheet', next.timesheetId))) {
      context.records.createWithoutVersion(
        'timesheet',
        await buildOpenTimesheet(context, next.day),
      );
    }
  },
};
