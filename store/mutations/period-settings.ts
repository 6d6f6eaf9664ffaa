import { inArray } from 'drizzle-orm';

import { addDays } from '@/domain/dates';
import { ORGANIZATION_ID } from '@/domain/natural-keys';
import { validateWeekStartChange } from '@/domain/organization';
import { isPlanner, PLANNER_ONLY } from '@/domain/permissions';
import { TIMESHEET_STATES } from '@/domain/records';
import { assertValid } from '@/domain/rule-violation';
import { isTimesheetEditable, type PeriodSettings } from '@/domain/timesheets';
import { timesheets } from '@/store/database/schema/records';
import { getPeriodSettings, hasAnyHours } from '@/store/queries/timesheet-records';
import type { StoreContext } from '@/store/store-context';

import { createUpdateEdit, saveEdits, type EditBase } from './record-edits';

export interface PeriodSettingsInput {
  settings: PeriodSettings;
  /** The organization that the form opened with. */
  base?: EditBase;
}

/** Outside the demo, the server moves these due dates and a pull brings them. */
async function updateDemoDueDates(context: StoreContext, dueOffsetDays: number): Promise<void> {
  const rows = await context.database
    .select()
    .from(timesheets)
    .where(inArray(timesheets.state, TIMESHEET_STATES.filter(isTimesheetEditable)));
  await saveEdits(
    context,
    rows.map(({ id, periodEnd }) =>
      createUpdateEdit('timesheet', id, { dueDate: addDays(periodEnd, dueOffsetDays) }),
    ),
  );
}

export async function savePeriodSettings(
  context: StoreContext,
  { settings, base }: PeriodSettingsInput,
): Promise<void> {
  const { weekStartDay, timesheetDueOffsetDays } = settings;
  const currentSettings = await getPeriodSettings(context);
  assertValid(isPlanner(context.user) ? null : PLANNER_ONLY);
  assertValid(
    validateWeekStartChange(currentSettings.weekStartDay, weekStartDay, await hasAnyHours(context)),
  );
  await saveEdits(context, [
    createUpdateEdit(
      'organization',
      ORGANIZATION_ID,
      { weekStartDay, timesheetDueOffsetDays },
      base,
    ),
  ]);
  if (context.isDemo) {
    await updateDemoDueDates(context, timesheetDueOffsetDays);
  }
}
