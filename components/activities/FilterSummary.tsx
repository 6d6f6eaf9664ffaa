import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { ActivityFilters } from '@/domain/activity-filters';
import { useActivityFilters } from '@/hooks/use-activity-filters';
import { text } from '@/locales';
import { joinDetails } from '@/utils/format-text';

function formatFilters(filters: ActivityFilters): string {
  return joinDetails(
    filters.isStarred && text.activities.filters.starred,
    filters.isMine && text.activities.filters.mine,
    filters.project?.label,
    filters.due && text.activities.dueFilters[filters.due],
    filters.status && text.common.activityStatus[filters.status],
    filters.wbs?.label,
    filters.location?.label,
    filters.primaryResource?.label,
  );
}

/** Names the filters in effect, because their chips can be scrolled out of view. */
export function FilterSummary(): ReactElement | null {
  const { filters, clearFilters } = useActivityFilters();
  const summary = formatFilters(filters);
  if (summary === '') {
    return null;
  }
  return (
    <Row gap="md" style={styles.summary}>
      <Text variant="caption" numberOfLines={2} style={styles.filters}>
        {text.activities.filteredBy(summary)}
      </Text>
      <Touchable onPress={clearFilters} style={styles.clearButton}>
        <Text variant="captionStrong">{text.activities.clearAll}</Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: -SPACING.sm },
  filters: { flex: 1 },
  clearButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
