import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  ListCardItem,
  QueryBoundary,
  SearchField,
  Stack,
  useListContentStyle,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { text } from '@/locales';
import { filterBySearch } from '@/utils/normalize-search-text';

const MIN_SEARCHABLE_ITEM_COUNT = 9;

export interface SearchableListProps<Item> {
  query: { data: Item[] | undefined; error: Error | null; refetch: () => unknown };
  header: ReactNode;
  emptyState: ReactElement;
  getKey: (item: Item) => string;
  getSearchText: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A virtualized card of rows that fills a screen, with a search field once it is long. */
export function SearchableList<Item>({
  query,
  header,
  emptyState,
  getKey,
  getSearchText,
  renderRow,
}: SearchableListProps<Item>): ReactElement {
  const [search, setSearch] = useState('');
  const items = query.data ?? [];
  const matches = filterBySearch(items, search, getSearchText);
  const clearAction = { label: text.common.clearSearch, onPress: () => setSearch('') };
  const noMatchesState = (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={text.common.noMatches}
      action={clearAction}
    />
  );
  return (
    <FlashList
      data={matches}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useListContentStyle()}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
      ListHeaderComponent={
        <Stack gap="md" style={styles.header}>
          {header}
          {(items.length >= MIN_SEARCHABLE_ITEM_COUNT || search !== '') && (
            <SearchField value={search} onChangeText={setSearch} />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <QueryBoundary query={query}>
          {() => (items.length === 0 ? emptyState : noMatchesState)}
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
