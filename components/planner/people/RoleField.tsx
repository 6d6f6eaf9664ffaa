import type { ReactElement } from 'react';

import { createEnumOptions } from '@/components/planner/options';
import { SegmentedControl, Stack, Text } from '@/components/ui';
import { ROLES, type Role } from '@/domain/records';
import { text } from '@/locales';

const ROLE_OPTIONS = createEnumOptions(ROLES);
const peopleText = text.planner.people;

export function RoleField({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): ReactElement {
  return (
    <Stack>
      <Text variant="label">{peopleText.role}</Text>
      <SegmentedControl
        label={peopleText.role}
        options={ROLE_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption">{peopleText.roleHints[value]}</Text>
    </Stack>
  );
}
