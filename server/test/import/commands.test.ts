import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { useImportFixture } from './import-fixture';
import { writeScheduleFile, XER } from './schedule-files';

const { server, listRecords } = useImportFixture();

function runCli(cliArguments: string[], databaseUrl = server.dependencies.config.databaseUrl) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...cliArguments], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

test('inspect-schedule prints the schedule without a database', async () => {
  const { stdout } = await runCli(['inspect-schedule', writeScheduleFile(XER)], '');

  const { counts, activities, warnings } = JSON.parse(stdout);
  expect(counts).toEqual({
    projects: 1,
    wbsNodes: 3,
    activities: 6,
    relationships: 4,
    assignments: 3,
    steps: 2,
    notebookTopics: 1,
  });
  expect(activities[1]).toEqual({
    projectCode: 'PS-100',
    code: 'A1010',
    name: 'Excavate wet well',
    status: 'in_progress',
    plannedStart: '2026-12-22',
    plannedFinish: '2027-01-08',
    actualStart: '2026-12-22',
    actualFinish: null,
    percentComplete: 25,
    remainingHours: 40,
  });
  expect(warnings).toEqual([]);
});

test('import-schedule imports the file and prints what changed', async () => {
  const { stdout } = await runCli(['import-schedule', writeScheduleFile(XER)]);

  expect(stdout).toBe('PS-100 (new project): 6 added, 0 changed, 0 removed\n');
  expect(await listRecords('activity')).toHaveLength(6);
});

test('import-schedule --dry-run imports nothing', async () => {
  await runCli(['import-schedule', writeScheduleFile(XER), '--dry-run']);

  expect(await listRecords('activity')).toEqual([]);
});

test('import-schedule asks for --encoding when it is ambiguous', async () => {
  const filePath = writeScheduleFile(
    iconv.encode(XER.replace('Pour base slab', 'Сварка'), 'windows-1251'),
  );

  await expect(runCli(['import-schedule', filePath])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/--encoding windows-1251 +Сварка/),
  });
});
