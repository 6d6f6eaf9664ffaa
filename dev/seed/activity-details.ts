import { buildCreation, buildStep, getNaturalId, type ChangeInput } from '@/dev/stack';
import { addDays, type CalendarDate } from '@/domain/dates';
import { getActivityCodeKey, getUdfValueKey } from '@/domain/natural-keys';
import { createStepProgress } from '@/domain/steps';

type SeedStep = [name: string, percent: number, description: string];

const STEPS_BY_ACTIVITY_CODE: Record<string, SeedStep[]> = {
  A1180: [
    ['Lay out bolt pattern', 100, 'Use the template from the pump supplier, not the drawing.'],
    ['Drill and clean holes', 100, 'Drill 200 mm deep. Brush and blow out each hole twice.'],
    ['Set bolts in epoxy', 100, 'The concrete must be above 5 °C. Record the batch number.'],
    ['Pull test', 20, 'Test one bolt on each pad to 45 kN with the inspector present.'],
  ],
  A1210: [
    ['Check subgrade and blinding', 100, 'Survey the blinding to ±10 mm. Pump out standing water.'],
    ['Fix bottom rebar mat', 100, '20 mm bars at 200 mm both ways, on 75 mm spacers.'],
    [
      'Set waterstop and forms',
      50,
      'Centre the PVC waterstop in the wall kicker and tie it every 300 mm.\n\nHeat-weld every splice. The inspector signs off the corners before the forms close.',
    ],
    ['Pour and finish', 0, 'Pour in one go from the east end. Take cylinders every 40 m³.'],
    ['Cure and protect', 0, 'Wet cure under burlap for seven days. Cover when frost is forecast.'],
  ],
  A1220: [
    ['Fix wall rebar', 0, 'Lap the starter bars by at least 800 mm.'],
    ['Close forms', 0, 'Check the pipe sleeves against drawing M-104 first.'],
    ['Pour walls', 0, 'Place in 500 mm lifts, no faster than 1.5 m an hour.'],
  ],
  E2040: [
    ['Dig trench', 50, 'Dig by hand within 1 m of the marked gas line.'],
    ['Lay conduit and spacers', 0, 'Four 100 mm ducts, falling towards the pull boxes.'],
    ['Encase and backfill', 0, 'Lay warning tape 300 mm above the concrete.'],
  ],
  M4020: [
    ['Trench and bed', 100, '150 mm of sand bedding, compacted.'],
    ['Lay and join pipe', 75, 'Restrain every joint within 12 m of a bend.'],
    ['Backfill and compact', 30, 'Compact in 200 mm layers. One density test every 50 m.'],
  ],
};

const NOTES: [activityCode: string, topic: string, body: string][] = [
  ['A1210', 'Safety', 'Confined space permit needed below 3 m. Test the air before each shift.'],
  ['A1210', 'Daily log', 'Rebar inspection passed. Concrete is booked for 7:00 on the pour day.'],
  ['A1180', 'Delays', 'Two bolts on pad 2 hit rebar. The engineer approved moving them by 40 mm.'],
  ['M4020', 'Constraints', 'Mill Lane must reopen to traffic by 15:30 on school days.'],
];

const LINKS: [activityCode: string, title: string, url: string][] = [
  ['A1210', 'Drawing S-201, wet well base slab', 'https://example.com/drawings/s-201'],
  ['A1210', 'Concrete pour checklist', 'https://example.com/forms/pour-checklist'],
  ['A1180', 'Anchor epoxy data sheet', 'https://example.com/data-sheets/anchor-epoxy'],
];

const CROSS_NODE_RELATIONSHIPS: [predecessorCode: string, successorCode: string][] = [
  ['P3000', 'A1000'],
  ['A1050', 'A1140'],
  ['A1050', 'A1200'],
  ['P3030', 'M4120'],
  ['P3050', 'E2070'],
  ['M4130', 'C5010'],
  ['U120', 'U200'],
];

const DISCIPLINE = buildCreation('codeType', {
  name: 'Discipline',
  values: ['Civil', 'Concrete', 'Electrical', 'Management', 'Mechanical'],
});
const SHIFT = buildCreation('codeType', { name: 'Shift', values: ['Day', 'Night', 'Weekend'] });
const PERMIT = buildCreation('udfDef', { name: 'Permit number', type: 'text' });
const VOLUME = buildCreation('udfDef', { name: 'Concrete volume (m³)', type: 'number' });
const INSPECTION = buildCreation('udfDef', { name: 'Inspection date', type: 'date' });
const HOLD_POINT = buildCreation('udfDef', { name: 'Hold point', type: 'bool' });

export const DEFINITIONS = [DISCIPLINE, SHIFT, PERMIT, VOLUME, INSPECTION, HOLD_POINT];

function buildCode(activityId: string, codeTypeId: string, value: string): ChangeInput {
  const id = getNaturalId(getActivityCodeKey(activityId, codeTypeId));
  return buildCreation('activityCode', { activityId, codeTypeId, value }, id);
}

function buildUdfValue(activityId: string, udfId: string, value: string): ChangeInput {
  const id = getNaturalId(getUdfValueKey(activityId, udfId));
  return buildCreation('udfValue', { activityId, udfId, value }, id);
}

export function buildDisciplineCode(activityId: string, discipline: string): ChangeInput {
  return buildCode(activityId, DISCIPLINE.entityId, discipline);
}

export function buildFinishToStart(predecessorId: string, successorId: string): ChangeInput {
  return buildCreation('relationship', { predecessorId, successorId, type: 'FS', lagHours: 0 });
}

/** Builds the steps, notes, links, field values and relationships of individual activities. */
export function buildActivityDetails(
  getActivityId: (activityCode: string) => string,
  today: CalendarDate,
): ChangeInput[] {
  const baseSlabId = getActivityId('A1210');
  return [
    ...Object.entries(STEPS_BY_ACTIVITY_CODE).flatMap(([code, steps]) =>
      steps.map(([name, percent, description], seq) =>
        buildStep(getActivityId(code), { seq, name, description, ...createStepProgress(percent) }),
      ),
    ),
    ...NOTES.map(([code, topic, body]) =>
      buildCreation('notebookTopic', { activityId: getActivityId(code), topic, body }),
    ),
    ...LINKS.map(([code, title, url]) =>
      buildCreation('document', { activityId: getActivityId(code), title, url, mime: 'text/html' }),
    ),
    ...CROSS_NODE_RELATIONSHIPS.map(([predecessorCode, successorCode]) =>
      buildFinishToStart(getActivityId(predecessorCode), getActivityId(successorCode)),
    ),
    buildCreation('relationship', {
      predecessorId: baseSlabId,
      successorId: getActivityId('M4100'),
      type: 'SS',
      lagHours: 16,
    }),
    buildCode(baseSlabId, SHIFT.entityId, 'Day'),
    buildUdfValue(baseSlabId, PERMIT.entityId, 'CS-0418'),
    buildUdfValue(baseSlabId, VOLUME.entityId, '86.5'),
    buildUdfValue(baseSlabId, INSPECTION.entityId, addDays(today, 1)),
    buildUdfValue(baseSlabId, HOLD_POINT.entityId, 'true'),
  ];
}
