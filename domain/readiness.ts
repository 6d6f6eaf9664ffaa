import type { ActivityStatus, RelationshipType } from './records';

/** The predecessor event that a successor's start waits for. */
export type AwaitedEvent = 'start' | 'finish';

/**
 * Returns null if the relationship lets its successor start. FF and SF relationships constrain only
 * the successor's finish. Lag is ignored, because it counts working hours of an unknown calendar.
 */
export function getAwaitedEvent(
  relationshipType: RelationshipType,
  predecessorStatus: ActivityStatus,
): AwaitedEvent | null {
  if (relationshipType === 'FS' && predecessorStatus !== 'completed') {
    return 'finish';
  }
  if (relationshipType === 'SS' && predecessorStatus === 'not_started') {
    return 'start';
  }
  return null;
}
