import type { ReactElement } from 'react';

import { IconTile, Row } from '@/components/ui';
import { useMediaCapture } from '@/hooks/use-media';
import { text } from '@/locales';

import { CaptureDialogs } from './CaptureDialogs';
import { APPEARANCE_BY_KIND } from './file-labels';

const ACTIONS = [
  { source: 'image', label: text.media.takePhoto, ...APPEARANCE_BY_KIND.image },
  { source: 'video', label: text.media.video, ...APPEARANCE_BY_KIND.video },
  { source: 'audio', label: text.media.audio, ...APPEARANCE_BY_KIND.audio },
  { source: 'gallery', label: text.media.gallery, icon: 'images', tone: 'success' },
] as const;

export function CaptureActions({ activityId }: { activityId: string }): ReactElement {
  const capture = useMediaCapture(activityId);
  return (
    <>
      <Row align="stretch" isWrapping>
        {ACTIONS.map(({ source, ...tileProps }) => (
          <IconTile key={source} {...tileProps} onPress={() => capture.startCapture(source)} />
        ))}
      </Row>
      <CaptureDialogs capture={capture} />
    </>
  );
}
