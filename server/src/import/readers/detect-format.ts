import type { ScheduleFormat } from '../schedule';
import { ScheduleError } from '../schedule-error';

const EXPORT_ADVICE =
  'Export an XER or XML file from Primavera P6, or use Save As with the type “XML Format” in Microsoft Project.';

/** Leading bytes, in hexadecimal, of files that planners upload by mistake. */
const UNSUPPORTED_SIGNATURES = [
  {
    signature: 'd0cf11e0',
    message: `This is a Microsoft Project (.mpp) or Excel (.xls) file, which cannot be imported. ${EXPORT_ADVICE}`,
  },
  {
    signature: '504b',
    message: `This is a ZIP archive or an Excel workbook, which cannot be imported. If it is an archive, extract the schedule from it. Otherwise: ${EXPORT_ADVICE}`,
  },
  {
    signature: '1f8b',
    message: 'This is a compressed (.gz) file. Extract the XER or XML file from it first.',
  },
  { signature: '25504446', message: `This is a PDF, which cannot be imported. ${EXPORT_ADVICE}` },
];

const FORMATS_BY_ROOT_NAME = new Map<string, ScheduleFormat>([
  ['APIBusinessObjects', 'pmxml'],
  ['BusinessObjects', 'pmxml'],
  ['Project', 'mspdi'],
]);

function findRootName(head: string): string {
  const rootTag = head.replace(/<!--[^]*?(?:-->|$)/g, '').match(/<(?:[\w.-]+:)?(\w+)/);
  return head.startsWith('<') ? (rootTag?.[1] ?? '') : '';
}

/** Recognizes a schedule by the start of its content, given as bytes and as decoded text. */
export function detectFormat(bytes: Buffer, text: string): ScheduleFormat {
  const head = text.trimStart();
  if (head.startsWith('ERMHDR')) {
    return 'xer';
  }
  const format = FORMATS_BY_ROOT_NAME.get(findRootName(head));
  if (format === 'pmxml' || (format && head.includes('schemas.microsoft.com/project'))) {
    return format;
  }

  const leadingBytes = bytes.toString('hex', 0, 4);
  const unsupported = UNSUPPORTED_SIGNATURES.find(({ signature }) =>
    leadingBytes.startsWith(signature),
  );
  const problem =
    head === '' ? 'The file is empty.' : 'This file is not a schedule in a supported format.';
  throw new ScheduleError(unsupported?.message ?? `${problem} ${EXPORT_ADVICE}`);
}
