import {
  MAX_SCHEDULE_ACTIVITY_COUNT,
  MAX_SCHEDULE_BYTES,
  MAX_TEXT_LENGTH,
} from '../../../domain/limits';
import { ScheduleError } from './schedule-error';

export const MAX_SCHEDULE_MEGABYTES = MAX_SCHEDULE_BYTES / 1024 / 1024;

export const FILE_TOO_LARGE_MESSAGE = `The file is larger than the limit of ${MAX_SCHEDULE_MEGABYTES} MB. Export fewer projects at a time, without baselines.`;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_SCHEDULE_BYTES) {
    throw new ScheduleError(FILE_TOO_LARGE_MESSAGE);
  }
}

export function assertActivityCount(activityCount: number): void {
  if (activityCount > MAX_SCHEDULE_ACTIVITY_COUNT) {
    const limit = MAX_SCHEDULE_ACTIVITY_COUNT.toLocaleString('en');
    throw new ScheduleError(
      `The file has more than the limit of ${limit} activities. Export fewer projects at a time, without baselines.`,
    );
  }
}

export function assertTextLength(text: string, describeText: () => string): void {
  if (text.length > MAX_TEXT_LENGTH) {
    const limit = MAX_TEXT_LENGTH.toLocaleString('en');
    throw new ScheduleError(`${describeText()} is longer than the limit of ${limit} characters.`);
  }
}
