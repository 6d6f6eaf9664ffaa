import type { ReactNode } from 'react';

import type { MediaComponents, VideoProps } from '@/components/media/media-components';
import { AudioPlayer } from '@/components/native/AudioPlayer';
import { VideoPlayer } from '@/components/native/VideoPlayer';

import { fakeMediaComponents } from './media-components';

function BrowserVideoThumbnail({ uri }: VideoProps): ReactNode {
  return (
    <video
      src={uri}
      muted
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

/** Both players have browser builds; the recorder would need a microphone. */
export const browserMediaComponents: MediaComponents = {
  AudioRecorder: fakeMediaComponents.AudioRecorder,
  AudioPlayer,
  VideoPlayer,
  VideoThumbnail: BrowserVideoThumbnail,
};
