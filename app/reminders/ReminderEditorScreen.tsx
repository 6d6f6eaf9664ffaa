import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { CalendarAccessBanner } from '@/components/reminders/CalendarAccessBanner';
import { formatReminderTime } from '@/components/reminders/format-reminder';
import { ReminderFields } from '@/components/reminders/ReminderFields';
import { ReminderList } from '@/components/reminders/ReminderList';
import {
  Button,
  DetailTitle,
  EmptyState,
  FieldError,
  NavigationBar,
  QueryBoundary,
  Screen,
  SectionHeader,
} from '@/components/ui';
import { useReminderForm } from '@/hooks/use-reminder-form';
import { useReminders } from '@/hooks/use-reminders';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { text } from '@/locales';
import type { ReminderItem } from '@/store/queries/reminders';
import { joinDetails } from '@/utils/format-text';

/** Opened for one activity or timesheet, it stays open and lists that target's reminders. */
export function ReminderEditorScreen({
  navigation,
  route,
}: ScreenProps<'ReminderEditor'>): ReactElement {
  const fixedKey = route.params ?? null;
  const labels = text.reminders;
  const { haptics } = useServices();
  const showToast = useToast();

  function confirmAddition(item: ReminderItem | null): void {
    haptics.playConfirmation();
    showToast(
      item?.status === 'scheduled'
        ? { message: labels.added(formatReminderTime(item.alarmTime)), icon: 'alarm-outline' }
        : { message: labels.addedNotScheduled, icon: 'notifications-off-outline' },
    );
    if (!fixedKey) {
      navigation.goBack();
    }
  }

  const form = useReminderForm(fixedKey, confirmAddition);
  const { target } = form;
  const items = (useReminders().data ?? []).filter(
    (item) => item.target.targetId === fixedKey?.targetId,
  );
  const isAvailable = !fixedKey || (target !== undefined && !target.isClosed);
  const closedMessage =
    fixedKey?.targetType === 'timesheet_due' ? labels.timesheetClosed : labels.activityClosed;

  const footer = isAvailable && (
    <>
      <FieldError message={form.saveError} />
      <Button label={labels.addReminder} isLoading={form.isSaving} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen header={<NavigationBar />} footer={footer}>
      <DetailTitle
        title={labels.newReminder}
        subtitle={fixedKey && target ? joinDetails(target.name, target.details) : undefined}
      />
      <QueryBoundary query={form.targetsQuery}>
        {() =>
          isAvailable ? (
            <ReminderFields form={form} isTargetFixed={fixedKey !== null} />
          ) : (
            <EmptyState
              icon="notifications-off-outline"
              tone="neutral"
              title={target ? closedMessage : labels.targetMissing}
            />
          )
        }
      </QueryBoundary>
      {items.length > 0 && (
        <>
          <SectionHeader title={labels.existing} count={items.length} />
          <CalendarAccessBanner items={items} />
          <ReminderList items={items} isTargetShown={false} />
        </>
      )}
    </Screen>
  );
}
