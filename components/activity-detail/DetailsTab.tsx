import type { ReactElement } from 'react';

import { IconBadge, ListCard, ListRow, SectionHeader } from '@/components/ui';
import type { CalendarDate, TimeOfDay } from '@/domain/dates';
import type { Activity } from '@/domain/records';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';
import { formatFieldValue } from '@/utils/field-values';
import { formatDateWithWeekday, formatTimeOfDay } from '@/utils/format-date';
import { formatWorkingDays } from '@/utils/format-duration';
import { formatHours } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';

import { ActivityFieldList } from './ActivityFieldList';

const detailsText = text.activityDetail.details;

interface DetailsTabProps {
  detail: ActivityDetail;
  onShowOnMap: () => void;
}

function formatPlannedDate(date: CalendarDate, time: TimeOfDay | null): string {
  return joinDetails(formatDateWithWeekday(date), time && formatTimeOfDay(time));
}

function LocationRow({
  activity,
  onPress,
}: {
  activity: Activity;
  onPress: () => void;
}): ReactElement {
  const hasCoordinates = activity.lat !== null;
  const fallbackTitle = hasCoordinates ? detailsText.pinnedLocation : detailsText.noLocation;
  const missingPinText = activity.locationText ? detailsText.notOnMap : undefined;
  return (
    <ListRow
      leading={<IconBadge icon="location-outline" tone={hasCoordinates ? 'accent' : 'neutral'} />}
      title={activity.locationText ?? fallbackTitle}
      subtitle={hasCoordinates ? text.activityDetail.header.showOnMap : missingPinText}
      onPress={hasCoordinates ? onPress : undefined}
    />
  );
}

function ScheduleCard({ detail }: { detail: ActivityDetail }): ReactElement {
  const { activity, project } = detail;
  const { originalDurationHours, totalFloatHours } = activity;
  const isCritical =
    activity.status !== 'completed' && totalFloatHours !== null && totalFloatHours <= 0;
  return (
    <ListCard>
      <ListRow
        title={detailsText.plannedStart}
        value={formatPlannedDate(activity.plannedStart, activity.plannedStartTime)}
      />
      <ListRow
        title={detailsText.plannedFinish}
        value={formatPlannedDate(activity.plannedFinish, activity.plannedFinishTime)}
      />
      {activity.type !== 'milestone' && (
        <ListRow
          title={detailsText.originalDuration}
          value={formatHours(originalDurationHours)}
          hint={formatWorkingDays(originalDurationHours, project.hoursPerDay)}
        />
      )}
      {totalFloatHours !== null && (
        <ListRow
          title={detailsText.totalFloat}
          subtitle={isCritical ? detailsText.critical : undefined}
          value={formatHours(totalFloatHours)}
          hint={formatWorkingDays(totalFloatHours, project.hoursPerDay)}
        />
      )}
      <ListRow title={detailsText.type} value={formatFieldValue('type', activity.type)} />
      {activity.type === 'task' && (
        <ListRow
          title={detailsText.percentType}
          value={detailsText.percentTypes[activity.percentCompleteType]}
        />
      )}
      {detail.primaryResourceName !== null && (
        <ListRow title={detailsText.primaryResource} value={detail.primaryResourceName} />
      )}
    </ListCard>
  );
}

export function DetailsTab({ detail, onShowOnMap }: DetailsTabProps): ReactElement {
  const { activity, project, wbsPath } = detail;
  return (
    <>
      <ListCard>
        <LocationRow activity={activity} onPress={onShowOnMap} />
        <ListRow
          leading={<IconBadge icon="git-network-outline" tone="info" />}
          title={wbsPath.join(' › ') || detailsText.topLevel}
          subtitle={joinDetails(detailsText.wbs, project.name)}
        />
      </ListCard>
      {detail.hasFullAccess && (
        <ActivityFieldList activityId={activity.id} isEditable={detail.isEditable} />
      )}
      <SectionHeader title={detailsText.schedule} />
      <ScheduleCard detail={detail} />
    </>
  );
}
