import { type ReactElement, useState } from 'react';
import {
  Controller,
  type ControllerProps,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldFrame, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends FieldProps, BaseInputProps {
  icon?: IconName;
  unit?: string;
}

export function TextField({
  label,
  hint,
  error,
  isDisabled = false,
  icon,
  unit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isDisabled={isDisabled}
      isFocused={isFocused}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <BaseInput
        aria-label={label}
        editable={!isDisabled}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {unit ? (
        <Text color="onSurfaceVariant" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
    </FieldFrame>
  );
}

type FormTextFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'value' | 'error'> &
  Pick<ControllerProps<Values, FieldPathByValue<Values, string>>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(value) => {
            field.onChange(value);
            props.onChangeText?.(value);
          }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.md },
  input: { flex: 1, paddingHorizontal: SPACING.md },
  multiline: { minHeight: 112, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  unit: { paddingRight: SPACING.md },
});
