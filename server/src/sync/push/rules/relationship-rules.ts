import {
  validateRelationship,
  validateRelationshipUnique,
} from '../../../../../domain/relationships';
import { assertValid } from '../../../../../domain/rule-violation';
import {
  allowDeletion,
  authorizePlanner,
  getNoInitialValues,
  getReferencedRecord,
  isSetting,
} from './checks';
import type { EntityRules, PushContext } from './entity-rules';

const DOWNSTREAM_IDS_SQL = `
  with recursive downstream as (
    select $1::uuid as id
    union
    select successor_id from downstream
    join relationships on predecessor_id = downstream.id and not is_deleted
  )
  select id from downstream`;

/**
 * Loads the stored links that can be reached from `activityId`. Links that this push added are
 * already in the cache, with the stored links that follow them.
 */
async function loadDownstreamLinks(context: PushContext, activityId: string): Promise<void> {
  const { rows } = await context.writer.database.$client.query<{ id: string }>({
    name: 'select-downstream-ids',
    text: DOWNSTREAM_IDS_SQL,
    values: [activityId],
  });
  await context.records.load(
    'relationship',
    'predecessorId',
    rows.map((row) => row.id),
  );
}

export const relationshipRules: EntityRules<'relationship'> = {
  immutableFields: ['predecessorId', 'successorId'],
  getInitialValues: getNoInitialValues,
  authorize: authorizePlanner,
  async validate(context, edit) {
    const { records } = context;
    const { next } = edit;
    const outgoingLinks = await records.list('relationship', 'predecessorId', next.predecessorId);
    if (edit.isNew) {
      await getReferencedRecord(context, 'activity', next.predecessorId);
      await getReferencedRecord(context, 'activity', next.successorId);
      await loadDownstreamLinks(context, next.successorId);
      assertValid(validateRelationship(next, records.listLoaded('relationship')));
    } else if (isSetting(edit, 'type')) {
      assertValid(validateRelationshipUnique(next, outgoingLinks));
    }
  },
  validateDeletion: allowDeletion,
};
