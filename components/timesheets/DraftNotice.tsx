import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { DAILY_TOTAL_EXCEEDED } from '@/domain/hours';
import type { HoursDrafts } from '@/hooks/use-hours-drafts';
import { text } from '@/locales';
import { formatWeekday } from '@/utils/format-date';
import { formatErrorCause } from '@/utils/format-text';
import { isSameCell, type CellAddress } from '@/utils/hours-drafts';

interface DraftNoticeProps {
  drafts: HoursDrafts;
  selectedCell: CellAddress | null;
  onSelectCell: (address: CellAddress) => void;
}

/** Says why a value is not saved, unless the open editor shows that beside its input. */
export function DraftNotice({
  drafts,
  selectedCell,
  onSelectCell,
}: DraftNoticeProps): ReactElement | null {
  const invalidCell = drafts.cells.find(
    (cell) =>
      cell.violation === DAILY_TOTAL_EXCEEDED ||
      (cell.violation && !(selectedCell && isSameCell(cell, selectedCell))),
  );
  if (invalidCell?.violation) {
    const label = text.timesheets.grid.showDay(formatWeekday(invalidCell.day));
    return (
      <Banner
        tone="error"
        message={invalidCell.violation.message}
        action={{ label, onPress: () => onSelectCell(invalidCell) }}
      />
    );
  }
  return (
    drafts.saveError && (
      <Banner
        tone="error"
        message={text.timesheets.grid.saveFailed}
        detail={formatErrorCause(drafts.saveError)}
        action={{ label: text.common.tryAgain, onPress: () => void drafts.saveDrafts() }}
      />
    )
  );
}
