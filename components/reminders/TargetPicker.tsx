import { useMemo, type ReactElement } from 'react';

import { Dropdown } from '@/components/ui';
import { text } from '@/locales';
import type { ReminderTarget } from '@/store/reminders/targets';
import { joinDetails } from '@/utils/format-text';

import { formatReminderTime } from './format-reminder';

interface TargetPickerProps {
  isTimesheet: boolean;
  targets: ReminderTarget[];
  targetId: string | null;
  error: string | null;
  onChange: (targetId: string) => void;
}

export function TargetPicker(props: TargetPickerProps): ReactElement {
  const { isTimesheet, targets, targetId, error, onChange } = props;
  const labels = text.reminders;
  const options = useMemo(
    () =>
      targets.map((target) => ({
        value: target.targetId,
        label: target.name,
        description: joinDetails(
          target.details,
          text.reminders.targetTime[target.targetType](formatReminderTime(target.time)),
        ),
      })),
    [targets],
  );
  return (
    <Dropdown
      label={isTimesheet ? labels.timesheet : labels.activity}
      emptyMessage={isTimesheet ? labels.noTimesheets : labels.noActivities}
      hint={targets.find((target) => target.targetId === targetId)?.details}
      options={options}
      value={targetId}
      error={error}
      onChange={onChange}
    />
  );
}
