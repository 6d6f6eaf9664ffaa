import type { User } from './records';
import type { RuleViolation } from './rule-violation';

type UserAccess = Pick<User, 'id' | 'role' | 'isLicenseActive'>;

export const MAX_DUE_OFFSET_DAYS = 31;

function isActivePlanner(user: UserAccess): boolean {
  return user.role === 'planner' && user.isLicenseActive;
}

/** `changedUser` has the new values; `users` may still hold its old ones. */
export function validateActivePlannerRemains(
  changedUser: UserAccess,
  users: readonly UserAccess[],
): RuleViolation | null {
  const others = users.filter((user) => user.id !== changedUser.id);
  return [changedUser, ...others].some(isActivePlanner)
    ? null
    : { code: 'last_planner', message: 'Make someone else an active planner first' };
}

/** Timesheets belong to a resource, so relinking would separate a person from their hours. */
export function validateResourceLink(link: {
  isLinkedToOtherUser: boolean;
  hasLoggedHours: boolean;
}): RuleViolation | null {
  if (link.isLinkedToOtherUser) {
    return { code: 'resource_in_use', message: 'This resource is linked to someone else' };
  }
  return link.hasLoggedHours
    ? { code: 'resource_has_hours', message: 'This person has logged hours, so the link is fixed' }
    : null;
}

export function validateResourceDeletion(usage: {
  isLinkedToUser: boolean;
  assignmentCount: number;
}): RuleViolation | null {
  return usage.isLinkedToUser || usage.assignmentCount > 0
    ? { code: 'resource_in_use', message: 'This resource has an account or is assigned to work' }
    : null;
}

export function validateWeekStartChange(
  currentWeekStartDay: number,
  nextWeekStartDay: number,
  hasLoggedHours: boolean,
): RuleViolation | null {
  return hasLoggedHours && nextWeekStartDay !== currentWeekStartDay
    ? { code: 'week_start_locked', message: 'The first weekday is fixed once hours are logged' }
    : null;
}
