import type { ReactNode } from 'react';

import { Stack } from '@/app/navigation/stack';
import type { TargetKey } from '@/store/reminders/targets';

import { ReminderEditorScreen } from './ReminderEditorScreen';
import { RemindersScreen } from './RemindersScreen';

export type ReminderParamList = {
  Reminders: undefined;
  /** Without params, the user chooses the activity or the timesheet. */
  ReminderEditor: TargetKey | undefined;
};

export function renderReminderScreens(): ReactNode {
  return (
    <Stack.Group>
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
    </Stack.Group>
  );
}
