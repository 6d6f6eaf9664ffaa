import { and, eq, gt, inArray } from 'drizzle-orm';
import {
  validateActivePlannerRemains,
  validateResourceDeletion,
  validateResourceLink,
  validateWeekStartChange,
} from '../../../../../domain/organization';
import { TIMESHEET_STATES, type Organization } from '../../../../../domain/records';
import { assertValid } from '../../../../../domain/rule-violation';
import { addDays } from '../../../../../domain/dates';
import { isTimesheetEditable } from '../../../../../domain/timesheets';
import { users } from '../../../db/schema/people';
import { timeEntries, timesheets } from '../../../db/schema/timesheets';
import { authorizePlanner, getNoInitialValues, getReferencedRecord, isSetting } from './checks';
import type { EntityRules, PushContext } from './entity-rules';

/** Without `resourceId`, anyone's hours count. */
async function hasLoggedHours({ writer }: PushContext, resourceId?: string): Promise<boolean> {
  await writer.flush();
  const isOwnEntry = resourceId === undefined ? undefined : eq(timeEntries.resourceId, resourceId);
  const rows = await writer.database
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(and(eq(timeEntries.isDeleted, false), gt(timeEntries.hours, 0), isOwnEntry))
    .limit(1);
  return rows.length > 0;
}

async function updateDueDates(context: PushContext, organization: Organization): Promise<void> {
  const { records, writer } = context;
  const rows = await writer.database
    .select({ id: timesheets.id })
    .from(timesheets)
    .where(inArray(timesheets.state, TIMESHEET_STATES.filter(isTimesheetEditable)));
  await records.load(
    'timesheet',
    'id',
    rows.map((row) => row.id),
  );
  for (const timesheet of records.listLoaded('timesheet')) {
    if (isTimesheetEditable(timesheet.state)) {
      const dueDate = addDays(timesheet.periodEnd, organization.timesheetDueOffsetDays);
      records.updateWithoutVersion('timesheet', timesheet, { dueDate });
    }
  }
}

export const organizationRules: EntityRules<'organization'> = {
  authorize: authorizePlanner,
  async validate(context, { current, next }) {
    if (current) {
      const hasHours = await hasLoggedHours(context);
      assertValid(validateWeekStartChange(current.weekStartDay, next.weekStartDay, hasHours));
    }
  },
  async afterWrite(context, edit) {
    if (isSetting(edit, 'timesheetDueOffsetDays')) {
      await updateDueDates(context, edit.next);
    }
  },
};

export const userRules: EntityRules<'user'> = {
  requiredTextFields: ['name'],
  authorize: authorizePlanner,
  async validate(context, edit) {
    const { records, writer } = context;
    const { current, next } = edit;
    if (isSetting(edit, 'role', 'isLicenseActive')) {
      await writer.flush();
      const planners = await writer.database.select().from(users).where(eq(users.role, 'planner'));
      assertValid(validateActivePlannerRemains(next, planners));
    }
    if (current && isSetting(edit, 'resourceId')) {
      await getReferencedRecord(context, 'resource', next.resourceId);
      const linkedUsers = await records.list('user', 'resourceId', next.resourceId);
      assertValid(
        validateResourceLink({
          isLinkedToOtherUser: linkedUsers.length > 0,
          hasLoggedHours: await hasLoggedHours(context, current.resourceId),
        }),
      );
    }
  },
};

export const resourceRules: EntityRules<'resource'> = {
  requiredTextFields: ['name'],
  getInitialValues: getNoInitialValues,
  authorize: authorizePlanner,
  async validateDeletion({ records }, resource) {
    const linkedUsers = await records.list('user', 'resourceId', resource.id);
    const assignments = await records.list('assignment', 'resourceId', resource.id);
    assertValid(
      validateResourceDeletion({
        isLinkedToUser: linkedUsers.length > 0,
        assignmentCount: assignments.length,
      }),
    );
  },
  async afterWrite({ records }, { next }) {
    if (next.isDeleted) {
      await records.deleteAll('assignmentRule', 'resourceId', next.id);
      await records.deleteAll('assignmentRule', 'sourceResourceId', next.id);
    }
  },
};
