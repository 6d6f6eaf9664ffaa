import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';

import type { ActivityRowActions } from './activity-row';
import { ActivityRow } from './ActivityRow';
import type { ListItem } from './list-items';
import { LookAheadRow } from './LookAheadRow';
import { LookAheadScale } from './LookAheadScale';

interface ActivityListItemProps {
  item: ListItem;
  actions: ActivityRowActions;
}

export function ActivityListItem({ item, actions }: ActivityListItemProps): ReactElement {
  const { today, isLicenseInactive } = useProfile();
  switch (item.kind) {
    case 'groupHeader':
      return (
        <SectionHeader
          title={text.activities.groups[item.key]}
          count={item.count}
          tone={item.key === 'overdue' ? 'error' : 'neutral'}
        />
      );
    case 'activity':
      return (
        <ActivityRow
          row={item.row}
          today={today}
          isReadOnly={isLicenseInactive}
          actions={actions}
        />
      );
    case 'lookAheadScale':
      return <LookAheadScale startDate={item.startDate} today={today} />;
    case 'lookAheadBar':
      return (
        <LookAheadRow
          row={item.row}
          startDate={item.startDate}
          today={today}
          isLast={item.isLast}
          actions={actions}
        />
      );
  }
}
