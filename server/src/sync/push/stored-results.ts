import type { RuleViolation } from '../../../../domain/rule-violation';
import { insertRows } from '../../db/bulk-insert';
import type { Queryable } from '../../db/database';
import { changeResults } from '../../db/schema/sync';
import { idSchema } from '../field-schemas';

type ResultRow = typeof changeResults.$inferSelect;

export type ResultKey = Pick<ResultRow, 'userId' | 'changeId'>;
export type Outcome = Omit<ResultRow, keyof ResultKey>;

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
function isStorable({ changeId }: ResultKey): boolean {
  return idSchema.safeParse(changeId).success;
}

function formatKey({ userId, changeId }: ResultKey): string {
  return `${userId}/${changeId}`;
}

/** The stored and the new outcomes of the changes in one transaction. */
export class StoredResults {
  private readonly outcomesByKey = new Map<string, Outcome>();
  private readonly newRows: ResultRow[] = [];

  constructor(private readonly database: Queryable) {}

  async load(keys: readonly ResultKey[]): Promise<void> {
    const storableKeys = keys.filter(isStorable);
    // `limit` keeps the lookup an index probe per key, even in a plan made while the table was small.
    const { rows } = await this.database.$client.query<ResultRow>({
      name: 'select-change-results',
      text: `
        select user_id as "userId", change_id as "changeId", status, error_code as "errorCode",
          error_message as "errorMessage", changed_by as "changedBy"
        from unnest($1::uuid[], $2::uuid[]) as input(input_user_id, input_change_id),
        lateral (
          select * from change_results
          where user_id = input_user_id and change_id = input_change_id limit 1
        ) result`,
      values: [storableKeys.map((key) => key.userId), storableKeys.map((key) => key.changeId)],
    });
    rows.forEach((row) => this.outcomesByKey.set(formatKey(row), row));
  }

  find(key: ResultKey): Outcome | undefined {
    return this.outcomesByKey.get(formatKey(key));
  }

  add(key: ResultKey, outcome: Outcome): void {
    if (isStorable(key)) {
      this.outcomesByKey.set(formatKey(key), outcome);
      this.newRows.push({ ...outcome, ...key });
    }
  }

  save(): Promise<void> {
    return insertRows(this.database, changeResults, this.newRows);
  }
}
