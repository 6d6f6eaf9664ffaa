import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EmptyState, NavigationBar, QueryBoundary, Screen } from '@/components/ui';
import { text } from '@/locales';

interface UnavailableRecordScreenProps {
  query: UseQueryResult;
  missingTitle: string;
  missingMessage: string;
}

/** Replaces a record's screen while the record is loading, failed to load, or no longer exists. */
export function UnavailableRecordScreen({
  query,
  missingTitle,
  missingMessage,
}: UnavailableRecordScreenProps): ReactElement {
  const navigation = useNavigation();
  const backAction = {
    label: text.activityDetail.notices.goBack,
    onPress: () => navigation.goBack(),
  };
  return (
    <Screen header={<NavigationBar />}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="eye-off-outline"
            tone="neutral"
            title={missingTitle}
            message={missingMessage}
            action={backAction}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
