import type { ResourceType, UdfType } from '../../../../domain/records';
import { createEmptySchedule, type Schedule, type Workday } from '../schedule';
import * as rules from './field-rules';
import {
  resolveCodes,
  resolveDocuments,
  type SourceCodes,
  type SourceDocument,
  type SourceDocumentLink,
} from './linked-items';
import { readActivity, readAssignment, readRelationship, readStep } from './pmxml-activities';
import { indexRecords } from './source-record';
import type { WarningLog } from './warning-log';
import { createWorkday, parseMinuteOfDay } from './workday';
import { readXmlElements, type XmlElement } from './xml-elements';

const RESOURCE_TYPES = new Map<string, ResourceType>([
  ['Labor', 'labor'],
  ['Nonlabor', 'equipment'],
  ['Material', 'material'],
]);
/** Every other `DataType` is stored as text. */
const UDF_TYPES = new Map<string, UdfType>([
  ['Integer', 'number'],
  ['Double', 'number'],
  ['Cost', 'number'],
  ['Start Date', 'date'],
  ['Finish Date', 'date'],
]);
const UDF_VALUE_FIELDS = new Map<string, UdfType>([
  ['TextValue', 'text'],
  ['IndicatorValue', 'text'],
  ['IntegerValue', 'number'],
  ['DoubleValue', 'number'],
  ['CostValue', 'number'],
  ['StartDateValue', 'date'],
  ['FinishDateValue', 'date'],
]);
const LOCATION_FIELDS = {
  key: 'ObjectId',
  address: ['Name', 'AddressLine1', 'City', 'State', 'Country'],
  lat: 'Latitude',
  lon: 'Longitude',
};

function isExternal(project: XmlElement): boolean {
  return ['true', '1'].includes(project.attributes.external ?? '');
}

function readWorkday(calendar: XmlElement | undefined): Workday {
  const times = calendar?.findElements('StandardWorkWeek', 'StandardWorkHours', 'WorkTime') ?? [];
  const shifts = times.map((time) => {
    // Finish is the last working minute, such as 15:59 for a shift that ends at 16:00.
    const finishMinute = parseMinuteOfDay(time.getText('Finish'));
    return {
      startMinute: parseMinuteOfDay(time.getText('Start')),
      endMinute: finishMinute % 5 === 4 ? finishMinute + 1 : finishMinute,
    };
  });
  return createWorkday(shifts, calendar?.getNumber('HoursPerDay') ?? null);
}

function readUdfValue(udf: XmlElement): string {
  const values = [...UDF_VALUE_FIELDS].map(([field, type]) => rules.readUdfValue(udf, field, type));
  return values.find((value) => value !== '') ?? '';
}

/** Collects elements as they stream past; references between them are resolved at the end. */
class PmxmlCollector {
  private readonly schedule = createEmptySchedule('pmxml');
  private readonly codes: SourceCodes = { types: [], values: [], links: [] };
  private readonly documents: SourceDocument[] = [];
  private readonly documentLinks: SourceDocumentLink[] = [];
  private readonly projects: XmlElement[] = [];
  private readonly calendars: XmlElement[] = [];
  private readonly topics: XmlElement[] = [];
  private readonly notes: XmlElement[] = [];

  constructor(private readonly warnings: WarningLog) {}

  /** These elements occur both at the top level and inside a project. */
  private readonly contentHandlers: Record<string, (element: XmlElement) => void> = {
    Calendar: (element) => this.calendars.push(element),
    NotebookTopic: (element) => this.topics.push(element),
    ActivityNote: (element) => this.notes.push(element),
    ProjectNote: () => this.warnings.add(rules.SKIPPED_PARENT_NOTE),
    ActivityStep: (element) => this.schedule.steps.push(readStep(element)),
    ResourceAssignment: (element) => this.schedule.assignments.push(readAssignment(element)),
    Relationship: (element) => this.schedule.relationships.push(readRelationship(element)),
    Location: (element) =>
      this.schedule.locations.push(rules.readLocation(element, LOCATION_FIELDS)),
    Resource: (element) =>
      this.schedule.resources.push({
        key: element.getRequiredText('ObjectId'),
        guid: element.getGuid('GUID'),
        code: element.getText('Id'),
        name: element.getText('Name'),
        type: element.getEnum('ResourceType', RESOURCE_TYPES) ?? 'labor',
      }),
    ActivityCodeType: (element) =>
      this.codes.types.push({ key: element.getText('ObjectId'), name: element.getText('Name') }),
    ActivityCode: (element) =>
      this.codes.values.push({
        key: element.getText('ObjectId'),
        typeKey: element.getText('CodeTypeObjectId'),
        code: element.getText('CodeValue'),
        description: element.getText('Description'),
      }),
    UDFType: (element) => {
      if (element.getText('SubjectArea') === 'Activity') {
        this.schedule.udfDefs.push({
          key: element.getText('ObjectId'),
          name: element.getText('Title'),
          type: UDF_TYPES.get(element.getText('DataType')) ?? 'text',
        });
      }
    },
    Document: (element) =>
      this.documents.push({
        key: element.getText('ObjectId'),
        title: element.getText('Title'),
        url: element.getText('PublicLocation') || element.getText('PrivateLocation'),
      }),
    ProjectDocument: (element) =>
      this.documentLinks.push({
        activityKey: element.getText('ActivityObjectId'),
        documentKey: element.getText('DocumentObjectId'),
      }),
  };

  createHandlers(): Record<string, (element: XmlElement) => void> {
    const projectHandlers = Object.entries({
      ...this.contentHandlers,
      WBS: (element: XmlElement) => this.addWbsNode(element),
      Activity: (element: XmlElement) => this.addActivity(element),
    }).map(([name, handleElement]) => [
      `Project/${name}`,
      (element: XmlElement) =>
        element.parent && !isExternal(element.parent) && handleElement(element),
    ]);
    return {
      ...this.contentHandlers,
      ...Object.fromEntries(projectHandlers),
      Project: (element) =>
        isExternal(element)
          ? this.warnings.add(rules.SKIPPED_EXTERNAL_PROJECT, element.getText('Id'))
          : this.projects.push(element),
      BaselineProject: (element) =>
        this.warnings.add(rules.SKIPPED_BASELINE, element.getText('Name')),
    };
  }

  /** A project's key is its index, because its ObjectId can follow its content or be absent. */
  private getOpenProjectKey(): string {
    return String(this.projects.length);
  }

  private addWbsNode(element: XmlElement): void {
    this.schedule.wbsNodes.push({
      key: element.getRequiredText('ObjectId'),
      guid: element.getGuid('GUID'),
      projectKey: this.getOpenProjectKey(),
      parentKey: element.getOptionalText('ParentObjectId'),
      code: element.getText('Code'),
      name: element.getText('Name'),
      seq: element.getNumber('SequenceNumber') ?? 0,
    });
  }

  private addActivity(element: XmlElement): void {
    const activity = readActivity(element, this.getOpenProjectKey());
    const activityKey = activity.key;
    this.schedule.activities.push(activity);
    for (const code of element.findElements('Code')) {
      this.codes.links.push({ activityKey, valueKey: code.getText('ValueObjectId') });
    }
    for (const udf of element.findElements('UDF')) {
      const udfKey = udf.getText('TypeObjectId');
      this.schedule.udfValues.push({ activityKey, udfKey, value: readUdfValue(udf) });
    }
  }

  createSchedule(): Schedule {
    const calendars = indexRecords(this.calendars, 'ObjectId');
    const defaultCalendar = this.calendars.find((calendar) => calendar.getFlag('IsDefault'));
    const topics = indexRecords(this.topics, 'ObjectId');
    return {
      ...this.schedule,
      ...resolveCodes(this.codes, this.warnings),
      documents: resolveDocuments(this.documents, this.documentLinks, this.warnings),
      projects: this.projects.map((project, index) => ({
        key: String(index),
        guid: project.getGuid('GUID'),
        code: project.getText('Id') || project.getRequiredText('Name'),
        name: project.getText('Name') || project.getText('Id'),
        dataDate: project.getDateTime('DataDate'),
        start: project.getDateTime('PlannedStartDate', 'StartDate'),
        workday: readWorkday(
          calendars.get(project.getText('ActivityDefaultCalendarObjectId')) ?? defaultCalendar,
        ),
      })),
      notebookTopics: this.notes.map((note) => ({
        activityKey: note.getText('ActivityObjectId'),
        topic: topics.get(note.getText('NotebookTopicObjectId'))?.getText('Name') ?? '',
        body: note.getMarkup('Note'),
      })),
    };
  }
}

/** Reads a Primavera P6 XML (PMXML) export. */
export async function readPmxml(
  chunks: AsyncIterable<string>,
  warnings: WarningLog,
): Promise<Schedule> {
  const collector = new PmxmlCollector(warnings);
  await readXmlElements(chunks, {
    handlers: collector.createHandlers(),
    nestedNames: ['Code', 'UDF', 'StandardWorkWeek', 'StandardWorkHours', 'WorkTime'],
  });
  return collector.createSchedule();
}
