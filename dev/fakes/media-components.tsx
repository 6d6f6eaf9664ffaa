import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type {
  AudioPlayerProps,
  AudioRecorderProps,
  MediaComponents,
  VideoProps,
} from '@/components/media/media-components';

/** A WAV header followed by no samples. */
const SILENT_WAV_URI =
  'data:audio/wav;base64,UklGRiQAAABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YQAAAAA=';

function FakeAudioRecorder({ children }: AudioRecorderProps): ReactNode {
  const [isRecording, setIsRecording] = useState(false);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (!isRecording) {
      return undefined;
    }
    const timer = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, [isRecording]);

  return children({
    elapsedSeconds,
    start: async () => setIsRecording(true),
    async stop() {
      setIsRecording(false);
      return {
        uri: SILENT_WAV_URI,
        kind: 'audio',
        mime: 'audio/wav',
        durationSeconds: elapsedSeconds,
      };
    },
  });
}

function FakeAudioPlayer({ children }: AudioPlayerProps): ReactNode {
  const [isPlaying, setIsPlaying] = useState(true);
  return children({
    isPlaying,
    hasError: false,
    positionSeconds: 0,
    togglePlayback: () => setIsPlaying(!isPlaying),
  });
}

function FakeVideoPlayer({ uri }: VideoProps): ReactNode {
  return <View accessible accessibilityLabel={`Playing ${uri}`} />;
}

function FakeVideoThumbnail(): ReactNode {
  return null;
}

export const fakeMediaComponents: MediaComponents = {
  AudioRecorder: FakeAudioRecorder,
  AudioPlayer: FakeAudioPlayer,
  VideoPlayer: FakeVideoPlayer,
  VideoThumbnail: FakeVideoThumbnail,
};
