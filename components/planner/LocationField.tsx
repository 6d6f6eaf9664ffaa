import { useState, type ReactElement, type ReactNode } from 'react';

import { PinDropSheet } from '@/components/map/PinDropSheet';
import { Banner, Button, Row, Stack, TextField } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { LocationDraft } from '@/utils/activity-draft';
import { formatCoordinates, parseLocation, type Coordinates } from '@/utils/parse-location';

const locationText = text.planner.activity.location;

export function validateLocation(location: LocationDraft): string | true {
  const isInvalid =
    location.coordinates === null && parseLocation(location.text).kind === 'invalid';
  return !isInvalid || locationText.invalid;
}

interface LocationFieldProps {
  value: LocationDraft;
  error?: string;
  onChange: (location: LocationDraft) => void;
  /** Replaces the notice that an address without coordinates will be looked up. */
  lookupNotice?: ReactNode;
}

function LocationNotice({ value, lookupNotice }: LocationFieldProps): ReactNode {
  const { isDemo } = useProfile();
  if (value.coordinates) {
    return (
      <Banner
        tone="success"
        icon="location"
        message={locationText.located(formatCoordinates(value.coordinates))}
      />
    );
  }
  if (value.text.trim() === '' || parseLocation(value.text).kind === 'invalid') {
    return null;
  }
  if (isDemo) {
    return <Banner tone="warning" message={locationText.demo} />;
  }
  return lookupNotice ?? <Banner message={locationText.lookupOnSave} />;
}

export function LocationField(props: LocationFieldProps): ReactElement {
  const { value, error, onChange } = props;
  const [isMapOpen, setIsMapOpen] = useState(false);
  // A pin stays while its address is typed; the coordinates of a saved address do not.
  const [droppedPin, setDroppedPin] = useState(value.text === '' ? value.coordinates : null);

  function changeText(nextText: string): void {
    const parsed = parseLocation(nextText);
    onChange({
      text: nextText,
      coordinates: parsed.kind === 'coordinates' ? parsed.coordinates : droppedPin,
    });
  }

  function changePin(coordinates: Coordinates | null): void {
    const isAddress = parseLocation(value.text).kind === 'address';
    setDroppedPin(coordinates);
    setIsMapOpen(false);
    onChange({ text: isAddress ? value.text : '', coordinates });
  }

  return (
    <Stack>
      <TextField
        label={locationText.label}
        icon="location-outline"
        value={value.text}
        error={error}
        autoCorrect={false}
        onChangeText={changeText}
      />
      <LocationNotice {...props} />
      <Row isWrapping>
        <Button
          isCompact
          variant="secondary"
          icon="pin-outline"
          label={value.coordinates ? locationText.movePin : locationText.dropPin}
          onPress={() => setIsMapOpen(true)}
        />
        {value.coordinates && (
          <Button variant="text" label={locationText.removePin} onPress={() => changePin(null)} />
        )}
      </Row>
      {isMapOpen && (
        <PinDropSheet
          initialCoordinates={value.coordinates}
          onConfirm={changePin}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </Stack>
  );
}
