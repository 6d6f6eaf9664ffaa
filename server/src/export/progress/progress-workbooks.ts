import writeExcelFile, { type Cell, type SheetData } from 'write-excel-file/node';
import type { ActivityStatus, Project } from '../../../../domain/records';
import { STATUS_LABELS } from '../../import/format-values';
import type { LocalDateTime } from '../../import/schedule';
import { getExportedProgress, type ExportedProgress } from './exported-progress';
import type { ProgressUpdate } from './progress-queries';

interface Column {
  /** P6's field name; the plain workbook has none. */
  field?: string;
  caption: string;
  width: number;
  getCell: (update: ProgressUpdate, progress: ExportedProgress) => Cell;
}

const P6_STATUS_LABELS: Record<ActivityStatus, string> = {
  not_started: 'Not Started',
  in_progress: 'In Progress',
  completed: 'Completed',
};

/** P6 reads the units of the TASK sheet from this sheet. */
const P6_USER_DATA: SheetData = [
  ['user_data'],
  ['UserSettings Do Not Edit'],
  [
    [
      'DurationQtyType=QT_Hour',
      'ShowAsPercentage=0',
      'SmallScaleQtyType=QT_Hour',
      "DateFormat=dd'-'mmm'-'yy",
      'CurrencyFormat=US Dollar',
      '',
    ].join('\r\n'),
  ],
];

/** A typed cell avoids day and month ambiguity. The library writes a Date's UTC fields as they are. */
function createDateCell(dateTime: LocalDateTime | null): Cell {
  return dateTime === null ? null : { value: new Date(`${dateTime}Z`), format: 'yyyy-mm-dd hh:mm' };
}

const ID_COLUMN: Column = {
  field: 'task_code',
  caption: 'Activity ID',
  width: 16,
  getCell: (_, { code }) => code,
};
const NAME_COLUMN: Column = {
  field: 'task_name',
  caption: 'Activity Name',
  width: 44,
  getCell: ({ record }) => record.name,
};
const PROGRESS_COLUMNS: Column[] = [
  {
    field: 'act_start_date',
    caption: 'Actual Start',
    width: 18,
    getCell: (_, progress) => createDateCell(progress.actualStart),
  },
  {
    field: 'act_end_date',
    caption: 'Actual Finish',
    width: 18,
    getCell: (_, progress) => createDateCell(progress.actualFinish),
  },
  {
    field: 'complete_pct',
    caption: 'Activity % Complete(%)',
    width: 24,
    getCell: (_, progress) => progress.percentComplete,
  },
  {
    field: 'remain_drtn_hr_cnt',
    caption: 'Remaining Duration(h)',
    width: 24,
    getCell: (_, progress) => progress.remainingHours,
  },
];

const P6_COLUMNS: Column[] = [
  ID_COLUMN,
  {
    field: 'status_code',
    caption: 'Activity Status',
    width: 16,
    getCell: ({ record }) => P6_STATUS_LABELS[record.status],
  },
  {
    field: 'wbs_id',
    caption: 'WBS Code',
    width: 24,
    getCell: ({ wbsCodes }) => wbsCodes.join('.'),
  },
  NAME_COLUMN,
  ...PROGRESS_COLUMNS,
  { field: 'delete_record_flag', caption: 'Delete This Row', width: 18, getCell: () => null },
];

const PLAIN_COLUMNS: Column[] = [
  ID_COLUMN,
  NAME_COLUMN,
  { caption: 'WBS', width: 32, getCell: ({ wbsName }) => wbsName },
  { caption: 'Status', width: 14, getCell: ({ record }) => STATUS_LABELS[record.status] },
  ...PROGRESS_COLUMNS,
];

function createRows(columns: Column[], updates: ProgressUpdate[], project: Project): SheetData {
  const captions: Cell[] = columns.map(({ caption }) => ({ value: caption, fontWeight: 'bold' }));
  const rows = updates.map((update) => {
    const progress = getExportedProgress(update, project);
    return columns.map((column) => column.getCell(update, progress));
  });
  return [captions, ...rows];
}

/** Leaves out activities made in the app, because P6 would add an activity for an unknown ID. */
export function createP6Workbook(project: Project, updates: ProgressUpdate[]): Promise<Buffer> {
  const importedUpdates = updates.filter((update) => update.baseline);
  const data = [
    P6_COLUMNS.map(({ field }) => field),
    ...createRows(P6_COLUMNS, importedUpdates, project),
  ];
  return writeExcelFile([
    {
      sheet: 'TASK',
      data,
      columns: P6_COLUMNS.map(({ width }) => ({ width })),
      stickyRowsCount: 2,
    },
    { sheet: 'USERDATA', data: P6_USER_DATA },
  ]).toBuffer();
}

export function createPlainWorkbook(project: Project, updates: ProgressUpdate[]): Promise<Buffer> {
  return writeExcelFile(createRows(PLAIN_COLUMNS, updates, project), {
    sheet: 'Progress',
    columns: PLAIN_COLUMNS.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}
