import { useState, type ReactElement } from 'react';

import { Button, Sheet, Text } from '@/components/ui';
import type { TimeEntry } from '@/domain/records';
import { useSavedFeedback } from '@/hooks/use-saved-feedback';
import { useSetHours } from '@/hooks/use-timesheets';
import { text } from '@/locales';
import { formatDateWithWeekday } from '@/utils/format-date';
import { formatHours } from '@/utils/format-number';
import { formatErrorCause } from '@/utils/format-text';
import { findCell, getDayTotal, resolveCells, type HoursCell } from '@/utils/hours-drafts';

import { HoursStepper } from './HoursStepper';

interface LogHoursSheetProps {
  storedCell: HoursCell;
  /** All entries of the week, for the daily limit. */
  entries: readonly TimeEntry[];
  onClose: () => void;
}

export function LogHoursSheet({ storedCell, entries, onClose }: LogHoursSheetProps): ReactElement {
  const [valueText, setValueText] = useState(storedCell.text);
  const mutation = useSetHours();
  const showSavedFeedback = useSavedFeedback();
  const { logHours } = text.timesheets;
  const cells = resolveCells(entries, [{ ...storedCell, text: valueText, isAssigned: true }]);
  const cell = findCell(cells, storedCell);

  function saveHours(): void {
    if (!cell.violation) {
      mutation.mutate(cell, {
        onSuccess: () => {
          onClose();
          showSavedFeedback();
        },
      });
    }
  }

  return (
    <Sheet
      isVisible
      title={logHours.title}
      subtitle={formatDateWithWeekday(cell.day)}
      isDirty={valueText !== storedCell.text}
      onClose={onClose}
      footer={
        <Button
          label={logHours.save}
          isDisabled={cell.violation !== null}
          isLoading={mutation.isPending}
          onPress={saveHours}
        />
      }
    >
      <HoursStepper
        valueText={valueText}
        error={cell.violation?.message ?? (mutation.error && formatErrorCause(mutation.error))}
        onType={setValueText}
        onPick={setValueText}
        onSubmitEditing={saveHours}
      />
      <Text variant="caption" align="center">
        {logHours.dayTotal(formatHours(getDayTotal(cells, cell.day)))}
      </Text>
    </Sheet>
  );
}
