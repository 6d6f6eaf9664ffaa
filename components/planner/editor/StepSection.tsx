import type { ReactElement } from 'react';
import { useController, useForm, useFormContext } from 'react-hook-form';

import { NAME_RULES } from '@/components/planner/form-rules';
import { FormTextField, IconButton, ListRow, Row } from '@/components/ui';
import { text } from '@/locales';
import type { ActivityDraft, StepDraft } from '@/utils/activity-draft';
import { formatNumber } from '@/utils/format-number';
import { moveItem } from '@/utils/list-edits';
import { validateQuantityText } from '@/utils/number-rules';
import { formatDecimalForInput, parseDecimal } from '@/utils/parse-number';

import { DraftItemSheet } from './DraftItemSheet';
import { ListSection } from './ListSection';
import { useDraftList, type ItemSheetProps } from './use-draft-list';

const stepsText = text.planner.activity.steps;

function StepSheet({ item, onSave, ...sheetProps }: ItemSheetProps<StepDraft>): ReactElement {
  const isNew = !sheetProps.onRemove;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      name: item.name,
      description: item.description,
      weightText: formatDecimalForInput(item.weight),
    },
  });
  const saveStep = handleSubmit(({ name, description, weightText }) =>
    onSave({
      id: item.id,
      name: name.trim(),
      description: description.trim(),
      weight: parseDecimal(weightText),
    }),
  );
  return (
    <DraftItemSheet
      {...sheetProps}
      title={isNew ? stepsText.add : stepsText.edit}
      removeLabel={stepsText.remove}
      isDirty={formState.isDirty}
      onSave={saveStep}
    >
      <FormTextField
        autoFocus={isNew}
        control={control}
        name="name"
        rules={NAME_RULES}
        label={stepsText.name}
      />
      <FormTextField multiline control={control} name="description" label={stepsText.description} />
      <FormTextField
        control={control}
        name="weightText"
        rules={{ validate: validateQuantityText }}
        label={stepsText.weight}
        hint={stepsText.weightHint}
        keyboardType="decimal-pad"
      />
    </DraftItemSheet>
  );
}

export function StepSection(): ReactElement {
  const { control } = useFormContext<ActivityDraft>();
  const { value: steps, onChange } = useController({ control, name: 'steps' }).field;
  const { sheetProps, openItem, createId } = useDraftList(steps, onChange);
  const addStep = (): void => openItem({ id: createId(), name: '', description: '', weight: 1 });
  return (
    <>
      <ListSection title={stepsText.title} addLabel={stepsText.add} onAdd={addStep}>
        {steps.map((step, index) => (
          <ListRow
            key={step.id}
            title={step.name}
            subtitle={stepsText.summary(index + 1, formatNumber(step.weight))}
            onPress={() => openItem(step)}
            trailingControl={
              steps.length > 1 && (
                <Row gap="none">
                  <IconButton
                    icon="arrow-up"
                    label={stepsText.moveUp(step.name)}
                    isDisabled={index === 0}
                    onPress={() => onChange(moveItem(steps, index, index - 1))}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={stepsText.moveDown(step.name)}
                    isDisabled={index === steps.length - 1}
                    onPress={() => onChange(moveItem(steps, index, index + 1))}
                  />
                </Row>
              )
            }
          />
        ))}
      </ListSection>
      {sheetProps && <StepSheet {...sheetProps} />}
    </>
  );
}
