import type { RelationshipType } from '../../../../domain/records';
import {
  createEmptySchedule,
  type Schedule,
  type ScheduleActivity,
  type ScheduleProject,
  type ScheduleRelationship,
} from '../schedule';
import { inferStatus, SKIPPED_PARENT_NOTE } from './field-rules';
import { readCustomFields, type CustomFieldElements } from './mspdi-custom-fields';
import { readHours, TENTHS_OF_MINUTE_PER_HOUR } from './mspdi-duration';
import type { WarningLog } from './warning-log';
import { createWorkday, parseMinuteOfDay } from './workday';
import { readXmlElements, type XmlElement } from './xml-elements';

const PROJECT_KEY = 'project';
/** The UID of the project summary task and of the placeholder resource. */
const RESERVED_UID = '0';
const WORK_RESOURCE_TYPE = '1';
const EXCEPTION_DAY_TYPE = '0';
const PERCENT_LAG_FORMATS = ['19', '20', '51', '52'];
const RELATIONSHIP_TYPES = new Map<string, RelationshipType>([
  ['0', 'FF'],
  ['1', 'FS'],
  ['2', 'SF'],
  ['3', 'SS'],
]);

function readActivity(task: XmlElement, wbsKey: string | null): ScheduleActivity {
  const actualStart = task.getDateTime('ActualStart');
  const actualFinish = task.getDateTime('ActualFinish');
  const percentComplete = task.getNumber('PercentComplete') ?? 0;
  const durationHours = readHours(task, 'Duration') ?? 0;
  const totalSlack = task.getNumber('TotalSlack');
  return {
    key: task.getText('UID'),
    guid: task.getGuid('GUID'),
    projectKey: PROJECT_KEY,
    wbsKey,
    code: task.getText('UID'),
    name: task.getUntrimmedText('Name'),
    type: task.getFlag('Milestone') ? 'milestone' : 'task',
    milestoneDate: null,
    status: inferStatus(actualStart, actualFinish, percentComplete),
    start: task.getDateTime('Start', 'ActualStart', 'ManualStart', 'EarlyStart') ?? '',
    finish: task.getDateTime('Finish', 'ActualFinish', 'ManualFinish', 'EarlyFinish') ?? '',
    actualStart,
    actualFinish,
    percentCompleteType: 'duration',
    percentComplete,
    originalDurationHours: durationHours,
    remainingHours:
      readHours(task, 'RemainingDuration') ?? durationHours * (1 - percentComplete / 100),
    totalFloatHours: totalSlack === null ? null : totalSlack / TENTHS_OF_MINUTE_PER_HOUR,
    primaryResourceKey: null,
    locationKey: null,
  };
}

function readProject(root: XmlElement, calendars: XmlElement[]): ScheduleProject {
  const calendar = calendars.find((item) => item.getText('UID') === root.getText('CalendarUID'));
  const shifts = (calendar?.findElements('WeekDays', 'WeekDay') ?? [])
    .filter((day) => day.getText('DayType') !== EXCEPTION_DAY_TYPE)
    .flatMap((day) => day.findElements('WorkingTimes', 'WorkingTime'))
    .map((time) => ({
      startMinute: parseMinuteOfDay(time.getText('FromTime')),
      endMinute: parseMinuteOfDay(time.getText('ToTime')),
    }));
  const minutesPerDay = root.getNumber('MinutesPerDay');
  const code = root.getText('Name') || root.getText('Title') || 'Project';
  return {
    key: PROJECT_KEY,
    guid: root.getGuid('GUID'),
    code,
    name: root.getText('Title') || code,
    dataDate: root.getDateTime('StatusDate'),
    start: root.getDateTime('StartDate'),
    workday: createWorkday(shifts, minutesPerDay === null ? null : minutesPerDay / 60),
  };
}

/** Collects elements as they stream past; references between them are resolved at the end. */
class MspdiCollector {
  readonly schedule = createEmptySchedule('mspdi');
  readonly calendars: XmlElement[] = [];
  readonly customFields: CustomFieldElements = {
    attributeDefinitions: [],
    outlineCodeDefinitions: [],
    attributes: [],
    outlineCodes: [],
  };
  private readonly percentLags = new Map<ScheduleRelationship, number>();
  /** A task has no parent reference: its parent is the last summary task at a lower level. */
  private readonly openSummaries: { key: string; level: number }[] = [];

  constructor(private readonly warnings: WarningLog) {}

  addTask(task: XmlElement): void {
    if (task.getFlag('IsNull') || task.getRequiredText('UID') === RESERVED_UID) {
      return;
    }
    const key = task.getText('UID');
    const name = task.getText('Name');
    const level = task.getNumber('OutlineLevel') ?? 1;
    while ((this.openSummaries.at(-1)?.level ?? -Infinity) >= level) {
      this.openSummaries.pop();
    }
    const parentKey = this.openSummaries.at(-1)?.key ?? null;

    this.addRelationships(task);
    if (task.getFlag('Summary')) {
      const code = task.getText('WBS') || task.getText('OutlineNumber');
      const seq = this.schedule.wbsNodes.length;
      const guid = task.getGuid('GUID');
      this.schedule.wbsNodes.push({
        key,
        guid,
        projectKey: PROJECT_KEY,
        parentKey,
        code,
        name,
        seq,
      });
      this.openSummaries.push({ key, level });
      if (task.getMarkup('Notes').trim() !== '') {
        this.warnings.add(SKIPPED_PARENT_NOTE, name);
      }
    } else if (task.getFlag('ExternalTask')) {
      this.warnings.add('Skipped tasks that belong to another project file', name);
    } else {
      this.schedule.activities.push(readActivity(task, parentKey));
      this.addDetails(task, key);
    }
  }

  private addRelationships(task: XmlElement): void {
    for (const link of task.findElements('PredecessorLink')) {
      if (link.getFlag('CrossProject')) {
        this.warnings.add('Skipped relationships to another project file', task.getText('Name'));
        continue;
      }
      const lag = link.getNumber('LinkLag') ?? 0;
      const relationship = {
        predecessorKey: link.getText('PredecessorUID'),
        successorKey: task.getText('UID'),
        type: link.getEnum('Type', RELATIONSHIP_TYPES) ?? 'FS',
        lagHours: lag / TENTHS_OF_MINUTE_PER_HOUR,
      };
      this.schedule.relationships.push(relationship);
      if (PERCENT_LAG_FORMATS.includes(link.getText('LagFormat'))) {
        this.percentLags.set(relationship, lag);
      }
    }
  }

  private addDetails(task: XmlElement, activityKey: string): void {
    const body = task.getText('Notes');
    if (body !== '') {
      this.schedule.notebookTopics.push({ activityKey, topic: 'Notes', body });
    }
    const url = task.getText('HyperlinkAddress');
    if (url !== '') {
      this.schedule.documents.push({ activityKey, title: task.getText('Hyperlink') || url, url });
    }
    if (task.getText('Active') !== '' && !task.getFlag('Active')) {
      this.warnings.add('Inactive tasks, imported like active ones', task.getText('Name'));
    }
    for (const element of task.findElements('ExtendedAttribute')) {
      this.customFields.attributes.push({ activityKey, element });
    }
    for (const element of task.findElements('OutlineCode')) {
      this.customFields.outlineCodes.push({ activityKey, valueKey: element.getText('ValueID') });
    }
  }

  addResource(resource: XmlElement): void {
    if (!resource.getFlag('IsNull') && resource.getRequiredText('UID') !== RESERVED_UID) {
      const isWork = [WORK_RESOURCE_TYPE, ''].includes(resource.getText('Type'));
      this.schedule.resources.push({
        key: resource.getText('UID'),
        // Copies of one template share resource GUIDs even after the resources are renamed.
        guid: null,
        code: resource.getText('Code') || resource.getText('Initials'),
        name: resource.getText('Name'),
        type: isWork ? 'labor' : 'material',
      });
    }
  }

  addAssignment(assignment: XmlElement): void {
    const actualUnits = readHours(assignment, 'ActualWork') ?? 0;
    this.schedule.assignments.push({
      activityKey: assignment.getText('TaskUID'),
      resourceKey: assignment.getText('ResourceUID'),
      remainingUnits:
        readHours(assignment, 'RemainingWork') ??
        (readHours(assignment, 'Work') ?? 0) - actualUnits,
      actualUnits,
      actualStart: assignment.getDateTime('ActualStart'),
      actualFinish: assignment.getDateTime('ActualFinish'),
    });
  }

  createSchedule(): Schedule {
    const durations = new Map(
      this.schedule.activities.map((activity) => [activity.key, activity.originalDurationHours]),
    );
    for (const [relationship, percent] of this.percentLags) {
      relationship.lagHours = ((durations.get(relationship.predecessorKey) ?? 0) * percent) / 100;
    }
    return { ...this.schedule, ...readCustomFields(this.customFields, this.warnings) };
  }
}

/** Reads a Microsoft Project XML (MSPDI) export. */
export async function readMspdi(
  chunks: AsyncIterable<string>,
  warnings: WarningLog,
): Promise<Schedule> {
  const collector = new MspdiCollector(warnings);
  const { schedule, calendars, customFields } = collector;
  await readXmlElements(chunks, {
    handlers: {
      '': (root) => schedule.projects.push(readProject(root, calendars)),
      'Calendars/Calendar': (element) => calendars.push(element),
      'ExtendedAttributes/ExtendedAttribute': (element) =>
        customFields.attributeDefinitions.push(element),
      'OutlineCodes/OutlineCode': (element) => customFields.outlineCodeDefinitions.push(element),
      'Tasks/Task': (element) => collector.addTask(element),
      'Resources/Resource': (element) => collector.addResource(element),
      'Assignments/Assignment': (element) => collector.addAssignment(element),
    },
    nestedNames: [
      ...['PredecessorLink', 'ExtendedAttribute', 'OutlineCode', 'Values', 'Value'],
      ...['WeekDays', 'WeekDay', 'WorkingTimes', 'WorkingTime'],
    ],
  });
  return collector.createSchedule();
}
