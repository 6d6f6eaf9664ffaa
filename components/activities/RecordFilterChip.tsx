import { type ReactElement, useState } from 'react';

import { DropdownChip, DropdownSheet } from '@/components/ui';
import type { RecordFilterField } from '@/domain/activity-filters';
import { useActivityFilters, useFilterOptions } from '@/hooks/use-activity-filters';
import { text } from '@/locales';
import { formatErrorCause } from '@/utils/format-text';

interface RecordFilterSheetProps {
  field: RecordFilterField;
  onClose: () => void;
}

function RecordFilterSheet({ field, onClose }: RecordFilterSheetProps): ReactElement | null {
  const { filters, updateFilters } = useActivityFilters();
  const { data: options = [], error, isPending } = useFilterOptions(field);
  if (isPending) {
    return null;
  }
  return (
    <DropdownSheet
      title={text.activities.filters[field]}
      options={options}
      value={filters[field]?.value ?? null}
      emptyMessage={error ? formatErrorCause(error) : text.activities.noFilterOptions}
      onSelect={(value) =>
        updateFilters({ [field]: options.find((option) => option.value === value) ?? null })
      }
      onClose={onClose}
    />
  );
}

/** Loads its options only while it is open, because each list of options scans every activity. */
export function RecordFilterChip({ field }: { field: RecordFilterField }): ReactElement {
  const { filters, updateFilters } = useActivityFilters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownChip
        label={text.activities.filters[field]}
        valueText={filters[field]?.label}
        onPress={() => setIsOpen(true)}
        onClear={() => updateFilters({ [field]: null })}
      />
      {isOpen && <RecordFilterSheet field={field} onClose={() => setIsOpen(false)} />}
    </>
  );
}
