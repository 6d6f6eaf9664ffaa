import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextInputProps, useWindowDimensions } from 'react-native';

import {
  MAX_TITLE_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

import { BaseInput } from './BaseInput';
import { FieldError } from './Field';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VALUE_FONT_SIZE = 48;
const DIGIT_WIDTH = VALUE_FONT_SIZE * 0.64;

interface StepperProps extends Pick<TextInputProps, 'keyboardType' | 'onBlur' | 'onSubmitEditing'> {
  /** The accessible name of the input. */
  label: string;
  /** The text as typed. The caller parses it, so that invalid text stays for correction. */
  valueText: string;
  unit: string;
  onChangeText: (valueText: string) => void;
  onStep: (direction: -1 | 1) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  presets?: readonly { value: number; label: string }[];
  onSelectPreset?: (value: number) => void;
  error?: string | null;
  isDisabled?: boolean;
  /** Shown between the value and the presets, such as a progress bar. */
  children?: ReactNode;
}

export function Stepper({
  label,
  valueText,
  unit,
  onStep,
  canDecrease = true,
  canIncrease = true,
  presets = [],
  onSelectPreset,
  error,
  isDisabled = false,
  children,
  ...inputProps
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_TITLE_FONT_SCALE);
  const width = Math.max(MIN_TOUCH_SIZE, valueText.length * DIGIT_WIDTH * fontScale + SPACING.xs);
  return (
    <Stack gap="md">
      <Row>
        <IconButton
          variant="secondary"
          icon="remove"
          label={text.common.decreaseField(label)}
          isDisabled={isDisabled || !canDecrease}
          onPress={() => onStep(-1)}
        />
        <Row isFlexible gap="xs" align="baseline" justify="center">
          <BaseInput
            aria-label={label}
            value={valueText}
            editable={!isDisabled}
            keyboardType="decimal-pad"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={[styles.input, { width, color: error ? colors.error : colors.onSurface }]}
            {...inputProps}
          />
          <Text color="onSurfaceVariant" style={styles.unit}>
            {unit}
          </Text>
        </Row>
        <IconButton
          variant="secondary"
          icon="add"
          label={text.common.increaseField(label)}
          isDisabled={isDisabled || !canIncrease}
          onPress={() => onStep(1)}
        />
      </Row>
      {children}
      <FieldError message={error} />
      {presets.length > 0 && !isDisabled && (
        <Row isWrapping>
          {presets.map((preset) => (
            <Touchable
              key={preset.value}
              onPress={() => onSelectPreset?.(preset.value)}
              style={[styles.preset, { backgroundColor: colors.control }]}
            >
              <Text variant="captionStrong">{preset.label}</Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    flexShrink: 1,
    padding: 0,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontVariant: TYPOGRAPHY.display.fontVariant,
    fontSize: VALUE_FONT_SIZE,
    textAlign: 'right',
  },
  unit: { fontSize: 18, lineHeight: 24 },
  preset: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
