import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormContext } from 'react-hook-form';

import { formatEnumValue } from '@/components/planner/options';
import { ChoiceRow, FormTextField, ListRow, Stack } from '@/components/ui';
import { SIGNED_NUMBER_KEYBOARD } from '@/constants/keyboards';
import { RELATIONSHIP_TYPES } from '@/domain/records';
import { text } from '@/locales';
import { parseLagHours, type ActivityDraft, type PredecessorDraft } from '@/utils/activity-draft';
import { formatNumberForInput } from '@/utils/format-number';
import { formatRelationship } from '@/utils/format-relationship';
import { joinDetails } from '@/utils/format-text';

import { ActivityPickerSheet } from './ActivityPickerSheet';
import { DraftItemSheet } from './DraftItemSheet';
import { ListSection } from './ListSection';
import { useDraftList, type ItemSheetProps } from './use-draft-list';

const predecessorsText = text.planner.activity.predecessors;

function PredecessorSheet({
  item,
  onSave,
  ...sheetProps
}: ItemSheetProps<PredecessorDraft>): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { type: item.type, lagText: formatNumberForInput(item.lagHours) },
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const savePredecessor = handleSubmit(({ type, lagText }) =>
    onSave({ ...item, type, lagHours: parseLagHours(lagText) }),
  );
  const { name, code, wbsName } = item.activity;
  return (
    <DraftItemSheet
      {...sheetProps}
      title={name}
      subtitle={joinDetails(code, wbsName)}
      removeLabel={predecessorsText.remove}
      isDirty={formState.isDirty}
      onSave={savePredecessor}
    >
      <Stack gap="none" role="radiogroup" aria-label={predecessorsText.type}>
        {RELATIONSHIP_TYPES.map((type) => (
          <ChoiceRow
            key={type}
            role="radio"
            title={formatEnumValue(type)}
            isSelected={type === typeField.value}
            onPress={() => typeField.onChange(type)}
          />
        ))}
      </Stack>
      <FormTextField
        control={control}
        name="lagText"
        rules={{
          validate: (lagText) =>
            Number.isFinite(parseLagHours(lagText)) || predecessorsText.invalidLag,
        }}
        label={predecessorsText.lag}
        hint={predecessorsText.lagHint}
        unit={text.common.hourUnit}
        keyboardType={SIGNED_NUMBER_KEYBOARD}
      />
    </DraftItemSheet>
  );
}

interface PredecessorSectionProps {
  projectId: string;
  activityId: string;
}

export function PredecessorSection({
  projectId,
  activityId,
}: PredecessorSectionProps): ReactElement {
  const { control } = useFormContext<ActivityDraft>();
  const { value: predecessors, onChange } = useController({ control, name: 'predecessors' }).field;
  const [isPicking, setIsPicking] = useState(false);
  const { sheetProps, openItem, createId } = useDraftList(predecessors, (nextPredecessors) => {
    onChange(nextPredecessors);
    setIsPicking(false);
  });
  const predecessorSheet = sheetProps && <PredecessorSheet {...sheetProps} />;
  return (
    <>
      <ListSection
        title={predecessorsText.title}
        addLabel={predecessorsText.add}
        onAdd={() => setIsPicking(true)}
      >
        {predecessors.map((predecessor) => {
          const { name, code, wbsName } = predecessor.activity;
          return (
            <ListRow
              key={predecessor.id}
              title={name}
              subtitle={joinDetails(code, wbsName, formatRelationship(predecessor))}
              onPress={() => openItem(predecessor)}
            />
          );
        })}
      </ListSection>
      {isPicking ? (
        <ActivityPickerSheet
          title={predecessorsText.add}
          projectId={projectId}
          excludedId={activityId}
          onSelect={(activity) => openItem({ id: createId(), type: 'FS', lagHours: 0, activity })}
          onClose={() => setIsPicking(false)}
        >
          {predecessorSheet}
        </ActivityPickerSheet>
      ) : (
        predecessorSheet
      )}
    </>
  );
}
