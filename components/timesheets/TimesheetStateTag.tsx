import type { ReactElement } from 'react';

import { Tag, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { TimesheetState } from '@/domain/records';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { text } from '@/locales';
import type { TimesheetSummary } from '@/store/queries/timesheet-summaries';

export interface StateAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

const APPEARANCE_BY_STATE: Record<TimesheetState | 'overdue', StateAppearance> = {
  open: { label: text.timesheets.state.open, tone: 'neutral', icon: 'ellipse-outline' },
  submitted: { label: text.timesheets.state.submitted, tone: 'info', icon: 'paper-plane' },
  approved: { label: text.timesheets.state.approved, tone: 'success', icon: 'checkmark' },
  rejected: { label: text.timesheets.state.rejected, tone: 'error', icon: 'arrow-undo' },
  overdue: { label: text.timesheets.overdue, tone: 'error', icon: 'alert-circle' },
};

export function getStateAppearance({
  state,
  isOverdue,
}: Pick<TimesheetSummary, 'state' | 'isOverdue'>): StateAppearance {
  return APPEARANCE_BY_STATE[isOverdue && state === 'open' ? 'overdue' : state];
}

export function useStateAppearance(timesheet: TimesheetSummary): StateAppearance {
  const canSync = useSyncStatus((status) => status.failure === null);
  if (timesheet.isSubmitPending) {
    return canSync
      ? { label: text.timesheets.submitting, tone: 'info', icon: 'sync' }
      : { label: text.timesheets.willSubmit, tone: 'warning', icon: 'cloud-offline-outline' };
  }
  return getStateAppearance(timesheet);
}

export function TimesheetStateTag({ timesheet }: { timesheet: TimesheetSummary }): ReactElement {
  return <Tag {...useStateAppearance(timesheet)} />;
}
