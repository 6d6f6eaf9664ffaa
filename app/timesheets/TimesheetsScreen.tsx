import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { HeaderActions } from '@/components/shell/HeaderActions';
import { CurrentWeekCard } from '@/components/timesheets/CurrentWeekCard';
import { AttentionCard, PeriodRow } from '@/components/timesheets/PeriodItems';
import {
  Button,
  ListCard,
  PageHeader,
  QueryBoundary,
  Screen,
  SectionHeader,
} from '@/components/ui';
import type { Period } from '@/domain/timesheets';
import { usePullToRefresh } from '@/hooks/use-sync-status';
import { useOwnTimesheets } from '@/hooks/use-timesheets';
import { text } from '@/locales';

const WEEKS_PER_PAGE = 6;

export function TimesheetsScreen(): ReactElement {
  const navigation = useNavigation();
  const [earlierWeekCount, setEarlierWeekCount] = useState(WEEKS_PER_PAGE);
  const query = useOwnTimesheets(earlierWeekCount);
  const refreshProps = usePullToRefresh();
  const { periods } = text.timesheets;

  function openTimesheet({ periodStart }: Period): void {
    navigation.navigate('Timesheet', { periodStart });
  }

  return (
    <Screen refreshControl={<RefreshControl {...refreshProps} />}>
      <PageHeader title={text.timesheets.title} actions={<HeaderActions />} />
      <QueryBoundary query={query}>
        {({ current, currentDayHours, needingAttention, earlier }) => (
          <>
            <CurrentWeekCard
              timesheet={current}
              dayHours={currentDayHours}
              onOpen={() => openTimesheet(current)}
            />
            {needingAttention.length > 0 && <SectionHeader title={periods.needsAttention} />}
            {needingAttention.map((timesheet) => (
              <AttentionCard
                key={timesheet.id}
                timesheet={timesheet}
                onOpen={() => openTimesheet(timesheet)}
              />
            ))}
            {earlier.length > 0 && <SectionHeader title={periods.earlier} />}
            <ListCard>
              {earlier.map((timesheet) => (
                <PeriodRow
                  key={timesheet.id}
                  timesheet={timesheet}
                  onOpen={() => openTimesheet(timesheet)}
                />
              ))}
            </ListCard>
            <Button
              variant="text"
              label={periods.showEarlier}
              onPress={() => setEarlierWeekCount(earlierWeekCount + WEEKS_PER_PAGE)}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
