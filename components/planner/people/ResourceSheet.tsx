import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DeleteButton } from '@/components/planner/DeleteButton';
import { NAME_RULES } from '@/components/planner/form-rules';
import { FormSheet } from '@/components/planner/FormSheet';
import { createEnumOptions } from '@/components/planner/options';
import { FormTextField, SegmentedControl } from '@/components/ui';
import { RESOURCE_TYPES, type Resource } from '@/domain/records';
import { useDeleteResource, useSaveResource } from '@/hooks/use-people';
import { text } from '@/locales';

const TYPE_OPTIONS = createEnumOptions(RESOURCE_TYPES);
const peopleText = text.planner.people;

interface ResourceSheetProps {
  /** Undefined adds a resource. */
  original?: Resource;
  onSaved: () => void;
  onClose: () => void;
}

export function ResourceSheet({ original, onSaved, onClose }: ResourceSheetProps): ReactElement {
  const { save, ...saveState } = useSaveResource();
  const deletion = useDeleteResource();
  const { name = '', code = '', type = 'labor' } = original ?? {};
  const { control, formState, handleSubmit } = useForm({ defaultValues: { name, code, type } });
  const { field: typeField } = useController({ control, name: 'type' });
  return (
    <FormSheet
      {...saveState}
      title={original ? peopleText.editResource : peopleText.addResource}
      isDirty={formState.isDirty}
      onSave={handleSubmit((fields) => save({ original, fields }, onSaved))}
      onClose={onClose}
    >
      <FormTextField
        autoFocus={!original}
        control={control}
        name="name"
        rules={NAME_RULES}
        label={text.planner.name}
      />
      <SegmentedControl
        label={peopleText.resourceType}
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormTextField
        control={control}
        name="code"
        label={peopleText.resourceCode}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {original && (
        <DeleteButton
          label={peopleText.deleteResource}
          recordName={name}
          deletion={deletion}
          input={original.id}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
