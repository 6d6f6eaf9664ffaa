import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ReminderTargetType } from '@/domain/reminders';
import { addReminder, deleteReminder, type NewReminder } from '@/store/mutations/reminders';
import { listReminders, type ReminderItem } from '@/store/queries/reminders';
import { getReminderScheduler } from '@/store/reminders/reminder-scheduler';
import {
  findTarget,
  listTargetChoices,
  type ReminderTarget,
  type TargetKey,
} from '@/store/reminders/targets';

import { useLocalMutation } from './use-local-mutation';
import { useLocalQuery } from './use-local-query';
import { useServices } from './use-services';
import { useSession } from './use-session';

export function useReminders(): UseQueryResult<ReminderItem[]> {
  return useLocalQuery(['reminders'], listReminders);
}

/** Counts the reminders that will ring. */
export function useReminderCount(): number {
  return useReminders().data?.filter(({ status }) => status === 'scheduled').length ?? 0;
}

/** The one target of `fixedKey`, if given, and otherwise all that the user can choose from. */
export function useReminderTargets(
  targetType: ReminderTargetType,
  fixedKey: Omit<TargetKey, 'targetType'> | null,
): UseQueryResult<ReminderTarget[]> {
  return useLocalQuery(
    ['reminderTargets', targetType, fixedKey],
    async (context) => {
      if (!fixedKey) {
        return listTargetChoices(context, targetType);
      }
      const target = await findTarget(context, { ...fixedKey, targetType });
      return target ? [target] : [];
    },
    { placeholderData: keepPreviousData },
  );
}

/** Stores the reminder, asks for the calendar permission and resolves to the listed result. */
export function useAddReminder(): UseMutationResult<ReminderItem | null, Error, NewReminder> {
  const session = useSession();
  const services = useServices();
  return useMutation({
    async mutationFn(input: NewReminder) {
      const id = await session.runMutation((context) => addReminder(context, input));
      await services.permissions.request('calendar');
      await getReminderScheduler(session, services).reconcile();
      const items = await session.runQuery(listReminders);
      return items.find((item) => item.id === id) ?? null;
    },
  });
}

export function useDeleteReminder(): UseMutationResult<void, Error, string> {
  return useLocalMutation(deleteReminder);
}

export interface CalendarAccess {
  /** Undefined while it is read. */
  isGranted: boolean | undefined;
  /** Prompts if the system still allows it, and otherwise opens the app's settings. */
  requestAccess(): void;
}

export function useCalendarAccess(): CalendarAccess {
  const session = useSession();
  const services = useServices();
  const { permissions } = services;
  // As a local query, it runs again when the user returns from the system settings.
  const query = useLocalQuery(['calendarAccess'], () => permissions.isGranted('calendar'));
  const request = useMutation({
    async mutationFn() {
      if (await permissions.request('calendar')) {
        await getReminderScheduler(session, services).reconcile();
      } else {
        await permissions.openSettings();
      }
      await query.refetch();
    },
  });
  return { isGranted: query.data, requestAccess: () => request.mutate() };
}
