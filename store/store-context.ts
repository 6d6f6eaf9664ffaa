import type { CalendarDate, Timestamp } from '@/domain/dates';
import type { User } from '@/domain/records';

import type { Database } from './database/local-database';

/** The first parameter of every query and mutation. In a mutation, `database` is a transaction. */
export interface StoreContext {
  database: Database;
  user: User;
  isDemo: boolean;
  isLicenseInactive: boolean;
  /** The date in the device's time zone. */
  today: CalendarDate;
  now: Timestamp;
  createId(): string;
}

export type StoreTask<Result> = (context: StoreContext) => Promise<Result>;
