import type { ActivityStatus, PercentCompleteType, UdfType } from '../../../../domain/records';
import { getDatePart } from '../local-date-time';
import type { LocalDateTime, ScheduleActivity, ScheduleLocation } from '../schedule';
import type { SourceRecord } from './source-record';

/* Rules that more than one reader applies. */

export type ActivityKind = Pick<ScheduleActivity, 'type' | 'milestoneDate'>;

export const TASK: ActivityKind = { type: 'task', milestoneDate: null };
export const SUMMARY: ActivityKind = { type: 'summary', milestoneDate: null };
export const START_MILESTONE: ActivityKind = { type: 'milestone', milestoneDate: 'start' };
export const FINISH_MILESTONE: ActivityKind = { type: 'milestone', milestoneDate: 'finish' };

export const SKIPPED_EXTERNAL_PROJECT =
  'Skipped external projects, which the file holds only as the end of a relationship';
export const SKIPPED_BASELINE = 'Skipped baselines';
export const SKIPPED_PARENT_NOTE = 'Skipped notes on a project or a WBS node';

export function inferStatus(
  actualStart: LocalDateTime | null,
  actualFinish: LocalDateTime | null,
  percentComplete = 0,
): ActivityStatus {
  if (actualFinish !== null || percentComplete >= 100) {
    return 'completed';
  }
  return actualStart !== null || percentComplete > 0 ? 'in_progress' : 'not_started';
}

export interface PercentInputs {
  status: ActivityStatus;
  percentCompleteType: PercentCompleteType;
  physicalPercent: number;
  originalDurationHours: number;
  remainingHours: number;
  actualUnits: number;
  remainingUnits: number;
}

function calculatePercent(part: number, total: number): number {
  return total > 0 ? (100 * part) / total : 0;
}

/** P6's Activity % Complete, which an XER file does not store. */
export function calculateP6Percent(inputs: PercentInputs): number {
  if (inputs.status !== 'in_progress') {
    return inputs.status === 'completed' ? 100 : 0;
  }
  const { originalDurationHours, remainingHours, actualUnits, remainingUnits } = inputs;
  switch (inputs.percentCompleteType) {
    case 'physical':
      return inputs.physicalPercent;
    case 'duration':
      return calculatePercent(originalDurationHours - remainingHours, originalDurationHours);
    case 'units':
      return calculatePercent(actualUnits, actualUnits + remainingUnits);
  }
}

export function sumNumbers(record: SourceRecord, ...fields: string[]): number {
  return fields.reduce((total, field) => total + (record.getNumber(field) ?? 0), 0);
}

/** Returns '' when `field` is empty. */
export function readUdfValue(record: SourceRecord, field: string, type: UdfType): string {
  switch (type) {
    case 'text':
      return record.getText(field);
    case 'number':
      return record.getNumber(field)?.toString() ?? '';
    case 'date':
      return getDatePart(record.getDateTime(field)) ?? '';
    case 'bool':
      return record.getText(field) === '' ? '' : String(record.getFlag(field));
  }
}

export function readLocation(
  record: SourceRecord,
  fields: { key: string; address: string[]; lat: string; lon: string },
): ScheduleLocation {
  const lat = record.getNumber(fields.lat);
  const lon = record.getNumber(fields.lon);
  // P6 stores 0, 0 for a location that was never placed on a map.
  const hasCoordinates =
    lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat || lon);
  const addressParts = fields.address.map((field) => record.getText(field));
  return {
    key: record.getText(fields.key),
    text: [...new Set(addressParts)].filter((part) => part !== '').join(', '),
    lat: hasCoordinates ? lat : null,
    lon: hasCoordinates ? lon : null,
  };
}
