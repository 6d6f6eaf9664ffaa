import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  DateField,
  FieldError,
  FormTextField,
  ListRow,
  Sheet,
  SwitchRow,
} from '@/components/ui';
import { SIGNED_NUMBER_KEYBOARD } from '@/constants/keyboards';
import { isCalendarDate } from '@/domain/dates';
import type { UdfDef } from '@/domain/records';
import { useSaveUdfForm, useSetUdfValue } from '@/hooks/use-activity-fields';
import { text } from '@/locales';
import type { ActivityField } from '@/store/queries/activity-fields';
import { formatUdfInput, parseUdfInput, validateUdfInput } from '@/utils/udf-input';

const MAX_INLINE_VALUE_LENGTH = 24;
const detailsText = text.activityDetail.details;

interface UdfFieldProps {
  activityId: string;
  field: ActivityField<UdfDef>;
}

interface UdfRowProps extends UdfFieldProps {
  isEditable: boolean;
}

function UdfTextSheet({
  activityId,
  field,
  onClose,
}: UdfFieldProps & { onClose: () => void }): ReactElement {
  const { definition, base } = field;
  const { save, isSaving, saveError } = useSaveUdfForm();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { inputText: formatUdfInput(definition.type, field.value) },
  });
  const isNumber = definition.type === 'number';

  const saveValue = handleSubmit(({ inputText }) => {
    const value = parseUdfInput(definition.type, inputText);
    if (value === field.value) {
      onClose();
    } else {
      save({ activityId, definitionId: definition.id, value, base }, onClose);
    }
  });

  return (
    <Sheet
      isVisible
      title={definition.name}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={text.common.save} isLoading={isSaving} onPress={saveValue} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="inputText"
        rules={{ validate: (inputText) => validateUdfInput(definition.type, inputText) }}
        label={detailsText.value}
        hint={field.value === null ? undefined : detailsText.clearHint}
        multiline={!isNumber}
        keyboardType={isNumber ? SIGNED_NUMBER_KEYBOARD : 'default'}
      />
      <FieldError message={saveError} />
    </Sheet>
  );
}

function UdfTextRow({ activityId, field, isEditable }: UdfRowProps): ReactElement {
  const [editedField, setEditedField] = useState<ActivityField<UdfDef> | null>(null);
  const { name, type } = field.definition;
  const valueText = formatUdfInput(type, field.value);
  const isLong = valueText.length > MAX_INLINE_VALUE_LENGTH;
  return (
    <>
      <ListRow
        title={name}
        subtitle={isLong ? valueText : undefined}
        value={isLong ? undefined : valueText}
        hint={valueText ? undefined : text.common.notSet}
        aria-label={text.common.labelValue(name, valueText || text.common.notSet)}
        onPress={isEditable ? () => setEditedField(field) : undefined}
      />
      {editedField && (
        <UdfTextSheet
          activityId={activityId}
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}

/** The input that fits the type of a user-defined field. */
export function UdfRow(props: UdfRowProps): ReactElement {
  const { activityId, field, isEditable } = props;
  const { definition, value } = field;
  const setValue = useSetUdfValue(activityId, field);

  switch (definition.type) {
    case 'text':
    case 'number':
      return <UdfTextRow {...props} />;
    case 'date':
      return (
        <DateField
          variant="row"
          label={definition.name}
          value={value !== null && isCalendarDate(value) ? value : null}
          isDisabled={!isEditable}
          onChange={setValue}
          onClear={() => setValue(null)}
        />
      );
    case 'bool':
      return (
        <SwitchRow
          title={definition.name}
          value={value === 'true'}
          isDisabled={!isEditable}
          onChange={(isOn) => setValue(String(isOn))}
        />
      );
  }
}
