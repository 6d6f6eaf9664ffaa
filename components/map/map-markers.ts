import { ACTIVITY_STATUS_APPEARANCE } from '@/components/ui';
import { isActivityOverdue } from '@/domain/activity-filters';
import type { CalendarDate } from '@/domain/dates';
import { text } from '@/locales';
import type { ActivityPosition } from '@/store/queries/activity-map';
import type { Cluster } from '@/utils/map-clusters';

import type { MapMarker } from './map-surface';

type MarkerAppearance = Pick<MapMarker, 'label' | 'color' | 'content'>;

export function getActivityAppearance(
  activity: Pick<ActivityPosition, 'name' | 'code' | 'status' | 'plannedFinish'>,
  today: CalendarDate,
): MarkerAppearance {
  const label = text.map.pin(activity.name, activity.code);
  const { tone, icon } = ACTIVITY_STATUS_APPEARANCE[activity.status];
  return isActivityOverdue(activity, today)
    ? { label, color: 'error', content: 'alert' }
    : { label, color: tone, content: icon };
}

export function createClusterMarker(
  cluster: Cluster<ActivityPosition>,
  today: CalendarDate,
): MapMarker {
  const { id, lat, lon, activityCount, onlyMember } = cluster;
  const appearance: MarkerAppearance =
    onlyMember && activityCount === 1
      ? getActivityAppearance(onlyMember, today)
      : { label: text.map.cluster(activityCount), color: 'primary', content: activityCount };
  return { id, lat, lon, isSelected: false, ...appearance };
}
