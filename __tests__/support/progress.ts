import type { Activity, Progress } from '@/domain/records';

export const TODAY = '2027-03-10';

export const NOT_STARTED: Progress = {
  status: 'not_started',
  actualStart: null,
  actualFinish: null,
  percentComplete: 0,
  remainingHours: 40,
  completedAt: null,
};

export const IN_PROGRESS: Progress = {
  ...NOT_STARTED,
  status: 'in_progress',
  actualStart: '2021-03-01',
  percentComplete: 40,
  remainingHours: 24,
};

export const COMPLETED: Progress = {
  status: 'completed',
  actualStart: '2021-03-01',
  actualFinish: '2021-03-05',
  percentComplete: 100,
  remainingHours: 0,
  completedAt: '2021-03-05T16:00:00.000Z',
};

/** A 40-hour task with physical percent, with only the fields that the progress rules read. */
export function buildTask(overrides: Partial<Activity> = {}) {
  const settings = { type: 'task', percentCompleteType: 'physical', originalDurationHours: 40 };
  return { ...settings, ...NOT_STARTED, ...overrides } as Activity;
}
