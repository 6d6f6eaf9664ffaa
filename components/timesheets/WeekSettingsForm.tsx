import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button, Card, DiscardSheet, Dropdown, FieldError, Stack, Text } from '@/components/ui';
import { DAYS_PER_WEEK, getWeekday, listDays } from '@/domain/dates';
import { MAX_DUE_OFFSET_DAYS } from '@/domain/organization';
import { getPeriod, type PeriodSettings } from '@/domain/timesheets';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSavePeriodSettings, type PeriodSettingsState } from '@/hooks/use-period-settings';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import { formatDateRange, formatDateWithWeekday, formatWeekday } from '@/utils/format-date';

const ANY_MONDAY = '2024-01-01';

const WEEKDAY_OPTIONS = listDays(ANY_MONDAY, DAYS_PER_WEEK).map((day) => ({
  value: getWeekday(day),
  label: formatWeekday(day, 'long'),
}));

const DUE_OFFSET_OPTIONS = Array.from({ length: MAX_DUE_OFFSET_DAYS + 1 }, (_, dayCount) => ({
  value: dayCount,
  label: text.timesheets.settings.formatDueOffset(dayCount),
}));

export function WeekSettingsForm({
  organization,
  isWeekStartLocked,
}: PeriodSettingsState): ReactElement {
  const navigation = useNavigation();
  const { today, isLicenseInactive } = useProfile();
  const [base] = useState(organization);
  const { control, formState } = useForm<PeriodSettings>({ defaultValues: base });
  const weekStart = useController({ control, name: 'weekStartDay' }).field;
  const dueOffset = useController({ control, name: 'timesheetDueOffsetDays' }).field;
  const guard = useDiscardGuard(formState.isDirty);
  const { save, isSaving, saveError } = useSavePeriodSettings();
  const settings = { weekStartDay: weekStart.value, timesheetDueOffsetDays: dueOffset.value };
  const period = getPeriod(today, settings);
  const settingsText = text.timesheets.settings;

  function saveSettings(): void {
    save({ settings, base }, () => {
      guard.allowLeaving();
      navigation.goBack();
    });
  }

  return (
    <>
      <Card variant="inverse">
        <Stack gap="xs">
          <Text variant="label">{text.timesheets.periods.thisWeek}</Text>
          <Text variant="detailTitle">{formatDateRange(period.periodStart, period.periodEnd)}</Text>
          <Text variant="caption">
            {text.timesheets.due(formatDateWithWeekday(period.dueDate))}
          </Text>
        </Stack>
      </Card>
      <Card>
        <Dropdown
          label={settingsText.firstWeekday}
          hint={isWeekStartLocked ? settingsText.firstWeekdayLocked : settingsText.firstWeekdayHint}
          isDisabled={isWeekStartLocked || isLicenseInactive}
          options={WEEKDAY_OPTIONS}
          value={weekStart.value}
          onChange={weekStart.onChange}
        />
        <Dropdown
          label={settingsText.dueOffset}
          isDisabled={isLicenseInactive}
          options={DUE_OFFSET_OPTIONS}
          value={dueOffset.value}
          onChange={dueOffset.onChange}
        />
        <FieldError message={saveError} />
        <Button
          label={text.common.save}
          isDisabled={!formState.isDirty}
          isLoading={isSaving}
          onPress={saveSettings}
        />
      </Card>
      <DiscardSheet guard={guard} />
    </>
  );
}
