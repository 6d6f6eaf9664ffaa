import type { ResourceType } from '@/domain/records';
import { text } from '@/locales';
import type { AssignedResource } from '@/store/queries/activity-children';
import { formatDate } from '@/utils/format-date';
import { formatCount, formatHours } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';

const resourcesText = text.activityDetail.resources;

/** Labor and equipment count hours; a material counts its own unit of measure. */
export function formatUnits(units: number, resourceType: ResourceType): string {
  const { singular, plural } = text.activityDetail.quantityUnit;
  return resourceType === 'material' ? formatCount(units, singular, plural) : formatHours(units);
}

/** `24 h remaining · started Jan 6` */
export function formatAssignmentProgress({ assignment, resource }: AssignedResource): string {
  const { remainingUnits, actualStart, actualFinish } = assignment;
  return joinDetails(
    resourcesText.remaining(formatUnits(remainingUnits, resource.type)),
    actualFinish
      ? resourcesText.finished(formatDate(actualFinish))
      : actualStart && resourcesText.started(formatDate(actualStart)),
  );
}
