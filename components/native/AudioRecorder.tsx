import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useEffect, type ReactNode } from 'react';

import type { AudioRecorderProps } from '@/components/media/media-components';
import { DEFAULT_MIME_BY_KIND } from '@/domain/media';
import type { PickedMedia } from '@/services/media-services';

const STATUS_INTERVAL_MILLISECONDS = 250;

/** On iOS, `allowsRecording` selects the audio session's category for the whole app. */
function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export function AudioRecorder({ children }: AudioRecorderProps): ReactNode {
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const { durationMillis } = useAudioRecorderState(recorder, STATUS_INTERVAL_MILLISECONDS);

  useEffect(() => () => void setRecordingAllowed(false), []);

  async function startRecording(): Promise<void> {
    await setRecordingAllowed(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
  }

  async function stopRecording(): Promise<PickedMedia> {
    // Stopping resets the duration.
    const durationSeconds = recorder.getStatus().durationMillis / 1000;
    await recorder.stop();
    if (!recorder.uri) {
      throw new Error('AudioRecorder.uri is null after stop()');
    }
    return { uri: recorder.uri, kind: 'audio', mime: DEFAULT_MIME_BY_KIND.audio, durationSeconds };
  }

  return children({
    elapsedSeconds: durationMillis / 1000,
    start: startRecording,
    stop: stopRecording,
  });
}
