import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/core-services';
import type { Session } from '@/store/session';
import { createCoalescedTask } from '@/utils/coalesced-task';

import { reconcileReminders, type CalendarServices } from './reconcile-reminders';

export interface ReminderScheduler {
  /** Resolves after a reconciliation that began after this call. */
  reconcile(): Promise<void>;
  /** Removes this session's events for good. The account's next session schedules them again. */
  removeEvents(): Promise<void>;
}

const schedulerBySession = new WeakMap<Session, ReminderScheduler>();

function createScheduler(session: Session, services: CalendarServices): ReminderScheduler {
  let shouldHaveEvents = true;
  const reconcile = createCoalescedTask(() =>
    reconcileReminders(session, services, shouldHaveEvents),
  );
  return {
    reconcile,
    removeEvents() {
      shouldHaveEvents = false;
      return reconcile();
    },
  };
}

/** A session has one scheduler, because overlapping reconciliations would duplicate events. */
export function getReminderScheduler(
  session: Session,
  services: CalendarServices,
): ReminderScheduler {
  const scheduler = schedulerBySession.get(session) ?? createScheduler(session, services);
  schedulerBySession.set(session, scheduler);
  return scheduler;
}

/** Reconciles now, and then after each local change, sync and return to the foreground. */
export function startReminderTriggers(
  session: Session,
  services: CalendarServices & Pick<Services, 'appState'>,
  onError: (error: unknown) => void,
): Unsubscribe {
  const scheduler = getReminderScheduler(session, services);
  let isStopped = false;

  function requestReconciliation(): void {
    // After a stop, a run that is still in progress fails on the closed database.
    scheduler.reconcile().catch((error: unknown) => isStopped || onError(error));
  }

  requestReconciliation();
  const subscriptions = [
    session.subscribeToChanges(requestReconciliation),
    services.appState.subscribeToForeground(requestReconciliation),
    session.server?.engine.status.subscribe((status, previousStatus) => {
      if (previousStatus.isSyncing && !status.isSyncing) {
        requestReconciliation();
      }
    }),
  ];
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe?.());
  };
}
