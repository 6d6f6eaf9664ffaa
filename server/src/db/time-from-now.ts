import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Uses PostgreSQL's clock, which all server processes share. */
export function getTimeFromNow(seconds: number | SQLWrapper): SQL {
  return sql`(now() + make_interval(secs => ${seconds}))`;
}
