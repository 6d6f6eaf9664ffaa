import { useState } from 'react';

import type { ReviewItem } from '@/store/queries/timesheet-approvals';

export interface ReviewSelection {
  isSelected: (item: ReviewItem) => boolean;
  setSelected: (items: readonly ReviewItem[], isSelected: boolean) => void;
}

/** A timesheet that is submitted again gets a new key, so that it is not approved unseen. */
function getSelectionKey({ timesheet }: ReviewItem): string {
  return `${timesheet.id}/${timesheet.submittedAt}`;
}

export function useReviewSelection(): ReviewSelection {
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());
  return {
    isSelected: (item) => selectedKeys.has(getSelectionKey(item)),
    setSelected(items, isSelected) {
      const nextKeys = new Set(selectedKeys);
      for (const key of items.map(getSelectionKey)) {
        if (isSelected) {
          nextKeys.add(key);
        } else {
          nextKeys.delete(key);
        }
      }
      setSelectedKeys(nextKeys);
    },
  };
}
