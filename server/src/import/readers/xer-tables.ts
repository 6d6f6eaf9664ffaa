import { ScheduleError } from '../schedule-error';
import { assertActivityCount } from '../schedule-limits';
import { SourceRecord } from './source-record';

/** A bare CR ends a line only before a marker, because notes contain it too. */
const LINE_BREAK_PATTERN = /\r?\n|\r(?=%[TFRE])/;
const MAX_LINE_LENGTH = 32_000_000;

const HEADER_CURRENCY_INDEX = 8;
const FREE_TEXT_COLUMNS = [
  'task_memo',
  'wbs_memo',
  'proc_descr',
  'rsrc_notes',
  'clndr_data',
  'doc_content',
];
/** The three bytes of a UTF-8 byte order mark, which P6 puts before a note even in a code page. */
const NOTE_PREFIX = /^\xEF\xBB\xBF/;

interface XerTable {
  name: string;
  columnIndexes: Map<string, number>;
  /** Rows stay unsplit until they are read, which keeps unused tables and fields cheap. */
  rows: { lineNumber: number; line: string }[];
}

export class XerRow extends SourceRecord {
  constructor(
    lineNumber: number,
    private readonly values: string[],
    private readonly columnIndexes: Map<string, number>,
    private readonly digitGroupSymbol: string,
  ) {
    super(lineNumber);
  }

  protected getRawValue(column: string): string {
    const index = this.columnIndexes.get(column);
    return index === undefined ? '' : (this.values[index] ?? '');
  }

  /** P6 doubles each quote, and writes a line break as two DEL characters. */
  protected override unescapeText(text: string): string {
    return text
      .replace(NOTE_PREFIX, '')
      .replace(/""|\x7F\x7F/g, (escape) => (escape === '""' ? '"' : '\n'));
  }

  /** `12.5` is not grouped even where `.` is the currency's group symbol, so it stays 12.5. */
  protected override removeDigitGrouping(text: string): string {
    const separator = /^-?[1-9]\d{0,2}(\D)\d{3}(?:\1\d{3})*(?:[.,]\d+)?$/.exec(text)?.[1];
    return separator === this.digitGroupSymbol ? text.replaceAll(separator, '') : text;
  }
}

export class XerTables {
  private readonly digitGroupSymbol: string = '';

  constructor(
    private readonly tables: XerTable[],
    currencyCode: string,
  ) {
    const currency = [...this.readRows('CURRTYPE')].find(
      (row) => row.getText('curr_short_name') === currencyCode,
    );
    const decimalSymbol = currency?.getText('decimal_symbol') || '.';
    const groupSymbol = currency?.getUntrimmedText('digit_group_symbol') ?? ',';
    this.digitGroupSymbol = groupSymbol === decimalSymbol ? '' : groupSymbol;
  }

  *readRows(tableName: string): Generator<XerRow> {
    for (const table of this.tables.filter(({ name }) => name === tableName)) {
      for (const { lineNumber, line } of table.rows) {
        const values = splitValues(table, line, lineNumber);
        yield new XerRow(lineNumber, values, table.columnIndexes, this.digitGroupSymbol);
      }
    }
  }
}

/** A tab inside a note gives its row surplus values, which are joined to that note again. */
function splitValues(
  { name, columnIndexes }: XerTable,
  line: string,
  lineNumber: number,
): string[] {
  const values = line.trimEnd().split('\t');
  const surplusCount = values.length - columnIndexes.size;
  if (surplusCount <= 0) {
    return values;
  }
  const index = FREE_TEXT_COLUMNS.map((column) => columnIndexes.get(column)).find(Boolean);
  if (index === undefined) {
    throw new ScheduleError(
      `Line ${lineNumber}: the ${name} row has more values than the table has columns.`,
    );
  }
  const textEnd = index + surplusCount + 1;
  return [
    ...values.slice(0, index),
    values.slice(index, textEnd).join('\t'),
    ...values.slice(textEnd),
  ];
}

async function* splitLines(chunks: AsyncIterable<string>): AsyncGenerator<string[]> {
  let incompleteLine = '';
  for await (const chunk of chunks) {
    const lines = (incompleteLine + chunk).split(LINE_BREAK_PATTERN);
    incompleteLine = lines.pop() ?? '';
    if (incompleteLine.length > MAX_LINE_LENGTH) {
      throw new ScheduleError('The XER file has a line that is too long to be a record.');
    }
    yield lines;
  }
  yield [incompleteLine];
}

function splitNames(line: string): string[] {
  return line
    .trim()
    .split('\t')
    .map((name) => name.trim());
}

export async function readXerTables(chunks: AsyncIterable<string>): Promise<XerTables> {
  const tables: XerTable[] = [];
  let header: string[] = [];
  let lineNumber = 0;
  let activityCount = 0;
  let hasEndMarker = false;

  for await (const lines of splitLines(chunks)) {
    for (const line of lines) {
      lineNumber += 1;
      const table = tables.at(-1);
      const lastRow = table?.rows.at(-1);
      if (line.trim() === '') {
        continue;
      } else if (hasEndMarker) {
        if (line.startsWith('%T\t')) {
          throw new ScheduleError(`Line ${lineNumber}: the XER file continues after its end (%E).`);
        }
      } else if (line.startsWith('%R\t')) {
        if (!table?.columnIndexes.size) {
          throw new ScheduleError(`Line ${lineNumber}: the row has no column names (%F) above it.`);
        }
        table.rows.push({ lineNumber, line });
        activityCount += table.name === 'TASK' ? 1 : 0;
        assertActivityCount(activityCount);
      } else if (line.startsWith('%T\t')) {
        tables.push({ name: splitNames(line)[1] ?? '', columnIndexes: new Map(), rows: [] });
      } else if (line.startsWith('%F\t') && table) {
        table.columnIndexes = new Map(splitNames(line).map((column, index) => [column, index]));
      } else if (line.trim() === '%E') {
        hasEndMarker = true;
      } else if (lastRow) {
        // The web export keeps real line breaks inside a field.
        lastRow.line += `\n${line}`;
      } else if (header.length === 0) {
        header = splitNames(line);
      }
    }
  }

  if (!hasEndMarker) {
    throw new ScheduleError(
      'The XER file is incomplete: it has no end marker (%E). Export or copy it again.',
    );
  }
  return new XerTables(tables, header[HEADER_CURRENCY_INDEX] ?? '');
}
