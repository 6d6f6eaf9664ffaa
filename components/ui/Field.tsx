import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAIN_ACTION_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  isDisabled?: boolean;
}

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="polite" align="flex-start">
      <Icon name="alert-circle" size={18} color="error" />
      <Text variant="captionStrong" color="error" style={styles.flexible}>
        {message}
      </Text>
    </Row>
  );
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outlined box, hint and error of a form field. */
export function FieldFrame({
  label,
  hint,
  error,
  isDisabled,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const restingBorderColor = isDisabled ? colors.divider : colors.outline;
  const validBorderColor = isFocused ? colors.accent : restingBorderColor;
  const boxColors = {
    borderColor: error ? colors.error : validBorderColor,
    backgroundColor: isDisabled ? colors.surfaceVariant : colors.surface,
  };
  return (
    <Stack style={styles.frame}>
      <Text variant="label">{label}</Text>
      <View style={[styles.box, boxColors]}>{children}</View>
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
      <FieldError message={error} />
    </Stack>
  );
}

interface PickerTriggerProps extends FieldProps {
  /** `field` is an outlined form field; `row` is a row of a `ListCard`. */
  variant: 'field' | 'row';
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Shows a picker's value and opens the picker. Its accessible name is "label: value". */
export function PickerTrigger(props: PickerTriggerProps): ReactElement {
  const { variant, label, valueText, placeholder, icon, onPress, onClear, isDisabled } = props;
  const accessibleName = text.common.labelValue(label, valueText ?? placeholder);
  const clearButton = onClear && valueText !== undefined && !isDisabled && (
    <IconButton
      icon="close"
      color="onSurfaceVariant"
      label={text.common.clearField(label)}
      onPress={onClear}
    />
  );

  if (variant === 'row') {
    return (
      <View style={props.error ? styles.invalidRow : undefined}>
        <ListRow
          title={label}
          subtitle={props.hint}
          value={valueText}
          hint={valueText === undefined ? placeholder : undefined}
          aria-label={accessibleName}
          onPress={isDisabled ? undefined : onPress}
          trailingControl={clearButton}
        />
        <FieldError message={props.error} />
      </View>
    );
  }
  return (
    <FieldFrame label={label} hint={props.hint} error={props.error} isDisabled={isDisabled}>
      <Touchable
        aria-label={accessibleName}
        isDisabled={isDisabled}
        onPress={onPress}
        style={styles.trigger}
      >
        <Text
          color={valueText === undefined ? 'onSurfaceVariant' : 'onSurface'}
          style={styles.flexible}
        >
          {valueText ?? placeholder}
        </Text>
        {!clearButton && <Icon name={icon} size={18} color="onSurfaceVariant" />}
      </Touchable>
      {clearButton}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  frame: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  invalidRow: { paddingBottom: SPACING.md },
  trigger: {
    flex: 1,
    minHeight: MAIN_ACTION_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
