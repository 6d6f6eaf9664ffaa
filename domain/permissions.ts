import type { Assignment, Attachment, User } from './records';
import type { RuleViolation } from './rule-violation';

export type Actor = Pick<User, 'id' | 'role' | 'resourceId'>;

export const NOT_ASSIGNED: RuleViolation = {
  code: 'not_assigned',
  message: 'You are not assigned to this activity',
};

export const PLANNER_ONLY: RuleViolation = {
  code: 'planner_only',
  message: 'Only a planner can make this change',
};

export const LICENSE_INACTIVE: RuleViolation = {
  code: 'license_inactive',
  message: 'Your license is inactive, so nothing can be changed',
};

export function isPlanner(actor: Actor): boolean {
  return actor.role === 'planner';
}

/** Covers progress, steps' progress, code and UDF values, notebook topics and new attachments. */
export function canUpdateActivity(actor: Actor, isAssigned: boolean): boolean {
  return isPlanner(actor) || isAssigned;
}

/** Covers an assignment's remaining units and actual dates. */
export function canUpdateAssignment(
  actor: Actor,
  assignment: Pick<Assignment, 'resourceId'>,
  isAssigned: boolean,
): boolean {
  const isOwnAssignment = assignment.resourceId === actor.resourceId;
  return isPlanner(actor) || (isAssigned && (isOwnAssignment || actor.role === 'lead'));
}

export function canDeleteAttachment(
  actor: Actor,
  attachment: Pick<Attachment, 'createdBy'>,
  isAssigned: boolean,
): boolean {
  return isPlanner(actor) || (isAssigned && attachment.createdBy === actor.id);
}
