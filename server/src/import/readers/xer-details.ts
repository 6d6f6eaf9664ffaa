import type { UdfType } from '../../../../domain/records';
import type { Schedule, ScheduleDocument, ScheduleNotebookTopic, ScheduleStep } from '../schedule';
import * as rules from './field-rules';
import { resolveCodes, resolveDocuments } from './linked-items';
import { indexRecords } from './source-record';
import type { WarningLog } from './warning-log';
import type { XerRow, XerTables } from './xer-tables';

type Codes = Pick<Schedule, 'codeTypes' | 'activityCodes'>;
type Udfs = Pick<Schedule, 'udfDefs' | 'udfValues'>;
type Details = Codes &
  Udfs &
  Pick<Schedule, 'steps' | 'notebookTopics' | 'documents' | 'locations'>;

/** Every other `logical_data_type` is stored as text. */
const UDF_TYPES = new Map<string, UdfType>([
  ['FT_INT', 'number'],
  ['FT_FLOAT_2_DECIMALS', 'number'],
  ['FT_MONEY', 'number'],
  ['FT_START_DATE', 'date'],
  ['FT_END_DATE', 'date'],
]);
const UDF_COLUMNS: Record<UdfType, string> = {
  text: 'udf_text',
  number: 'udf_number',
  date: 'udf_date',
  bool: 'udf_text',
};
const LOCATION_COLUMNS = {
  key: 'location_id',
  address: ['location_name', 'address_line1', 'city_name', 'state_name', 'country_name'],
  lat: 'latitude',
  lon: 'longitude',
};

function readStep(row: XerRow): ScheduleStep {
  return {
    key: row.getText('proc_id'),
    activityKey: row.getText('task_id'),
    seq: row.getNumber('seq_num') ?? 0,
    name: row.getText('proc_name'),
    description: row.getMarkup('proc_descr'),
    weight: row.getNumber('proc_wt') ?? 1,
    percent: row.getFlag('complete_flag') ? 100 : (row.getNumber('complete_pct') ?? 0),
  };
}

function readNotebookTopics(tables: XerTables, warnings: WarningLog): ScheduleNotebookTopic[] {
  const memoTypes = indexRecords(tables.readRows('MEMOTYPE'), 'memo_type_id');
  const getTopic = (row: XerRow): string =>
    memoTypes.get(row.getText('memo_type_id'))?.getText('memo_type') ?? '';
  for (const row of tables.readRows('WBSMEMO')) {
    warnings.add(rules.SKIPPED_PARENT_NOTE, getTopic(row));
  }
  return Array.from(tables.readRows('TASKMEMO'), (row) => ({
    activityKey: row.getText('task_id'),
    topic: getTopic(row),
    body: row.getMarkup('task_memo'),
  }));
}

function readCodes(tables: XerTables, warnings: WarningLog): Codes {
  return resolveCodes(
    {
      types: Array.from(tables.readRows('ACTVTYPE'), (row) => ({
        key: row.getText('actv_code_type_id'),
        name: row.getText('actv_code_type'),
      })),
      values: Array.from(tables.readRows('ACTVCODE'), (row) => ({
        key: row.getText('actv_code_id'),
        typeKey: row.getText('actv_code_type_id'),
        code: row.getText('short_name'),
        description: row.getText('actv_code_name'),
      })),
      links: Array.from(tables.readRows('TASKACTV'), (row) => ({
        activityKey: row.getText('task_id'),
        valueKey: row.getText('actv_code_id'),
      })),
    },
    warnings,
  );
}

function readUdfs(tables: XerTables): Udfs {
  const udfDefs = [...tables.readRows('UDFTYPE')]
    .filter((row) => row.getText('table_name') === 'TASK')
    .map((row) => ({
      key: row.getText('udf_type_id'),
      name: row.getText('udf_type_label') || row.getText('udf_type_name'),
      type: UDF_TYPES.get(row.getText('logical_data_type')) ?? 'text',
    }));
  const typesByKey = new Map(udfDefs.map(({ key, type }) => [key, type]));

  const udfValues: Udfs['udfValues'] = [];
  for (const row of tables.readRows('UDFVALUE')) {
    const udfKey = row.getText('udf_type_id');
    const type = typesByKey.get(udfKey);
    if (type !== undefined) {
      const value = rules.readUdfValue(row, UDF_COLUMNS[type], type);
      udfValues.push({ activityKey: row.getText('fk_id'), udfKey, value });
    }
  }
  return { udfDefs, udfValues };
}

function readDocuments(tables: XerTables, warnings: WarningLog): ScheduleDocument[] {
  return resolveDocuments(
    Array.from(tables.readRows('DOCUMENT'), (row) => ({
      key: row.getText('doc_id'),
      title: row.getText('doc_name'),
      url: row.getText('public_loc') || row.getText('private_loc'),
    })),
    Array.from(tables.readRows('TASKDOC'), (row) => ({
      activityKey: row.getText('task_id'),
      documentKey: row.getText('doc_id'),
    })),
    warnings,
  );
}

export function readXerDetails(tables: XerTables, warnings: WarningLog): Details {
  return {
    steps: Array.from(tables.readRows('TASKPROC'), readStep),
    notebookTopics: readNotebookTopics(tables, warnings),
    ...readCodes(tables, warnings),
    ...readUdfs(tables),
    documents: readDocuments(tables, warnings),
    locations: Array.from(tables.readRows('LOCATION'), (row) =>
      rules.readLocation(row, LOCATION_COLUMNS),
    ),
  };
}
