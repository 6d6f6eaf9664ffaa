import type { ReactElement } from 'react';

import { Avatar, IconBadge, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { ResourceType, Role } from '@/domain/records';
import type { ResourceWithUser } from '@/store/queries/people';

export const ROLE_TONES: Record<Role, Tone> = {
  member: 'accent',
  lead: 'success',
  planner: 'info',
};
const TYPE_ICONS: Record<ResourceType, IconName> = {
  labor: 'people',
  equipment: 'construct',
  material: 'cube',
};

export function ResourceAvatar({
  row,
  size,
}: {
  row: ResourceWithUser;
  size?: number;
}): ReactElement {
  const { resource, user } = row;
  return user ? (
    <Avatar
      name={user.name}
      tone={user.isLicenseActive ? ROLE_TONES[user.role] : 'neutral'}
      size={size}
    />
  ) : (
    <IconBadge icon={TYPE_ICONS[resource.type]} tone="warning" size={size} />
  );
}
