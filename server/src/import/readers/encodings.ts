import iconv from 'iconv-lite';
import type { Schedule } from '../schedule';
import { ScheduleError } from '../schedule-error';

const MAX_SAMPLE_COUNT = 3;
const SAMPLE_CONTEXT_LENGTH = 20;
const NON_ASCII_PATTERN = /[^\t\n\r -\x7F]/;

/** Maps each byte to one character, so that text read in it can be turned back into its bytes. */
export const BYTE_PRESERVING_ENCODING = 'latin1';

/** UTF-8, and the Windows code pages in which P6 exports. */
export const ENCODING_CHOICES = [
  { encoding: 'windows-1252', label: 'Western European' },
  { encoding: 'windows-1250', label: 'Central European' },
  { encoding: 'windows-1251', label: 'Cyrillic' },
  { encoding: 'windows-1253', label: 'Greek' },
  { encoding: 'windows-1254', label: 'Turkish' },
  { encoding: 'windows-1255', label: 'Hebrew' },
  { encoding: 'windows-1256', label: 'Arabic' },
  { encoding: 'windows-1257', label: 'Baltic' },
  { encoding: 'windows-1258', label: 'Vietnamese' },
  { encoding: 'windows-874', label: 'Thai' },
  { encoding: 'gbk', label: 'Simplified Chinese' },
  { encoding: 'big5', label: 'Traditional Chinese' },
  { encoding: 'shift_jis', label: 'Japanese' },
  { encoding: 'euc-kr', label: 'Korean' },
  { encoding: 'utf-8', label: 'Unicode' },
];

export interface EncodingChoice {
  encoding: string;
  label: string;
  /** Text from the file as it reads in this encoding. */
  samples: string[];
}

/** The file does not declare its encoding, and the imported text depends on it. */
export class AmbiguousEncodingError extends ScheduleError {
  override name = 'AmbiguousEncodingError';
  /** Leaves out encodings in which the samples are not valid, unless that is all of them. */
  readonly choices: EncodingChoice[];

  /** `samples` were read in BYTE_PRESERVING_ENCODING. */
  constructor(samples: string[]) {
    super('The file does not say which encoding its text is in.');
    const choices = ENCODING_CHOICES.map((choice) => ({
      ...choice,
      samples: samples.map((sample) =>
        iconv.decode(Buffer.from(sample, BYTE_PRESERVING_ENCODING), choice.encoding),
      ),
    }));
    // A sample can be cut inside its last character.
    const validChoices = choices.filter((choice) =>
      choice.samples.every((sample) => !sample.slice(0, -1).includes('\uFFFD')),
    );
    this.choices = validChoices.length > 0 ? validChoices : choices;
  }
}

/** Returns short excerpts of the first imported texts that match `pattern`. */
export function findTextSamples(schedule: Schedule, pattern = NON_ASCII_PATTERN): string[] {
  const samples = new Set<string>();

  function collectSamples(value: unknown): void {
    if (typeof value === 'string') {
      const index = value.search(pattern);
      if (index >= 0 && samples.size < MAX_SAMPLE_COUNT) {
        const startIndex = Math.max(0, index - SAMPLE_CONTEXT_LENGTH);
        samples.add(value.slice(startIndex, index + 2 * SAMPLE_CONTEXT_LENGTH));
      }
    } else if (typeof value === 'object' && value !== null) {
      Object.values(value).forEach(collectSamples);
    }
  }

  // Activities come first, because a planner recognizes their names best.
  const { activities, ...otherContent } = schedule;
  collectSamples([activities, otherContent]);
  return [...samples];
}
