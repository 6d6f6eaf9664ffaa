import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner, Chip, DropdownSheet } from '@/components/ui';
import { useActivitiesInBounds } from '@/hooks/use-activity-map';
import { text } from '@/locales';
import { formatErrorCause, joinDetails } from '@/utils/format-text';
import type { Bounds } from '@/utils/map-viewport';

import { PinCard } from './PinCard';

interface SelectedPinCardProps {
  /** Encloses the positions of the selected pin. */
  bounds: Bounds;
  onClose: () => void;
}

/** Shows the pin's activity that is due first, and lets the user pick any other at that spot. */
export function SelectedPinCard({ bounds, onClose }: SelectedPinCardProps): ReactElement | null {
  const navigation = useNavigation();
  const { data: activities = [], error, refetch } = useActivitiesInBounds(bounds);
  const [activityId, setActivityId] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const activity = activities.find(({ id }) => id === activityId) ?? activities[0];

  if (!activity) {
    return (
      error && (
        <Banner
          tone="error"
          message={formatErrorCause(error)}
          action={{ label: text.common.tryAgain, onPress: () => void refetch() }}
        />
      )
    );
  }
  const title = text.map.activitiesHere(activities.length);
  return (
    <>
      <PinCard
        activity={activity}
        onOpen={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
        onClose={onClose}
      >
        {activities.length > 1 && (
          <Chip hasMenu label={title} onPress={() => setIsChoosing(true)} />
        )}
      </PinCard>
      {isChoosing && (
        <DropdownSheet
          title={title}
          options={activities.map(({ id, name, code, wbsName }) => ({
            value: id,
            label: name,
            description: joinDetails(code, wbsName),
          }))}
          value={activity.id}
          onSelect={setActivityId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
