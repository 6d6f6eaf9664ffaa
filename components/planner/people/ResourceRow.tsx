import type { ReactElement } from 'react';

import { describeResource, getResourceName } from '@/components/planner/options';
import { ResourceAvatar } from '@/components/planner/ResourceAvatar';
import { ListRow, Tag } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { ResourceWithUser } from '@/store/queries/people';

const peopleText = text.planner.people;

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
      subtitle={describeResource(row)}
      leading={<ResourceAvatar row={row} />}
      trailing={
        row.user?.isLicenseActive === false && (
          <Tag tone="error" icon="lock-closed" label={peopleText.licenseInactive} />
        )
      }
      onPress={onPress}
    />
  );
}
