/** A schedule that cannot be imported. The message is written for the planner and names the cause. */
export class ScheduleError extends Error {
  override name = 'ScheduleError';
}
