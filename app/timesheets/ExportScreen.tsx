import type { ReactElement } from 'react';

import { PayrollCard } from '@/components/timesheets/export/PayrollCard';
import { PlannerPageCard } from '@/components/timesheets/export/PlannerPageCard';
import { ProgressExportList } from '@/components/timesheets/export/ProgressExportList';
import {
  DetailHeader,
  EmptyState,
  QueryBoundary,
  Screen,
  SectionHeader,
  Text,
} from '@/components/ui';
import { usePeriodSettings } from '@/hooks/use-period-settings';
import { useSession } from '@/hooks/use-session';
import { text } from '@/locales';

export function ExportScreen(): ReactElement {
  const { server } = useSession();
  const settingsQuery = usePeriodSettings();
  const exportText = text.timesheets.export;
  return (
    <Screen header={<DetailHeader title={exportText.title} />}>
      {server ? (
        <>
          <SectionHeader title={exportText.payroll} />
          <QueryBoundary query={settingsQuery}>
            {({ organization }) => <PayrollCard settings={organization} />}
          </QueryBoundary>
          <SectionHeader title={exportText.progress} />
          <Text variant="caption">{exportText.progressHint}</Text>
          <ProgressExportList />
          <SectionHeader title={exportText.webPage} />
          <PlannerPageCard serverAddress={server.api.serverAddress} />
        </>
      ) : (
        <EmptyState
          icon="server-outline"
          tone="info"
          title={exportText.demoTitle}
          message={exportText.demoMessage}
        />
      )}
    </Screen>
  );
}
