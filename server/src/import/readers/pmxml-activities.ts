import type {
  ActivityStatus,
  PercentCompleteType,
  RelationshipType,
} from '../../../../domain/records';
import type {
  ScheduleActivity,
  ScheduleAssignment,
  ScheduleRelationship,
  ScheduleStep,
} from '../schedule';
import * as rules from './field-rules';
import type { XmlElement } from './xml-elements';

const ACTIVITY_KINDS = new Map([
  ['Task Dependent', rules.TASK],
  ['Resource Dependent', rules.TASK],
  ['Start Milestone', rules.START_MILESTONE],
  ['Finish Milestone', rules.FINISH_MILESTONE],
  ['Level of Effort', rules.SUMMARY],
  ['WBS Summary', rules.SUMMARY],
]);
const STATUSES = new Map<string, ActivityStatus>([
  ['Not Started', 'not_started'],
  ['In Progress', 'in_progress'],
  ['Completed', 'completed'],
]);
const PERCENT_COMPLETE_TYPES = new Map<string, PercentCompleteType>([
  ['Physical', 'physical'],
  ['Duration', 'duration'],
  ['Units', 'units'],
  ['Scope', 'physical'],
]);
const RELATIONSHIP_TYPES = new Map<string, RelationshipType>([
  ['Finish to Start', 'FS'],
  ['Start to Start', 'SS'],
  ['Finish to Finish', 'FF'],
  ['Start to Finish', 'SF'],
]);
const MAX_FRACTION_WITH_ROUNDING_ERROR = 1.001;

/** P6 XML writes a percentage as a fraction of 1. */
function readPercent(element: XmlElement, field: string): number | null {
  const fraction = element.getNumber(field);
  if (fraction !== null && fraction > MAX_FRACTION_WITH_ROUNDING_ERROR) {
    throw element.createValueError(field, 'a fraction from 0 to 1');
  }
  return fraction === null ? null : 100 * fraction;
}

export function readActivity(element: XmlElement, projectKey: string): ScheduleActivity {
  const actualStart = element.getDateTime('ActualStartDate');
  const actualFinish = element.getDateTime('ActualFinishDate');
  const status =
    element.getEnum('Status', STATUSES) ?? rules.inferStatus(actualStart, actualFinish);
  const originalDurationHours = element.getNumber('PlannedDuration') ?? 0;
  const progress = {
    status,
    percentCompleteType:
      element.getEnum('PercentCompleteType', PERCENT_COMPLETE_TYPES) ?? 'duration',
    originalDurationHours,
    remainingHours:
      element.getNumber('RemainingDuration') ??
      (status === 'completed' ? 0 : originalDurationHours),
  };
  const percentComplete =
    readPercent(element, 'PercentComplete') ??
    rules.calculateP6Percent({
      physicalPercent: readPercent(element, 'PhysicalPercentComplete') ?? 0,
      actualUnits: rules.sumNumbers(element, 'ActualLaborUnits', 'ActualNonLaborUnits'),
      remainingUnits: rules.sumNumbers(element, 'RemainingLaborUnits', 'RemainingNonLaborUnits'),
      ...progress,
    });
  return {
    key: element.getRequiredText('ObjectId'),
    guid: element.getGuid('GUID'),
    projectKey,
    wbsKey: element.getOptionalText('WBSObjectId'),
    code: element.getText('Id') || element.getText('ObjectId'),
    name: element.getUntrimmedText('Name'),
    start:
      element.getDateTime(
        'StartDate',
        'ActualStartDate',
        'RemainingEarlyStartDate',
        'PlannedStartDate',
      ) ?? '',
    finish:
      element.getDateTime(
        'FinishDate',
        'ActualFinishDate',
        'RemainingEarlyFinishDate',
        'PlannedFinishDate',
      ) ?? '',
    actualStart,
    actualFinish,
    percentComplete,
    totalFloatHours: element.getNumber('TotalFloat'),
    primaryResourceKey: element.getOptionalText('PrimaryResourceObjectId'),
    locationKey: element.getOptionalText('LocationObjectId'),
    ...(element.getEnum('Type', ACTIVITY_KINDS) ?? rules.TASK),
    ...progress,
  };
}

export function readRelationship(element: XmlElement): ScheduleRelationship {
  return {
    predecessorKey: element.getText('PredecessorActivityObjectId'),
    successorKey: element.getText('SuccessorActivityObjectId'),
    type: element.getEnum('Type', RELATIONSHIP_TYPES) ?? 'FS',
    lagHours: element.getNumber('Lag') ?? 0,
  };
}

export function readAssignment(element: XmlElement): ScheduleAssignment {
  return {
    activityKey: element.getText('ActivityObjectId'),
    resourceKey: element.getText('ResourceObjectId'),
    remainingUnits: element.getNumber('RemainingUnits') ?? 0,
    actualUnits:
      element.getNumber('ActualUnits') ??
      rules.sumNumbers(element, 'ActualRegularUnits', 'ActualOvertimeUnits'),
    actualStart: element.getDateTime('ActualStartDate'),
    actualFinish: element.getDateTime('ActualFinishDate'),
  };
}

export function readStep(element: XmlElement): ScheduleStep {
  return {
    key: element.getText('ObjectId'),
    activityKey: element.getText('ActivityObjectId'),
    seq: element.getNumber('SequenceNumber') ?? 0,
    name: element.getText('Name'),
    description: element.getMarkup('Description'),
    weight: element.getNumber('Weight') ?? 1,
    percent: element.getFlag('IsCompleted') ? 100 : (readPercent(element, 'PercentComplete') ?? 0),
  };
}
