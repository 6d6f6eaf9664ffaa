import type { ReactElement } from 'react';

import { SectionHeader, SegmentedControl } from '@/components/ui';
import type { ReminderTargetType } from '@/domain/reminders';
import type { ReminderForm } from '@/hooks/use-reminder-form';
import { text } from '@/locales';

import { AlarmPreview } from './AlarmPreview';
import { OffsetCard } from './OffsetCard';
import { TargetPicker } from './TargetPicker';

const ACTIVITY_TARGET_TYPES: ReminderTargetType[] = ['activity_start', 'activity_finish'];
const ALL_TARGET_TYPES: ReminderTargetType[] = [...ACTIVITY_TARGET_TYPES, 'timesheet_due'];

interface ReminderFieldsProps {
  form: ReminderForm;
  isTargetFixed: boolean;
}

export function ReminderFields({ form, isTargetFixed }: ReminderFieldsProps): ReactElement {
  const { values, target, offsetMinutes, changeValues } = form;
  const labels = text.reminders;
  const isTimesheet = values.targetType === 'timesheet_due';
  const targetTypes = isTargetFixed ? ACTIVITY_TARGET_TYPES : ALL_TARGET_TYPES;
  return (
    <>
      {!(isTargetFixed && isTimesheet) && (
        <>
          <SectionHeader title={labels.remindBefore} />
          <SegmentedControl
            label={labels.remindBefore}
            options={targetTypes.map((value) => ({ value, label: labels.targetType[value] }))}
            value={values.targetType}
            onChange={(targetType) => changeValues({ targetType })}
          />
        </>
      )}
      {!isTargetFixed && (
        <TargetPicker
          isTimesheet={isTimesheet}
          targets={form.targetsQuery.data ?? []}
          targetId={values.targetId}
          error={form.targetError}
          onChange={(targetId) => changeValues({ targetId })}
        />
      )}
      <SectionHeader title={labels.offset} />
      <OffsetCard
        amountText={values.amountText}
        unit={values.unit}
        error={form.offsetError}
        onChangeAmount={(amountText) => changeValues({ amountText })}
        onChangeUnit={(unit) => changeValues({ unit })}
      />
      {target && offsetMinutes !== null && (
        <AlarmPreview target={target} offsetMinutes={offsetMinutes} />
      )}
    </>
  );
}
