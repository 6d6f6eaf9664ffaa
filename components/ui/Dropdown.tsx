import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { text } from '@/locales';

import { Chip } from './Chip';
import { type DropdownOption, DropdownSheet } from './DropdownSheet';
import { type FieldProps, PickerTrigger } from './Field';

interface DropdownChipProps {
  label: string;
  valueText: string | undefined;
  onPress: () => void;
  onClear?: () => void;
}

/** The chip trigger, which shows its label until it has a value. */
export function DropdownChip({
  label,
  valueText,
  onPress,
  onClear,
}: DropdownChipProps): ReactElement {
  return (
    <Chip
      hasMenu
      label={valueText ?? label}
      aria-label={valueText === undefined ? label : text.common.labelValue(label, valueText)}
      isSelected={valueText !== undefined}
      onPress={onPress}
      onClear={onClear}
      clearLabel={text.common.clearField(label)}
    />
  );
}

interface DropdownProps<Value extends string | number> extends FieldProps {
  variant?: 'field' | 'row' | 'chip';
  options: readonly DropdownOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the value optional by adding a clear button. */
  onClear?: () => void;
  placeholder?: string;
  emptyMessage?: string;
}

/** Picks one option in a sheet. The list is virtualized, and searchable when it is long. */
export function Dropdown<Value extends string | number>({
  variant = 'field',
  options,
  value,
  onChange,
  placeholder = text.common.choose,
  emptyMessage,
  ...fieldProps
}: DropdownProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, onClear } = fieldProps;
  const valueText = options.find((option) => option.value === value)?.label;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {variant === 'chip' ? (
        <DropdownChip label={label} valueText={valueText} onPress={openSheet} onClear={onClear} />
      ) : (
        <PickerTrigger
          {...fieldProps}
          variant={variant}
          icon="chevron-down"
          valueText={valueText}
          placeholder={placeholder}
          onPress={openSheet}
        />
      )}
      {isOpen && (
        <DropdownSheet
          title={label}
          options={options}
          value={value}
          emptyMessage={emptyMessage}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
