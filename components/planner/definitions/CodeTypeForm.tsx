import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DeleteButton } from '@/components/planner/DeleteButton';
import { requireUniqueText } from '@/components/planner/form-rules';
import { FormCard } from '@/components/planner/FormCard';
import { FormTitle } from '@/components/planner/FormTitle';
import { SaveFooter } from '@/components/planner/SaveFooter';
import {
  Button,
  DiscardSheet,
  FormTextField,
  NavigationBar,
  Screen,
  SectionHeader,
} from '@/components/ui';
import type { CodeType } from '@/domain/records';
import { useDeleteCodeType, useSaveCodeType } from '@/hooks/use-definitions';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { text } from '@/locales';

import { appendCodeValues } from './code-values';
import { CodeValueList } from './CodeValueList';

const codesText = text.planner.codes;

interface CodeTypeFormProps {
  /** Undefined adds a code type. */
  original: CodeType | undefined;
  usedNames: string[];
}

export function CodeTypeForm({ original, usedNames }: CodeTypeFormProps): ReactElement {
  const navigation = useNavigation();
  const { save, ...saveState } = useSaveCodeType();
  const deletion = useDeleteCodeType();
  const { control, formState, handleSubmit, getValues, setValue } = useForm({
    defaultValues: { name: original?.name ?? '', values: original?.values ?? [], newValues: '' },
  });
  const { field: valuesField } = useController({ control, name: 'values' });
  const guard = useDiscardGuard(formState.isDirty);

  function leaveScreen(): void {
    guard.allowLeaving();
    navigation.goBack();
  }

  function addNewValues(): void {
    valuesField.onChange(appendCodeValues(valuesField.value, getValues('newValues')));
    setValue('newValues', '', { shouldDirty: true });
  }

  const saveCodeType = handleSubmit(({ name, values, newValues }) =>
    save({ original, fields: { name, values: appendCodeValues(values, newValues) } }, leaveScreen),
  );

  return (
    <Screen header={<NavigationBar />} footer={<SaveFooter {...saveState} onSave={saveCodeType} />}>
      <FormTitle title={original ? codesText.editTitle : codesText.newTitle} />
      <FormCard>
        <FormTextField
          autoFocus={!original}
          control={control}
          name="name"
          rules={requireUniqueText(usedNames, original?.name)}
          label={text.planner.name}
        />
      </FormCard>
      {valuesField.value.length > 0 && (
        <>
          <SectionHeader title={codesText.values} count={valuesField.value.length} />
          <CodeValueList
            codeTypeId={original?.id}
            values={valuesField.value}
            onChange={valuesField.onChange}
          />
        </>
      )}
      <FormCard>
        <FormTextField
          multiline
          control={control}
          name="newValues"
          label={codesText.newValues}
          hint={codesText.newValuesHint}
        />
        <Button variant="secondary" icon="add" label={codesText.addValues} onPress={addNewValues} />
      </FormCard>
      {original && (
        <DeleteButton
          label={codesText.delete}
          recordName={original.name}
          message={codesText.deleteMessage}
          deletion={deletion}
          input={original.id}
          onDeleted={leaveScreen}
        />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
