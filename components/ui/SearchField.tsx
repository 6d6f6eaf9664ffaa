import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

import { BaseInput } from './BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessible name. */
  placeholder?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder = text.common.search,
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={[styles.field, { backgroundColor: colors.control }]}>
      <Icon name="search" color="onSurfaceVariant" />
      <BaseInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="onSurfaceVariant"
          label={text.common.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, borderRadius: RADIUS.full },
  input: { flex: 1 },
});
