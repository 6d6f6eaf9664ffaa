import type { ComponentType, ReactNode } from 'react';

import type { PickedMedia } from '@/services/media-services';

export interface RecorderControls {
  elapsedSeconds: number;
  start(): Promise<void>;
  stop(): Promise<PickedMedia>;
}

/** Draws nothing itself. Unmounting it discards a recording in progress. */
export interface AudioRecorderProps {
  children(controls: RecorderControls): ReactNode;
}

export interface PlayerControls {
  isPlaying: boolean;
  hasError: boolean;
  positionSeconds: number;
  togglePlayback(): void;
}

/** Draws nothing itself, and starts playing when mounted. */
export interface AudioPlayerProps {
  uri: string;
  children(controls: PlayerControls): ReactNode;
}

/** Both video components fill their parent. */
export interface VideoProps {
  uri: string;
}

export interface MediaComponents {
  AudioRecorder: ComponentType<AudioRecorderProps>;
  AudioPlayer: ComponentType<AudioPlayerProps>;
  /** Has the system's controls, and starts playing when mounted. */
  VideoPlayer: ComponentType<VideoProps>;
  VideoThumbnail: ComponentType<VideoProps>;
}
