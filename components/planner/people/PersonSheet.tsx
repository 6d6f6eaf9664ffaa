import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { NAME_RULES } from '@/components/planner/form-rules';
import { FormSheet } from '@/components/planner/FormSheet';
import { FormTextField, SwitchRow } from '@/components/ui';
import type { User } from '@/domain/records';
import { useSaveUser } from '@/hooks/use-people';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';

import { LinkedResourceField } from './LinkedResourceField';
import { RoleField } from './RoleField';

const peopleText = text.planner.people;

export function PersonSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { isDemo } = useProfile();
  const { save, ...saveState } = useSaveUser();
  const { name, role, resourceId, isLicenseActive } = user;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name, role, resourceId, isLicenseActive },
  });
  const { field: roleField } = useController({ control, name: 'role' });
  const { field: resourceField } = useController({ control, name: 'resourceId' });
  const { field: licenseField } = useController({ control, name: 'isLicenseActive' });
  return (
    <FormSheet
      {...saveState}
      title={name}
      subtitle={user.email}
      isDirty={formState.isDirty}
      onSave={handleSubmit((fields) => save({ original: user, fields }, onClose))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label={text.planner.name}
        autoCapitalize="words"
      />
      {!isDemo && (
        <>
          <RoleField value={roleField.value} onChange={roleField.onChange} />
          <LinkedResourceField
            currentResourceId={resourceId}
            value={resourceField.value}
            onChange={resourceField.onChange}
          />
          <SwitchRow
            title={peopleText.license}
            subtitle={peopleText.licenseHint}
            value={licenseField.value}
            onChange={licenseField.onChange}
          />
        </>
      )}
    </FormSheet>
  );
}
