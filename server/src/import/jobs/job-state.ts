import type { ProjectPreview } from '../merge/project-preview';
import type { EncodingChoice } from '../readers/encodings';
import type { ScheduleFormat } from '../schedule';

/** The share of a job's progress that reading the file takes. */
export const READING_SHARE = 0.4;

/** What the planner has chosen so far. `PlanOptions` and `ApplyOptions` describe the fields. */
export interface ImportChoices {
  encoding?: string;
  projectKeys?: string[];
  targets?: Record<string, string>;
  fileWins?: 'all' | string[];
  fingerprints?: Record<string, string>;
}

export interface ImportPreview {
  format: ScheduleFormat;
  projects: ProjectPreview[];
  warnings: string[];
  /** True when this preview replaces one that was out of date when the planner applied it. */
  isRenewed: boolean;
}

export type RunningStateName = 'previewing' | 'applying';

export type JobState =
  | { name: RunningStateName }
  | { name: 'encoding_required'; choices: EncodingChoice[] }
  | { name: 'previewed'; preview: ImportPreview }
  | { name: 'applied'; projects: ProjectPreview[] }
  | { name: 'failed'; message: string; canRetry: boolean };
