import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { SPACING } from '@/constants/theme';
import { text } from '@/locales';
import { filterBySearch } from '@/utils/normalize-search-text';

import { ChoiceRow } from './ChoiceRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface DropdownOption<Value extends string | number> {
  value: Value;
  label: string;
  /** A second line, which the search also matches. */
  description?: string;
  /** The level in a tree, from 0. */
  depth?: number;
}

interface DropdownSheetProps<Value extends string | number> {
  title: string;
  options: readonly DropdownOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
  emptyMessage?: string;
}

function ignoreUpdate(): void {}

/** The open list of a `Dropdown`; mount it to open it. Selecting an option closes it. */
export function DropdownSheet<Value extends string | number>({
  title,
  options,
  value,
  onSelect,
  onClose,
  emptyMessage = text.common.noOptions,
}: DropdownSheetProps<Value>): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  // The picker's own search folds only some accents and ignores descriptions.
  const matches = useMemo(
    () => [
      ...filterBySearch(options, query, (option) => `${option.label} ${option.description ?? ''}`),
    ],
    [options, query],
  );

  function renderOption(option: DropdownOption<Value> | undefined): ReactElement | null {
    return option ? (
      <ChoiceRow
        role="radio"
        title={option.label}
        subtitle={option.description}
        depth={query === '' ? option.depth : 0}
        isSelected={option.value === value}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    ) : null;
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      isScrollable={false}
      isFullHeight={isSearchable}
    >
      {isSearchable && <SearchField value={query} onChangeText={setQuery} />}
      <DropDownPicker
        open
        setOpen={onClose}
        items={matches}
        value={value}
        setValue={ignoreUpdate}
        listMode="FLATLIST"
        dropDownDirection="BOTTOM"
        maxHeight={windowHeight}
        props={{ style: styles.hiddenTrigger }}
        containerStyle={styles.shrinking}
        dropDownContainerStyle={[styles.shrinking, styles.inlineList]}
        flatListProps={{
          style: styles.shrinking,
          keyboardShouldPersistTaps: 'handled',
          initialNumToRender: 16,
          renderItem: ({ index }) => renderOption(matches[index]),
          ListEmptyComponent: (
            <Text color="onSurfaceVariant" align="center" style={styles.emptyMessage}>
              {options.length === 0 ? emptyMessage : text.common.noMatches}
            </Text>
          ),
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hiddenTrigger: { display: 'none' },
  shrinking: { flexShrink: 1 },
  inlineList: { position: 'relative', top: 0, borderWidth: 0, backgroundColor: 'transparent' },
  emptyMessage: { paddingVertical: SPACING.xl },
});
