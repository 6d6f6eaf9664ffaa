import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DeleteButton } from '@/components/planner/DeleteButton';
import { requireUniqueText } from '@/components/planner/form-rules';
import { FormSheet } from '@/components/planner/FormSheet';
import { formatEnumValue } from '@/components/planner/options';
import { ChoiceRow, FormTextField, Stack, Text } from '@/components/ui';
import { UDF_TYPES, type UdfDef } from '@/domain/records';
import { useDeleteUdfDef, useSaveUdfDef } from '@/hooks/use-definitions';
import { text } from '@/locales';

const udfsText = text.planner.udfs;

interface UdfDefSheetProps {
  /** Undefined adds a field. */
  original?: UdfDef;
  usedNames: string[];
  onClose: () => void;
}

export function UdfDefSheet({ original, usedNames, onClose }: UdfDefSheetProps): ReactElement {
  const { save, ...saveState } = useSaveUdfDef();
  const deletion = useDeleteUdfDef();
  const { name = '', type = 'text' } = original ?? {};
  const { control, formState, handleSubmit } = useForm({ defaultValues: { name, type } });
  const { field: typeField } = useController({ control, name: 'type' });
  return (
    <FormSheet
      {...saveState}
      title={original ? udfsText.editTitle : udfsText.newTitle}
      isDirty={formState.isDirty}
      onSave={handleSubmit((fields) => save({ original, fields }, onClose))}
      onClose={onClose}
    >
      <FormTextField
        autoFocus={!original}
        control={control}
        name="name"
        rules={requireUniqueText(usedNames, original?.name)}
        label={text.planner.name}
      />
      <Stack gap="none" role="radiogroup" aria-label={udfsText.type}>
        <Text variant="label">{udfsText.type}</Text>
        {UDF_TYPES.map((udfType) => (
          <ChoiceRow
            key={udfType}
            role="radio"
            title={formatEnumValue(udfType)}
            isSelected={udfType === typeField.value}
            onPress={() => typeField.onChange(udfType)}
          />
        ))}
      </Stack>
      {original && (
        <DeleteButton
          label={udfsText.delete}
          recordName={name}
          message={udfsText.deleteMessage}
          deletion={deletion}
          input={original.id}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
