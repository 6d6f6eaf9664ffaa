import type { ReactElement } from 'react';

import { Card, Figure, Text } from '@/components/ui';
import { getAlarmTime, validateAlarmTime } from '@/domain/reminders';
import { text } from '@/locales';
import type { ReminderTarget } from '@/store/reminders/targets';
import { formatDateWithWeekday, formatTime, toCalendarDate } from '@/utils/format-date';

import { formatReminderTime } from './format-reminder';

interface AlarmPreviewProps {
  target: ReminderTarget;
  offsetMinutes: number;
}

export function AlarmPreview({ target, offsetMinutes }: AlarmPreviewProps): ReactElement {
  const alarmTime = getAlarmTime(target.time, offsetMinutes);
  const { rings, wouldHaveRung } = text.reminders;
  const hasPassed = validateAlarmTime(alarmTime, new Date()) !== null;
  const day = formatDateWithWeekday(toCalendarDate(alarmTime));
  return (
    <Card variant="inverse">
      <Text variant="label" color={hasPassed ? 'error' : 'onSurface'}>
        {hasPassed ? wouldHaveRung(day) : rings(day)}
      </Text>
      <Figure
        value={formatTime(alarmTime)}
        label={text.reminders.targetTime[target.targetType](formatReminderTime(target.time))}
      />
    </Card>
  );
}
