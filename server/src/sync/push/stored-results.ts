import type { RuleViolation } from '../../../../domain/rule-violation';
import { insertRows } from '../../db/bulk-insert';
import type { Queryable } from '../../db/database';
import { changeResults } from '../../db/schema/sync';
import { idSchema } from '../field-schemas';

export type Outcome = Omit<typeof changeResults.$inferSelect, 'userId' | 'changeId'>;

export const OK_OUTCOME: Outcome = {
  status: 'ok',
  errorCode: null,
  errorMessage: null,
  changedBy: null,
};

export function createConflictOutcome(changedBy: Outcome['changedBy']): Outcome {
  return { ...OK_OUTCOME, status: 'conflict', changedBy };
}

export function createRejectedOutcome({ code, message }: RuleViolation): Outcome {
  return { ...OK_OUTCOME, status: 'rejected', errorCode: code, errorMessage: message };
}

/** A change without a valid id is rejected every time, so its outcome needs no storing. */
function isStorableId(changeId: string): boolean {
  return idSchema.safeParse(changeId).success;
}

export async function selectStoredOutcomes(
  database: Queryable,
  userId: string,
  changeIds: readonly string[],
): Promise<Map<string, Outcome>> {
  const { rows } = await database.$client.query<Outcome & { changeId: string }>({
    name: 'select-change-results',
    text: `
      select change_id as "changeId", status, error_code as "errorCode",
        error_message as "errorMessage", changed_by as "changedBy"
      from change_results where user_id = $1 and change_id = any($2)`,
    values: [userId, changeIds.filter(isStorableId)],
  });
  return new Map(rows.map(({ changeId, ...outcome }) => [changeId, outcome]));
}

export function storeOutcomes(
  database: Queryable,
  userId: string,
  outcomesById: ReadonlyMap<string, Outcome>,
): Promise<void> {
  const rows = [...outcomesById]
    .filter(([changeId]) => isStorableId(changeId))
    .map(([changeId, outcome]) => ({ userId, changeId, ...outcome }));
  return insertRows(database, changeResults, rows);
}
