import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormSheet } from '@/components/planner/FormSheet';
import { LocationField, validateLocation } from '@/components/planner/LocationField';
import { SwitchRow } from '@/components/ui';
import type { WbsNode } from '@/domain/records';
import { useSetNodeLocation } from '@/hooks/use-wbs';
import { text } from '@/locales';
import type { NodeLocationInput } from '@/store/mutations/wbs';
import type { LocationDraft } from '@/utils/activity-draft';

const wbsText = text.planner.wbs;

interface NodeLocationSheetProps {
  node: WbsNode;
  onSaved: () => void;
  onClose: () => void;
}

function validateRequiredLocation(location: LocationDraft): string | true {
  const isEmpty = location.text.trim() === '' && location.coordinates === null;
  return isEmpty ? wbsText.locationRequired : validateLocation(location);
}

export function NodeLocationSheet({
  node,
  onSaved,
  onClose,
}: NodeLocationSheetProps): ReactElement {
  const { save, ...saveState } = useSetNodeLocation();
  const { control, formState, handleSubmit } = useForm<Omit<NodeLocationInput, 'node'>>({
    defaultValues: { location: { text: '', coordinates: null }, shouldReplace: false },
  });
  return (
    <FormSheet
      {...saveState}
      title={wbsText.setLocation}
      subtitle={wbsText.locationScope(node.name)}
      isDirty={formState.isDirty}
      onSave={handleSubmit((values) => save({ node, ...values }, onSaved))}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="location"
        rules={{ validate: validateRequiredLocation }}
        render={({ field, fieldState }) => (
          <LocationField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="shouldReplace"
        render={({ field }) => (
          <SwitchRow
            title={wbsText.replaceLocations}
            subtitle={wbsText.replaceLocationsHint}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}
