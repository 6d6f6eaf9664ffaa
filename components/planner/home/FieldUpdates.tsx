import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NetworkError } from '@/api/client';
import type { HistoryEntry } from '@/api/history';
import {
  Avatar,
  Banner,
  ListCard,
  QueryBoundary,
  Row,
  SectionHeader,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { useFieldUpdates } from '@/hooks/use-projects';
import { useActivityOutlines } from '@/hooks/use-wbs';
import { text } from '@/locales';
import { formatDateTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';
import { describeHistoryEntry } from '@/utils/history-description';

const updatesText = text.planner.updates;

function FieldUpdateRow({
  entry,
  wbsName,
}: {
  entry: HistoryEntry;
  wbsName?: string;
}): ReactElement {
  const { navigate } = useNavigation();
  const { title, changes } = describeHistoryEntry(entry);
  const [change] = changes;
  return (
    <Touchable
      onPress={() => navigate('ActivityDetail', { activityId: entry.activityId })}
      style={styles.row}
    >
      <Row gap="md" align="flex-start">
        <Avatar name={entry.userName ?? ''} />
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{entry.activityName}</Text>
          <Text variant="caption">{joinDetails(entry.activityCode, wbsName)}</Text>
          <Text numberOfLines={2}>
            {joinDetails(
              (entry.entity !== 'activity' || !change) && title,
              change && updatesText.change(change),
            )}
          </Text>
          <Text variant="caption">
            {joinDetails(entry.userName, formatDateTime(entry.changedAt))}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

function FieldUpdateList(): ReactElement {
  const query = useFieldUpdates();
  const activityIds = query.data?.entries.map((entry) => entry.activityId) ?? [];
  const activities = useActivityOutlines(activityIds).data ?? [];
  if (!query.data && query.error instanceof NetworkError) {
    return <Banner tone="warning" icon="cloud-offline-outline" message={updatesText.offline} />;
  }
  return (
    <QueryBoundary query={query}>
      {({ entries }) =>
        entries.length === 0 ? (
          <Banner tone="neutral" icon="time-outline" message={updatesText.empty} />
        ) : (
          <ListCard>
            {entries.map((entry) => (
              <FieldUpdateRow
                key={entry.id}
                entry={entry}
                wbsName={activities.find(({ id }) => id === entry.activityId)?.wbsName}
              />
            ))}
          </ListCard>
        )
      }
    </QueryBoundary>
  );
}

export function FieldUpdates(): ReactElement {
  const { isDemo } = useProfile();
  return (
    <>
      <SectionHeader title={updatesText.title} />
      {isDemo ? (
        <Banner tone="neutral" icon="server-outline" message={updatesText.demo} />
      ) : (
        <FieldUpdateList />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
