import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';
import { COMPLETED_SCOPE_OPTIONS, useSettings } from '@/hooks/use-settings';
import { text } from '@/locales';
import { formatNumber } from '@/utils/format-number';

export function CompletedScopeControl(): ReactElement {
  const { completedScopeDays, updateSettings } = useSettings();
  const options = COMPLETED_SCOPE_OPTIONS.map((value) => ({
    value,
    label: value === completedScopeDays ? text.settings.dayCount(value) : formatNumber(value),
    'aria-label': text.settings.dayCount(value),
  }));
  return (
    <SegmentedControl
      label={text.settings.completedScope}
      options={options}
      value={completedScopeDays}
      onChange={(value) => updateSettings({ completedScopeDays: value })}
    />
  );
}
