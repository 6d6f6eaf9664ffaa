import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatActivityPath } from '@/components/activities/activity-row';
import { MapListHeader } from '@/components/map/MapListHeader';
import { HeaderActions } from '@/components/shell/HeaderActions';
import {
  ListCardItem,
  ListRow,
  PageHeader,
  QueryBoundary,
  Screen,
  Stack,
  useListContentStyle,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useActivityMap } from '@/hooks/use-activity-map';
import { usePullToRefresh } from '@/hooks/use-sync-status';
import { text } from '@/locales';
import { joinDetails } from '@/utils/format-text';

export function MapScreen(): ReactElement {
  const navigation = useNavigation();
  const { query, loadMore } = useActivityMap(useIsFocused());
  const refreshProps = usePullToRefresh();
  const contentStyle = useListContentStyle();
  const activities = query.data?.unlocatedActivities ?? [];

  const header = (
    <Stack>
      <PageHeader title={text.map.title} actions={<HeaderActions />} />
      <QueryBoundary query={query}>{(map) => <MapListHeader map={map} />}</QueryBoundary>
    </Stack>
  );
  return (
    <Screen isScrollable={false}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        data={activities}
        keyExtractor={(activity) => activity.id}
        renderItem={({ item: activity, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === activities.length - 1}>
            <ListRow
              title={activity.name}
              subtitle={joinDetails(formatActivityPath(activity), activity.locationText)}
              onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
            />
          </ListCardItem>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
