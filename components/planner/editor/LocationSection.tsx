import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { LocationField, validateLocation } from '@/components/planner/LocationField';
import { Banner, Card, SectionHeader } from '@/components/ui';
import { useGeocodingState } from '@/hooks/use-activity-plan';
import { text } from '@/locales';
import type { ActivityPlan } from '@/store/queries/activity-plan';
import type { ActivityDraft } from '@/utils/activity-draft';

const locationText = text.planner.activity.location;

const GEOCODING_TONES = {
  none: 'info',
  pending: 'info',
  located: 'success',
  not_found: 'warning',
  unavailable: 'warning',
  disabled: 'warning',
} as const;

/** Says why a saved address has no coordinates. */
function GeocodingNotice({ activityId }: { activityId: string }): ReactElement | null {
  const { data: state, isError } = useGeocodingState(activityId);
  if (state) {
    return <Banner tone={GEOCODING_TONES[state]} message={locationText.geocoding[state]} />;
  }
  return isError ? <Banner tone="warning" message={locationText.offline} /> : null;
}

export function LocationSection({ plan }: { plan: ActivityPlan }): ReactElement {
  const { control } = useFormContext<ActivityDraft>();
  const { activity } = plan;
  const { field, fieldState } = useController({
    control,
    name: 'location',
    // An imported text, such as a chainage, can look like invalid coordinates.
    rules: {
      validate: (location) =>
        location.text === activity?.locationText || validateLocation(location),
    },
  });
  const isSavedAddress =
    activity?.lat === null && activity.locationText === field.value.text.trim();
  const savedAddressNotice = plan.hasPendingChanges ? (
    <Banner message={locationText.geocoding.none} />
  ) : (
    <GeocodingNotice activityId={plan.activityId} />
  );
  return (
    <>
      <SectionHeader title={locationText.title} />
      <Card>
        <LocationField
          value={field.value}
          error={fieldState.error?.message}
          lookupNotice={isSavedAddress ? savedAddressNotice : undefined}
          onChange={field.onChange}
        />
      </Card>
    </>
  );
}
