import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useCalendarAccess } from '@/hooks/use-reminders';
import { text } from '@/locales';
import type { ReminderItem } from '@/store/queries/reminders';

/** Explains why some of `items` are not scheduled, when the cause is the permission. */
export function CalendarAccessBanner({ items }: { items: ReminderItem[] }): ReactElement | null {
  const { isGranted, requestAccess } = useCalendarAccess();
  if (isGranted !== false || !items.some((item) => item.status === 'not_scheduled')) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="calendar"
      message={text.reminders.calendarOff}
      detail={text.reminders.calendarOffDetail}
      action={{ label: text.reminders.allowCalendar, onPress: requestAccess }}
    />
  );
}
