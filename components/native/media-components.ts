import type { MediaComponents } from '@/components/media/media-components';

import { AudioPlayer } from './AudioPlayer';
import { AudioRecorder } from './AudioRecorder';
import { VideoPlayer } from './VideoPlayer';
import { VideoThumbnail } from './VideoThumbnail';

export const nativeMediaComponents: MediaComponents = {
  AudioRecorder,
  AudioPlayer,
  VideoPlayer,
  VideoThumbnail,
};
