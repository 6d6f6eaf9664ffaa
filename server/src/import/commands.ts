import type { Command } from 'commander';
import { runWithDatabase } from '../command-database';
import { applyImport } from './apply-import';
import { formatCount } from './format-values';
import { inspectSchedule } from './inspect-schedule';
import { planImport } from './merge/plan-import';
import type { ProjectPreview } from './merge/project-preview';
import { AmbiguousEncodingError } from './readers/encodings';
import { readScheduleFile } from './readers/read-schedule-file';
import type { Schedule } from './schedule';
import { ScheduleError } from './schedule-error';

const FILE_DESCRIPTION = 'a Primavera P6 XER or XML file, or a Microsoft Project XML file';
const ENCODING_DESCRIPTION = 'the text encoding of the file, such as windows-1252';

interface ImportCommandOptions {
  encoding?: string;
  project?: string[];
  preferFile?: boolean;
  dryRun?: boolean;
}

async function readFileArgument(path: string, encoding: string | undefined): Promise<Schedule> {
  try {
    return await readScheduleFile(path, { encoding });
  } catch (error) {
    if (!(error instanceof AmbiguousEncodingError)) {
      throw error;
    }
    const lines = error.choices.map(
      (choice) =>
        `  --encoding ${choice.encoding.padEnd(14)}${choice.samples.join(' | ').replace(/\s+/g, ' ')}`,
    );
    throw new ScheduleError(
      `${error.message} Choose the --encoding in which it reads correctly:\n${lines.join('\n')}`,
    );
  }
}

function findProjectKeys(schedule: Schedule, codes: string[]): string[] {
  const fileCodes = schedule.projects.map((project) => project.code);
  const unknownCode = codes.find((code) => !fileCodes.includes(code));
  if (unknownCode !== undefined) {
    throw new ScheduleError(
      `The file has no project ${unknownCode}. It has: ${fileCodes.join(', ')}`,
    );
  }
  return schedule.projects.filter(({ code }) => codes.includes(code)).map(({ key }) => key);
}

function describePreview(preview: ProjectPreview, isFilePreferred: boolean): string {
  const { code, target, added, changed, removed, conflicts } = preview;
  const parts = [
    `${code} (${target ? `updates ${target.code}` : 'new project'}): ${added.count} added, ${changed.count} changed, ${removed.count} removed`,
  ];
  if (conflicts.count > 0) {
    parts.push(
      `${formatCount(conflicts.count, 'conflict')} resolved for the ${isFilePreferred ? 'file' : 'app'}`,
    );
  }
  if (preview.isFileOlder) {
    parts.push('the file’s data date is before the last import’s');
  }
  return parts.join('; ');
}

async function runImportCommand(path: string, options: ImportCommandOptions): Promise<void> {
  const schedule = await readFileArgument(path, options.encoding);
  const planOptions = {
    projectKeys: options.project && findProjectKeys(schedule, options.project),
    fileWins: options.preferFile ? ('all' as const) : [],
  };
  const previews = await runWithDatabase(async (dependencies) =>
    options.dryRun
      ? (await planImport(dependencies.database, schedule, planOptions)).previews
      : applyImport(dependencies, schedule, planOptions),
  );
  for (const preview of previews) {
    console.log(describePreview(preview, options.preferFile ?? false));
  }
  for (const warning of schedule.warnings) {
    console.log(`warning: ${warning}`);
  }
  if (options.dryRun) {
    console.log('Dry run: nothing was imported.');
  }
}

export function addImportCommands(program: Command): void {
  program
    .command('inspect-schedule')
    .description('print the content of a schedule file as JSON, without a database')
    .argument('<file>', FILE_DESCRIPTION)
    .option('--encoding <name>', ENCODING_DESCRIPTION)
    .action(async (path: string, options: { encoding?: string }) => {
      const schedule = await readFileArgument(path, options.encoding);
      console.log(JSON.stringify(inspectSchedule(schedule), null, 2));
    });

  program
    .command('import-schedule')
    .description('import a schedule file, or merge it into the projects that it updates')
    .argument('<file>', FILE_DESCRIPTION)
    .option('--encoding <name>', ENCODING_DESCRIPTION)
    .option('--project <code...>', 'import only these projects of the file')
    .option('--prefer-file', 'use the file’s value where it also changed in the app')
    .option('--dry-run', 'print the changes without importing')
    .action(runImportCommand);
}
