import type { ReactElement } from 'react';

import { SegmentedControl, Stack, Text } from '@/components/ui';
import { COMPLETED_SCOPE_OPTIONS, useSettings } from '@/hooks/use-settings';
import { text } from '@/locales';
import { formatNumber } from '@/utils/format-number';

export function CompletedScopeControl(): ReactElement {
  const { completedScopeDays, updateSettings } = useSettings();
  const options = COMPLETED_SCOPE_OPTIONS.map((dayCount) => ({
    value: dayCount,
    label:
      dayCount === completedScopeDays ? text.activities.dayCount(dayCount) : formatNumber(dayCount),
    'aria-label': text.activities.dayCount(dayCount),
  }));
  return (
    <Stack>
      <Text variant="bodyMedium">{text.activities.completedScope}</Text>
      <SegmentedControl
        label={text.activities.completedScope}
        options={options}
        value={completedScopeDays}
        onChange={(dayCount) => updateSettings({ completedScopeDays: dayCount })}
      />
    </Stack>
  );
}
