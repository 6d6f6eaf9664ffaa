import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';

import { ListRow, QueryBoundary, SearchField, Sheet, Text } from '@/components/ui';
import { useActivitySearch } from '@/hooks/use-wbs';
import { text } from '@/locales';
import type { ActivityOutline } from '@/store/queries/wbs';
import { formatDateRange } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

interface ActivityPickerSheetProps {
  title: string;
  projectId: string;
  excludedId: string;
  onSelect: (activity: ActivityOutline) => void;
  onClose: () => void;
  /** A sheet that opens above this one. */
  children?: ReactNode;
}

export function ActivityPickerSheet({
  title,
  projectId,
  excludedId,
  onSelect,
  onClose,
  children,
}: ActivityPickerSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const query = useActivitySearch(projectId, useDeferredValue(search));
  return (
    <Sheet isVisible isFullHeight isScrollable={false} title={title} onClose={onClose}>
      <SearchField
        value={search}
        onChangeText={setSearch}
        placeholder={text.planner.activity.predecessors.search}
      />
      <QueryBoundary query={query}>
        {({ activities, isTruncated }) => (
          <FlashList
            data={activities.filter(({ id }) => id !== excludedId)}
            keyExtractor={(activity) => activity.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                subtitle={joinDetails(
                  item.code,
                  item.wbsName,
                  formatDateRange(item.plannedStart, item.plannedFinish),
                )}
                onPress={() => onSelect(item)}
              />
            )}
            ListEmptyComponent={
              <Text color="onSurfaceVariant" align="center">
                {search ? text.common.noMatches : text.common.noOptions}
              </Text>
            }
            ListFooterComponent={
              isTruncated ? (
                <Text variant="caption" align="center">
                  {text.planner.project.truncated}
                </Text>
              ) : null
            }
          />
        )}
      </QueryBoundary>
      {children}
    </Sheet>
  );
}
