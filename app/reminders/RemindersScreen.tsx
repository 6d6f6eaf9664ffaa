import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { CalendarAccessBanner } from '@/components/reminders/CalendarAccessBanner';
import { ReminderList } from '@/components/reminders/ReminderList';
import {
  Button,
  DetailTitle,
  EmptyState,
  NavigationBar,
  QueryBoundary,
  Screen,
  SectionHeader,
  type ButtonAction,
} from '@/components/ui';
import { useReminders } from '@/hooks/use-reminders';
import { text } from '@/locales';
import type { ReminderItem } from '@/store/queries/reminders';

function ReminderSection(props: { title: string; items: ReminderItem[] }): ReactElement | null {
  return props.items.length === 0 ? null : (
    <>
      <SectionHeader title={props.title} count={props.items.length} />
      <ReminderList items={props.items} />
    </>
  );
}

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const labels = text.reminders;
  const query = useReminders();
  const newReminderAction: ButtonAction = {
    label: labels.newReminder,
    icon: 'add',
    onPress: () => navigation.navigate('ReminderEditor'),
  };

  return (
    <Screen
      header={<NavigationBar />}
      footer={query.data?.length ? <Button {...newReminderAction} /> : null}
    >
      <DetailTitle title={labels.title} subtitle={labels.subtitle} />
      <QueryBoundary query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="alarm-outline"
              tone="warning"
              title={labels.emptyTitle}
              message={labels.emptyMessage}
              action={newReminderAction}
            />
          ) : (
            <>
              <CalendarAccessBanner items={items} />
              <ReminderSection
                title={labels.upcoming}
                items={items.filter((item) => item.status !== 'passed')}
              />
              <ReminderSection
                title={labels.passed}
                items={items.filter((item) => item.status === 'passed').reverse()}
              />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
