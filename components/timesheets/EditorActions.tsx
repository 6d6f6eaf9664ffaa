import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import type { HoursDrafts } from '@/hooks/use-hours-drafts';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { TimesheetGrid } from '@/store/queries/timesheet-grid';

import { SubmitSheet } from './SubmitSheet';

interface EditorActionsProps {
  grid: TimesheetGrid;
  drafts: HoursDrafts;
}

export function EditorActions({ grid, drafts }: EditorActionsProps): ReactElement {
  const navigation = useNavigation();
  const { today } = useProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: targetId, periodStart, dueDate } = grid.timesheet;

  async function openConfirmation(): Promise<void> {
    Keyboard.dismiss();
    setIsConfirming(await drafts.saveDrafts());
  }

  return (
    <>
      {today <= dueDate && (
        <IconButton
          icon="alarm-outline"
          label={text.timesheets.grid.remind}
          onPress={() =>
            navigation.navigate('ReminderEditor', {
              targetType: 'timesheet_due',
              targetId,
              periodStart,
            })
          }
        />
      )}
      <Button
        isCompact
        label={text.timesheets.submit.action}
        isDisabled={drafts.cells.some((cell) => cell.violation)}
        onPress={() => void openConfirmation()}
      />
      {isConfirming && <SubmitSheet grid={grid} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
