import { useState } from 'react';

import type { CalendarDate } from '@/domain/dates';
import type { Period } from '@/domain/timesheets';

import { useProfile } from './use-profile';

/** The day that a one-day grid shows: at first today, or the first day of another week. */
export function useVisibleDay({
  periodStart,
  periodEnd,
}: Period): [CalendarDate, (day: CalendarDate) => void] {
  const { today } = useProfile();
  return useState(periodStart <= today && today <= periodEnd ? today : periodStart);
}
