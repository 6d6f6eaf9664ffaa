import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Pool } from 'pg';

import { createTeam } from '@/dev/seed';
import { buildAssignment, buildCreation, buildStep, startStack } from '@/dev/stack';

import { buildScheduleFile, type ScheduleRevision } from './schedule-file';

export const CODE_VALUES = ['Civil', 'Electrical', 'Piping'];

/** Copies every table aside, and returns the SQL that puts the copies back. */
async function createBaseline(pool: Pool) {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const tables = rows.map((row) => row.tablename);
  await pool.query('create schema baseline');
  for (const table of tables) {
    await pool.query(`create table baseline.${table} as table ${table}`);
  }
  return tables
    .map((table) => `delete from ${table}; insert into ${table} table baseline.${table};`)
    .join('');
}

/** The real server with a small imported project, which `reset` restores for each sequence. */
export async function startSimulationServer() {
  const stack = await startStack({ serverSettings: { LOG_LEVEL: 'error' } });
  const directory = await mkdtemp(join(tmpdir(), 'workface-simulation-'));
  const pool = new Pool({ connectionString: stack.databaseUrl, max: 1 });

  async function importSchedule(revision: ScheduleRevision) {
    const filePath = join(directory, 'schedule.xer');
    await writeFile(filePath, buildScheduleFile(revision));
    await stack.runCli('import-schedule', filePath);
  }

  const team = await createTeam(stack);
  await importSchedule({ percent: 0, name: 'Excavate', hasSecondActivity: true });
  const activities = await team.planner.listRecords('activity');
  await team.planner.applyChanges([
    buildCreation('codeType', { name: 'Discipline', values: CODE_VALUES }),
    buildCreation('udfDef', { name: 'Permit', type: 'text' }),
    ...activities.flatMap(({ id }) => [
      buildStep(id),
      buildCreation('notebookTopic', { activityId: id, topic: 'Safety', body: '' }),
      ...[team.member, team.lead].map(({ user }) => buildAssignment(id, user.resourceId)),
    ]),
  ]);
  const resetSql = await createBaseline(pool);

  return {
    stack,
    team,
    pool,
    systemCreatedRecords: [...activities, team.planner.user],
    importSchedule,
    reset: () => pool.query(resetSql),
    async stop() {
      await pool.end();
      await stack.stop();
      await rm(directory, { recursive: true });
    },
  };
}

export type SimulationServer = Awaited<ReturnType<typeof startSimulationServer>>;
