import type { ReactElement } from 'react';
import { useController, type Control, type UseControllerProps } from 'react-hook-form';

import { FormCard } from '@/components/planner/FormCard';
import { Dropdown, FormTextField, Row, Stack } from '@/components/ui';
import type { TimeOfDay } from '@/domain/dates';
import { MAX_DAILY_HOURS, parseHours } from '@/domain/hours';
import { text } from '@/locales';
import { formatTimeOfDay } from '@/utils/format-date';

import type { ProjectDraft } from './project-draft';

const projectText = text.planner.project;

const HALF_HOURS: TimeOfDay[] = Array.from({ length: 24 }, (_, hour) =>
  ['00', '30'].map((minutes) => `${String(hour).padStart(2, '0')}:${minutes}`),
).flat();

function validateHoursPerDay(hoursText: string): string | true {
  const hours = parseHours(hoursText);
  return (hours > 0 && hours <= MAX_DAILY_HOURS) || projectText.hoursPerDayRange;
}

/** A workday that ends at `00:00` runs until midnight. */
function validateWorkdayOrder({ workdayStartTime, workdayEndTime }: ProjectDraft): string | true {
  return (
    workdayEndTime > workdayStartTime || workdayEndTime === '00:00' || projectText.workdayOrder
  );
}

interface TimeFieldProps {
  control: Control<ProjectDraft>;
  name: 'workdayStartTime' | 'workdayEndTime';
  label: string;
  rules?: UseControllerProps<ProjectDraft, 'workdayStartTime' | 'workdayEndTime'>['rules'];
}

function TimeField({ control, name, label, rules }: TimeFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  // An imported time can lie between two half hours.
  const times = [...new Set([...HALF_HOURS, field.value])].sort();
  const options = times.map((time) => ({ value: time, label: formatTimeOfDay(time) }));
  return (
    <Stack isFlexible>
      <Dropdown
        label={label}
        options={options}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </Stack>
  );
}

export function WorkdayFields({ control }: { control: Control<ProjectDraft> }): ReactElement {
  return (
    <FormCard>
      <Row align="flex-start">
        <TimeField
          control={control}
          name="workdayStartTime"
          label={projectText.workdayStart}
          rules={{ deps: 'workdayEndTime' }}
        />
        <TimeField
          control={control}
          name="workdayEndTime"
          label={projectText.workdayEnd}
          rules={{ validate: (_time, draft) => validateWorkdayOrder(draft) }}
        />
      </Row>
      <FormTextField
        control={control}
        name="hoursPerDayText"
        rules={{ validate: validateHoursPerDay }}
        label={projectText.hoursPerDay}
        hint={projectText.workdayHint}
        unit={text.common.hourUnit}
        keyboardType="decimal-pad"
      />
    </FormCard>
  );
}
