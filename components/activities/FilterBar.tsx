import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Dropdown } from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/theme';
import { DUE_FILTERS } from '@/domain/activity-filters';
import { isPlanner } from '@/domain/permissions';
import { ACTIVITY_STATUSES } from '@/domain/records';
import { useActivityFilters } from '@/hooks/use-activity-filters';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';

import { FilterSummary } from './FilterSummary';
import { RecordFilterChip } from './RecordFilterChip';

const DUE_OPTIONS = DUE_FILTERS.map((value) => ({
  value,
  label: text.activities.dueFilters[value],
}));
const STATUS_OPTIONS = ACTIVITY_STATUSES.map((value) => ({
  value,
  label: text.common.activityStatus[value],
}));

interface FilterBarProps {
  /** Shows the search text as a chip, on a screen that has no search field. */
  hasSearchChip?: boolean;
}

export function FilterBar({ hasSearchChip = false }: FilterBarProps): ReactElement {
  const { filters, updateFilters } = useActivityFilters();
  const { user } = useProfile();
  const labels = text.activities.filters;
  const clearSearch = (): void => updateFilters({ search: '' });
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.content}
      >
        {hasSearchChip && filters.search.trim() !== '' && (
          <Chip
            isSelected
            icon="search"
            label={filters.search}
            clearLabel={text.common.clearSearch}
            onPress={clearSearch}
            onClear={clearSearch}
          />
        )}
        <Chip
          icon={filters.isStarred ? 'star' : 'star-outline'}
          label={labels.starred}
          isSelected={filters.isStarred}
          onPress={() => updateFilters({ isStarred: !filters.isStarred })}
        />
        {isPlanner(user) && (
          <Chip
            icon={filters.isMine ? 'person' : 'person-outline'}
            label={labels.mine}
            isSelected={filters.isMine}
            onPress={() => updateFilters({ isMine: !filters.isMine })}
          />
        )}
        <RecordFilterChip field="project" />
        <Dropdown
          variant="chip"
          label={labels.due}
          options={DUE_OPTIONS}
          value={filters.due}
          onChange={(due) => updateFilters({ due })}
          onClear={() => updateFilters({ due: null })}
        />
        <Dropdown
          variant="chip"
          label={labels.status}
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => updateFilters({ status })}
          onClear={() => updateFilters({ status: null })}
        />
        <RecordFilterChip field="wbs" />
        <RecordFilterChip field="location" />
        <RecordFilterChip field="primaryResource" />
      </ScrollView>
      <FilterSummary />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
