import type { ReactElement } from 'react';

import { WeekSettingsForm } from '@/components/timesheets/WeekSettingsForm';
import { DetailHeader, QueryBoundary, Screen } from '@/components/ui';
import { usePeriodSettings } from '@/hooks/use-period-settings';
import { text } from '@/locales';

export function WeekSettingsScreen(): ReactElement {
  const { title, subtitle } = text.timesheets.settings;
  return (
    <Screen header={<DetailHeader title={title} subtitle={subtitle} />}>
      <QueryBoundary query={usePeriodSettings()}>
        {(state) => <WeekSettingsForm {...state} />}
      </QueryBoundary>
    </Screen>
  );
}
