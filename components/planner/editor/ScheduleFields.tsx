import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormCard } from '@/components/planner/FormCard';
import { createEnumOptions } from '@/components/planner/options';
import { DateField, FormTextField, SectionHeader, SegmentedControl } from '@/components/ui';
import { validatePlannedDates } from '@/domain/activity-planning';
import { addDays, countDaysBetween, type CalendarDate } from '@/domain/dates';
import { ACTIVITY_TYPES, type ActivityType } from '@/domain/records';
import { text } from '@/locales';
import { calculateDurationHours, type ActivityDraft } from '@/utils/activity-draft';
import { formatNumberForInput } from '@/utils/format-number';
import { validateHoursText } from '@/utils/number-rules';

const editorText = text.planner.activity;
const TYPE_OPTIONS = createEnumOptions(ACTIVITY_TYPES);

export function ScheduleFields({ hoursPerDay }: { hoursPerDay: number }): ReactElement {
  const { control } = useFormContext<ActivityDraft>();
  const { field: type } = useController({ control, name: 'type' });
  const { field: start } = useController({ control, name: 'plannedStart' });
  const { field: finish, fieldState: finishState } = useController({
    control,
    name: 'plannedFinish',
    rules: { validate: (_finish, draft) => validatePlannedDates(draft)?.message ?? true },
  });
  const isMilestone = type.value === 'milestone';

  function changeType(nextType: ActivityType): void {
    type.onChange(nextType);
    if (nextType === 'milestone') {
      finish.onChange(start.value);
    }
  }

  /** A start after the finish moves the finish with it. */
  function changeStart(date: CalendarDate): void {
    start.onChange(date);
    if (isMilestone || date > finish.value) {
      finish.onChange(addDays(date, isMilestone ? 0 : countDaysBetween(start.value, finish.value)));
    }
  }

  return (
    <>
      <SectionHeader title={editorText.schedule} />
      <FormCard>
        <SegmentedControl
          label={editorText.type}
          options={TYPE_OPTIONS}
          value={type.value}
          onChange={changeType}
        />
        <DateField
          label={isMilestone ? editorText.milestoneDate : editorText.plannedStart}
          value={start.value}
          onChange={changeStart}
        />
        {!isMilestone && (
          <>
            <DateField
              label={editorText.plannedFinish}
              value={finish.value}
              minimumDate={start.value}
              error={finishState.error?.message}
              onChange={finish.onChange}
            />
            <FormTextField
              control={control}
              name="durationText"
              rules={{
                validate: (hoursText, draft) =>
                  draft.type === 'milestone' ||
                  hoursText.trim() === '' ||
                  validateHoursText(hoursText),
              }}
              label={editorText.duration}
              hint={editorText.durationHint}
              placeholder={formatNumberForInput(
                calculateDurationHours(start.value, finish.value, hoursPerDay),
              )}
              unit={text.common.hourUnit}
              keyboardType="decimal-pad"
            />
          </>
        )}
      </FormCard>
    </>
  );
}
