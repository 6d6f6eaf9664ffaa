import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { isPlanner } from '@/domain/permissions';
import { useProfile } from '@/hooks/use-profile';
import { useSaveStar } from '@/hooks/use-star';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';

const headerText = text.activityDetail.header;

export function ActivityActions({ detail }: { detail: ActivityDetail }): ReactElement {
  const navigation = useNavigation();
  const { user, today } = useProfile();
  const saveStar = useSaveStar();
  const { isStarred, isEditable } = detail;
  const activityId = detail.activity.id;
  // A reminder for a start that has passed would be refused.
  const reminderTarget =
    detail.activity.plannedStart > today ? 'activity_start' : 'activity_finish';
  return (
    <>
      {isEditable && isPlanner(user) && (
        <IconButton
          icon="pencil-outline"
          label={headerText.edit}
          onPress={() => navigation.navigate('ActivityEditor', { activityId })}
        />
      )}
      {detail.hasFullAccess && (
        <IconButton
          icon={isStarred ? 'star' : 'star-outline'}
          color={isStarred ? 'indicator' : 'onSurface'}
          label={isStarred ? headerText.removeStar : headerText.addStar}
          isDisabled={!isEditable}
          onPress={() => saveStar(activityId, !isStarred)}
        />
      )}
      <IconButton
        icon="location-outline"
        label={headerText.showOnMap}
        onPress={() => navigation.navigate('ActivityMap', { activityId })}
      />
      <IconButton
        icon="alarm-outline"
        label={headerText.addReminder}
        onPress={() =>
          navigation.navigate('ReminderEditor', {
            targetType: reminderTarget,
            targetId: activityId,
          })
        }
      />
    </>
  );
}
