import type { ReactElement } from 'react';

import { ACTIVITY_STATUS_APPEARANCE, Button, Sheet, Text } from '@/components/ui';
import { listQuickStatuses } from '@/domain/activity-filters';
import type { QuickUpdate } from '@/hooks/use-quick-update';
import { text } from '@/locales';
import type { ActivityListRow } from '@/store/queries/activity-list';

import { formatActivityPath } from './activity-row';

interface QuickUpdateSheetProps {
  row: ActivityListRow;
  onSelect: QuickUpdate;
  onClose: () => void;
}

/** Offers the swipe actions as buttons, which are easier to hit with a glove. */
export function QuickUpdateSheet({ row, onSelect, onClose }: QuickUpdateSheetProps): ReactElement {
  return (
    <Sheet isVisible title={row.name} subtitle={formatActivityPath(row)} onClose={onClose}>
      {listQuickStatuses(row).map((status, index) => (
        <Button
          key={status}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={ACTIVITY_STATUS_APPEARANCE[status].icon}
          label={text.activities.quickActions[status]}
          onPress={() => {
            onClose();
            onSelect(row, status);
          }}
        />
      ))}
      <Text variant="caption" align="center">
        {text.activities.quickUpdateHint}
      </Text>
    </Sheet>
  );
}
