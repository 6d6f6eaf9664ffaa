import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormCard } from '@/components/planner/FormCard';
import { DateField, Dropdown, ListCard, SectionHeader, TextField } from '@/components/ui';
import { SIGNED_NUMBER_KEYBOARD } from '@/constants/keyboards';
import { isCalendarDate } from '@/domain/dates';
import type { CodeType, UdfDef } from '@/domain/records';
import { text } from '@/locales';
import type { ActivityDraft } from '@/utils/activity-draft';
import { validateUdfInput } from '@/utils/udf-input';

const BOOLEAN_OPTIONS = [
  { value: 'true', label: text.fields.yes },
  { value: 'false', label: text.fields.no },
];

function CodeField({ codeType }: { codeType: CodeType }): ReactElement {
  const { control } = useFormContext<ActivityDraft>();
  const { value, onChange } = useController({ control, name: `codes.${codeType.id}` }).field;
  const options = codeType.values.map((codeValue) => ({ value: codeValue, label: codeValue }));
  return (
    <Dropdown
      variant="row"
      label={codeType.name}
      placeholder={text.common.notSet}
      options={options}
      value={value || null}
      onChange={onChange}
      onClear={() => onChange('')}
    />
  );
}

export function CodeFields({ codeTypes }: { codeTypes: CodeType[] }): ReactElement | null {
  if (codeTypes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={text.planner.codes.short} />
      <ListCard>
        {codeTypes.map((codeType) => (
          <CodeField key={codeType.id} codeType={codeType} />
        ))}
      </ListCard>
    </>
  );
}

function UdfField({ udfDef: { id, name, type } }: { udfDef: UdfDef }): ReactElement {
  const { control } = useFormContext<ActivityDraft>();
  const { field, fieldState } = useController({
    control,
    name: `udfs.${id}`,
    rules: { validate: (inputText) => validateUdfInput(type, inputText) },
  });
  const { value, onChange, ref } = field;
  const pickerProps = {
    label: name,
    placeholder: text.common.notSet,
    onChange,
    onClear: () => onChange(''),
  };
  switch (type) {
    case 'date':
      return <DateField {...pickerProps} value={isCalendarDate(value) ? value : null} />;
    case 'bool':
      return <Dropdown {...pickerProps} options={BOOLEAN_OPTIONS} value={value || null} />;
    case 'text':
    case 'number':
      return (
        <TextField
          ref={ref}
          label={name}
          value={value}
          error={fieldState.error?.message}
          keyboardType={type === 'number' ? SIGNED_NUMBER_KEYBOARD : 'default'}
          onChangeText={onChange}
        />
      );
  }
}

export function UdfFields({ udfDefs }: { udfDefs: UdfDef[] }): ReactElement | null {
  if (udfDefs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={text.planner.udfs.title} />
      <FormCard>
        {udfDefs.map((udfDef) => (
          <UdfField key={udfDef.id} udfDef={udfDef} />
        ))}
      </FormCard>
    </>
  );
}
