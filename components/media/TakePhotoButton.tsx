import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useMediaCapture } from '@/hooks/use-media';
import { text } from '@/locales';

import { CaptureDialogs } from './CaptureDialogs';

export function TakePhotoButton({ activityId }: { activityId: string }): ReactElement {
  const capture = useMediaCapture(activityId);
  return (
    <>
      <IconButton
        variant="secondary"
        icon="camera-outline"
        label={text.media.takePhoto}
        isDisabled={capture.isBusy}
        onPress={() => capture.startCapture('image')}
      />
      <CaptureDialogs capture={capture} />
    </>
  );
}
