import type { Relationship } from './records';
import type { RuleViolation } from './rule-violation';

export type RelationshipLink = Pick<Relationship, 'id' | 'predecessorId' | 'successorId' | 'type'>;

/** Two activities can have several links, each of a different type. */
export function validateRelationshipUnique(
  candidate: RelationshipLink,
  links: readonly RelationshipLink[],
): RuleViolation | null {
  const isDuplicate = links.some(
    (link) =>
      link.id !== candidate.id &&
      link.predecessorId === candidate.predecessorId &&
      link.successorId === candidate.successorId &&
      link.type === candidate.type,
  );
  return isDuplicate
    ? { code: 'duplicate_relationship', message: 'These activities already have this link' }
    : null;
}

/**
 * Refuses a duplicate or a cycle. `links` are not deleted, and include at least those that leave
 * the candidate's predecessor and those that can be reached from its successor.
 */
export function validateRelationship(
  candidate: RelationshipLink,
  links: readonly RelationshipLink[],
): RuleViolation | null {
  if (findDownstreamIds(candidate.successorId, links).has(candidate.predecessorId)) {
    return {
      code: 'relationship_cycle',
      message: 'This link would make an activity wait on itself',
    };
  }
  return validateRelationshipUnique(candidate, links);
}

/** `activityId` and every activity that follows it, directly or not. */
export function findDownstreamIds(
  activityId: string,
  links: readonly Pick<Relationship, 'predecessorId' | 'successorId'>[],
): Set<string> {
  const successorIdsById = new Map<string, string[]>();
  for (const { predecessorId, successorId } of links) {
    const successorIds = successorIdsById.get(predecessorId) ?? [];
    successorIds.push(successorId);
    successorIdsById.set(predecessorId, successorIds);
  }
  // Iterating a Set also visits the ids that are added meanwhile.
  const downstreamIds = new Set([activityId]);
  for (const id of downstreamIds) {
    successorIdsById.get(id)?.forEach((successorId) => downstreamIds.add(successorId));
  }
  return downstreamIds;
}
