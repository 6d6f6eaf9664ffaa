import type { UdfType } from '../../../../domain/records';
import type { Schedule } from '../schedule';
import { ScheduleError } from '../schedule-error';
import { readUdfValue } from './field-rules';
import { resolveCodes } from './linked-items';
import { readHours } from './mspdi-duration';
import { indexRecords } from './source-record';
import type { WarningLog } from './warning-log';
import type { XmlElement } from './xml-elements';

/** The high 16 bits of the FieldID of every task field. */
const TASK_FIELD_CLASS = 0x0b40;
const CENTS_PER_CURRENCY_UNIT = 100;

/** Indexed by `CFType`. A definition without one has a `FieldName` such as `Flag1`. */
const FIELD_KINDS = [
  'Cost',
  'Date',
  'Duration',
  'Finish',
  'Flag',
  'Number',
  'Start',
  'Text',
] as const;
type FieldKind = (typeof FIELD_KINDS)[number];

const UDF_TYPES: Record<FieldKind, UdfType> = {
  Cost: 'number',
  Date: 'date',
  Duration: 'number',
  Finish: 'date',
  Flag: 'bool',
  Number: 'number',
  Start: 'date',
  Text: 'text',
};

export interface CustomFieldElements {
  attributeDefinitions: XmlElement[];
  outlineCodeDefinitions: XmlElement[];
  attributes: { activityKey: string; element: XmlElement }[];
  outlineCodes: { activityKey: string; valueKey: string }[];
}

function getFieldKind(definition: XmlElement): FieldKind {
  const fieldName = definition.getText('FieldName');
  return (
    FIELD_KINDS.find((kind) => fieldName.startsWith(kind)) ??
    FIELD_KINDS[definition.getNumber('CFType') ?? -1] ??
    'Text'
  );
}

function getFieldName(definition: XmlElement | undefined): string {
  return definition?.getText('Alias') || definition?.getText('FieldName') || '';
}

function readValue(element: XmlElement, kind: FieldKind): string {
  if (kind === 'Duration') {
    return readHours(element, 'Value')?.toString() ?? '';
  }
  const value = readUdfValue(element, 'Value', UDF_TYPES[kind]);
  return kind === 'Cost' && value !== '' ? String(Number(value) / CENTS_PER_CURRENCY_UNIT) : value;
}

/** A formula field can hold text such as `#ERROR` or `NA`, which is no reason to refuse the file. */
function readValueOrWarn(
  element: XmlElement,
  definition: XmlElement | undefined,
  warnings: WarningLog,
): string {
  try {
    return readValue(element, definition ? getFieldKind(definition) : 'Text');
  } catch (error) {
    if (!(error instanceof ScheduleError)) {
      throw error;
    }
    warnings.add(
      'Skipped custom field values that do not fit their type',
      getFieldName(definition),
    );
    return '';
  }
}

export function readCustomFields(
  elements: CustomFieldElements,
  warnings: WarningLog,
): Pick<Schedule, 'codeTypes' | 'activityCodes' | 'udfDefs' | 'udfValues'> {
  const taskDefinitions = indexRecords(
    elements.attributeDefinitions.filter(
      (definition) => (definition.getNumber('FieldID') ?? 0) >> 16 === TASK_FIELD_CLASS,
    ),
    'FieldID',
  );
  const definitionsByLookupTable = indexRecords(elements.attributeDefinitions, 'Ltuid');
  const lookupValues = elements.outlineCodeDefinitions.flatMap((definition, index) =>
    definition.findElements('Values', 'Value').map((value) => ({ typeKey: String(index), value })),
  );
  const lookupValuesByGuid = new Map(
    lookupValues.map(({ value }) => [value.getGuid('FieldGUID'), value]),
  );

  const codes = resolveCodes(
    {
      types: elements.outlineCodeDefinitions.map((definition, index) => ({
        key: String(index),
        name:
          getFieldName(definition) ||
          getFieldName(definitionsByLookupTable.get(definition.getText('Guid'))),
      })),
      values: lookupValues.map(({ typeKey, value }) => ({
        key: value.getText('ValueID'),
        typeKey,
        code: value.getText('Value'),
        description: value.getText('Description'),
      })),
      links: elements.outlineCodes,
    },
    warnings,
  );

  return {
    ...codes,
    udfDefs: [...taskDefinitions].map(([key, definition]) => ({
      key,
      name: getFieldName(definition),
      type: UDF_TYPES[getFieldKind(definition)],
    })),
    udfValues: elements.attributes.map(({ activityKey, element }) => {
      const udfKey = element.getText('FieldID');
      const definition = taskDefinitions.get(udfKey);
      // A field with a lookup table refers to its value by GUID.
      const valueGuid = element.getGuid('ValueGUID');
      const valueElement = (valueGuid && lookupValuesByGuid.get(valueGuid)) || element;
      const value = readValueOrWarn(valueElement, definition, warnings);
      return { activityKey, udfKey, value };
    }),
  };
}
