import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyImport } from '../../src/import/apply-import';
import { ScheduleError } from '../../src/import/schedule-error';
import { useImportFixture } from './import-fixture';
import { MSPDI, PMXML, readSchedule, XER } from './schedule-files';

const numRuns = Number(process.env.PROPERTY_RUN_COUNT ?? 150);
const timeout = numRuns * 1000;

const { server, listRecords, getLastSequence } = useImportFixture();

const hostileValue = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      '0',
      '1',
      '-1',
      '11',
      '12',
      '102',
      '1e308',
      '1e-320',
      '99999999999',
      'NaN',
      '1,2.3',
    ],
    ...['0000-01-01 00:00', '9999-12-31T23:59:59', '2027-02-30', 'PT1H', '-PT5H', 'Y', 'Completed'],
    ...[
      '__proto__',
      'constructor',
      '\u0000',
      '\uFEFF',
      '&#xD800;',
      '&lt;p&gt;&amp;#0;&amp;#xD800;',
      '<p>&#0;&#xD800;',
      '\\',
      '"',
    ],
  ),
  fc.string({ unit: 'binary' }),
);

/** Replaces, removes and repeats random parts of a text that `separator` delimits. */
function editParts(text: string, separator: RegExp) {
  const parts = text.split(separator);
  const index = fc.nat(parts.length - 1);
  const edit = fc.tuple(
    index,
    fc.oneof(
      hostileValue,
      index.map((other) => parts[other]),
      fc.constant(''),
    ),
  );
  return fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) => {
    const replacements = new Map(edits);
    return parts
      .map((part, partIndex) =>
        parts[partIndex].match(separator) ? part : (replacements.get(partIndex) ?? part),
      )
      .join('');
  });
}

function corruptBytes(text: string) {
  return fc.array(fc.tuple(fc.nat(text.length - 1), fc.nat(255)), { minLength: 1 }).map((edits) => {
    const bytes = Buffer.from(text);
    edits.forEach(([index, byte]) => (bytes[index] = byte));
    return bytes;
  });
}

/** A file is either refused with a ScheduleError before any write, or imported whole and stably. */
async function assertRefusedOrImported(content: string | Uint8Array) {
  const schedule = await readSchedule(content).catch((error) => {
    expect(error).toBeInstanceOf(ScheduleError);
    return null;
  });
  if (schedule === null) {
    return;
  }
  // Each file merges into what the previous ones left.
  await applyImport(server.dependencies, schedule);
  const sequence = await getLastSequence();
  const results = await applyImport(server.dependencies, schedule);

  expect(await getLastSequence()).toBe(sequence);
  const projectIds = results.map(({ target }) => target.id);
  const activities = (await listRecords('activity')).filter(({ projectId }) =>
    projectIds.includes(projectId),
  );
  expect(activities).toHaveLength(schedule.activities.length);
}

describe.each([
  { format: 'XER', text: XER, valueSeparator: /(\t|\r\n)/ },
  { format: 'P6 XML', text: PMXML, valueSeparator: /(\s*<[^>]*>(?:\s*<[^>]*>)*)/ },
  { format: 'Microsoft Project XML', text: MSPDI, valueSeparator: /(\s*<[^>]*>(?:\s*<[^>]*>)*)/ },
])('a $format file', ({ text, valueSeparator }) => {
  test.each([
    ['changed values', editParts(text, valueSeparator)],
    ['changed lines', editParts(text, /(\n)/)],
    ['corrupt bytes', corruptBytes(text)],
  ])(
    'with %s is refused or imported whole',
    (_, arbitrary) => fc.assert(fc.asyncProperty(arbitrary, assertRefusedOrImported), { numRuns }),
    timeout,
  );

  test(
    'is refused wherever it is cut off',
    () => {
      const property = fc.asyncProperty(fc.nat(text.trimEnd().length - 1), async (length) => {
        await expect(readSchedule(text.slice(0, length))).rejects.toThrow(ScheduleError);
      });
      return fc.assert(property, { numRuns });
    },
    timeout,
  );
});

test(
  'random bytes are refused',
  () => {
    const property = fc.asyncProperty(fc.uint8Array(), async (bytes) => {
      await expect(readSchedule(bytes)).rejects.toThrow(ScheduleError);
    });
    return fc.assert(property, { numRuns });
  },
  timeout,
);
