import { getReminderScheduler } from '@/store/reminders/reminder-scheduler';
import { getMediaDirectory } from '@/store/uploads/local-files';

import { useServices } from './use-services';
import { useSession } from './use-session';

/** Await one of these while the session is still open. */
export interface MediaCleanup {
  /** Removes the calendar events. Reminders and waiting uploads stay for the next sign-in. */
  prepareSignOut(): Promise<void>;
  /** Removes the calendar events and the files. */
  wipeDemo(): Promise<void>;
}

export function useMediaCleanup(): MediaCleanup {
  const session = useSession();
  const services = useServices();
  const scheduler = getReminderScheduler(session, services);
  return {
    prepareSignOut: () => scheduler.removeEvents(),
    async wipeDemo() {
      await scheduler.removeEvents();
      await services.files.deleteDirectory(getMediaDirectory(session));
    },
  };
}
