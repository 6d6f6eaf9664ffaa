import type { ReactElement } from 'react';

import { describeResource, formatEnumValue, getResourceName } from '@/components/planner/options';
import { ResourceAvatar, ROLE_TONES } from '@/components/planner/ResourceAvatar';
import { ListRow, Tag } from '@/components/ui';
import type { User } from '@/domain/records';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { ResourceWithUser } from '@/store/queries/people';

const peopleText = text.planner.people;

function AccessTag({ user }: { user: User }): ReactElement {
  return user.isLicenseActive ? (
    <Tag tone={ROLE_TONES[user.role]} label={formatEnumValue(user.role)} />
  ) : (
    <Tag tone="error" label={peopleText.licenseInactive} />
  );
}

export function ResourceRow({
  row,
  onPress,
}: {
  row: ResourceWithUser;
  onPress: () => void;
}): ReactElement {
  const { user, isDemo } = useProfile();
  const name = getResourceName(row);
  return (
    <ListRow
      title={row.user?.id === user.id && !isDemo ? peopleText.you(name) : name}
      subtitle={row.user ? row.user.email : describeResource(row)}
      leading={<ResourceAvatar row={row} />}
      trailing={row.user && <AccessTag user={row.user} />}
      onPress={onPress}
    />
  );
}
