import type { ReactElement } from 'react';

import { Card, Figure, Text } from '@/components/ui';
import { getAlarmTime } from '@/domain/reminders';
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
  return (
    <Card variant="inverse">
      <Text variant="label">
        {text.reminders.rings(formatDateWithWeekday(toCalendarDate(alarmTime)))}
      </Text>

      <Figure
        value={formatTime(alarmTime)}
        label={text.reminders.targetTime[target.targetType](formatReminderTime(target.time))}
      />
    </Card>
  );
}
