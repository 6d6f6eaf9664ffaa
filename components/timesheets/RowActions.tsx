import { useState, type ReactElement } from 'react';

import { Button, Row } from '@/components/ui';
import type { CalendarDate } from '@/domain/dates';
import type { HoursDrafts } from '@/hooks/use-hours-drafts';
import { text } from '@/locales';
import type { GridActivity } from '@/store/queries/timesheet-grid';

import { AddActivitySheet } from './AddActivitySheet';
import { CopyLastWeekSheet } from './CopyLastWeekSheet';

interface RowActionsProps {
  periodStart: CalendarDate;
  rows: readonly GridActivity[];
  drafts: HoursDrafts;
  onAddRows: (activities: GridActivity[]) => void;
}

export function RowActions({
  periodStart,
  rows,
  drafts,
  onAddRows,
}: RowActionsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'add' | 'copy' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Row gap="none" justify="center" isWrapping>
      <Button
        variant="text"
        icon="add"
        label={text.timesheets.grid.addActivity}
        onPress={() => setOpenSheet('add')}
      />
      <Button
        variant="text"
        icon="copy-outline"
        label={text.timesheets.copy.title}
        onPress={() => setOpenSheet('copy')}
      />
      {openSheet === 'add' && (
        <AddActivitySheet rows={rows} onAdd={onAddRows} onClose={closeSheet} />
      )}
      {openSheet === 'copy' && (
        <CopyLastWeekSheet
          periodStart={periodStart}
          drafts={drafts}
          onAddRows={onAddRows}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
