import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import type { Schedule, ScheduleFormat } from '../schedule';
import { ScheduleError } from '../schedule-error';
import { assertActivityCount, assertFileSize } from '../schedule-limits';
import { detectFormat } from './detect-format';
import { AmbiguousEncodingError, BYTE_PRESERVING_ENCODING, findTextSamples } from './encodings';
import { readMspdi } from './mspdi';
import { normalizeSchedule } from './normalize-schedule';
import { readPmxml } from './pmxml';
import { WarningLog } from './warning-log';
import { readXer } from './xer';

/** chardet reads about 5 MB a second, so it gets the start of the file only. */
const HEAD_BYTES = 64 * 1024;
const CHUNK_BYTES = 1024 * 1024;
/** The characters that XML forbids, and the byte order marks that P6 leaves inside notes. */
const IGNORED_CHARACTERS = /[^\t\n\r -\uFEFE\uFF00-\uFFFD]/g;

const READERS = { xer: readXer, pmxml: readPmxml, mspdi: readMspdi };
const ACTIVITY_END_TAGS = { pmxml: '</Activity>', mspdi: '</Task>' };

export interface ReadOptions {
  /** Required when the file's encoding is ambiguous; otherwise it overrides the detected one. */
  encoding?: string | null;
  /** Receives the share of the file that has been read, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

async function* readChunks(
  path: string,
  encoding: string,
  onBytesRead: (byteCount: number) => void,
): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  const stream = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  for await (const bytes of stream) {
    yield decoder.write(bytes).replace(IGNORED_CHARACTERS, '');
    onBytesRead(stream.bytesRead);
  }
  yield decoder.end() ?? '';
}

/** Counting tags refuses an oversized XML file many times faster than parsing it would. */
async function assertEndTagCount(path: string, endTag: Uint8Array): Promise<void> {
  let tagCount = 0;
  const chunks: AsyncIterable<Buffer> = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  for await (const bytes of chunks) {
    for (let index = bytes.indexOf(endTag); index >= 0; index = bytes.indexOf(endTag, index + 1)) {
      tagCount += 1;
    }
    // Microsoft Project adds one row for the project itself.
    assertActivityCount(tagCount - 1);
  }
}

/** Returns null for an XER file in a code page, which nothing in the file identifies. */
function findEncoding(format: ScheduleFormat, guess: string, head: string): string | null {
  if (guess.startsWith('UTF-')) {
    return guess;
  }
  if (format === 'xer') {
    return null;
  }
  // The declaration was just read as single bytes, so it is wrong if it says UTF-16.
  return /^\s*<\?xml[^>]*encoding=["'](?!utf-16)([\w-]+)/i.exec(head)?.[1] ?? 'utf-8';
}

function assertKnownEncoding(encoding: string): void {
  if (!iconv.encodingExists(encoding)) {
    throw new ScheduleError(`The encoding “${encoding}” is unknown. Use a name like windows-1252.`);
  }
}

/**
 * Reads an XER, P6 XML or Microsoft Project XML file. Throws a ScheduleError for a file that cannot
 * be imported, and an AmbiguousEncodingError rather than guessing between code pages.
 */
export async function readScheduleFile(path: string, options: ReadOptions = {}): Promise<Schedule> {
  const { size } = await stat(path);
  assertFileSize(size);
  const headBytes = await buffer(createReadStream(path, { end: HEAD_BYTES - 1 }));
  const guess = chardet.detect(headBytes) ?? '';
  const headEncoding = guess.startsWith('UTF-') ? guess : BYTE_PRESERVING_ENCODING;
  const head = iconv.decode(headBytes, headEncoding);
  const format = detectFormat(headBytes, head);
  if (format !== 'xer') {
    await assertEndTagCount(path, iconv.encode(ACTIVITY_END_TAGS[format], headEncoding));
  }

  async function readAs(encoding: string): Promise<[Schedule, WarningLog]> {
    assertKnownEncoding(encoding);
    const warnings = new WarningLog();
    const chunks = readChunks(path, encoding, (byteCount) =>
      options.onProgress?.(byteCount / size),
    );
    return [await READERS[format](chunks, warnings), warnings];
  }

  if (options.encoding) {
    return normalizeSchedule(...(await readAs(options.encoding)));
  }
  const encoding = findEncoding(format, guess, head);
  if (encoding !== null) {
    const [schedule, warnings] = await readAs(encoding);
    const isMisdeclared =
      /^utf-?8$/i.test(encoding) && findTextSamples(schedule, /\uFFFD/).length > 0;
    if (!isMisdeclared) {
      return normalizeSchedule(schedule, warnings);
    }
  }
  const [schedule, warnings] = await readAs(BYTE_PRESERVING_ENCODING);
  const samples = findTextSamples(schedule);
  if (samples.length > 0) {
    throw new AmbiguousEncodingError(samples);
  }
  return normalizeSchedule(schedule, warnings);
}
