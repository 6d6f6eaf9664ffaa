import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNativeComponents } from '@/components/native-components';
import { Button, FieldError, Figure, IconBadge, Sheet, Stack, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { MediaCapture } from '@/hooks/use-media';
import { text } from '@/locales';
import type { PickedMedia } from '@/services/media-services';
import { formatDuration } from '@/utils/format-media';

import type { RecorderControls } from './media-components';

interface RecorderSheetProps {
  onAttach: MediaCapture['attachRecording'];
  onClose: () => void;
}

function RecorderPanel({
  controls,
  onAttach,
  onClose,
}: RecorderSheetProps & { controls: RecorderControls }): ReactElement {
  const [isRecording, setIsRecording] = useState(false);
  // Kept after a failed save, so that the user can free storage and attach it again.
  const [recording, setRecording] = useState<PickedMedia | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const labels = text.media.recorder;

  async function startRecording(): Promise<void> {
    await controls.start();
    setIsRecording(true);
  }

  async function attachRecording(): Promise<void> {
    setIsRecording(false);
    const finishedRecording = recording ?? (await controls.stop());
    setRecording(finishedRecording);
    const attachError = await onAttach(finishedRecording);
    if (attachError) {
      setErrorMessage(attachError);
    } else {
      onClose();
    }
  }

  function runAction(action: () => Promise<void>): void {
    setIsBusy(true);
    setErrorMessage(null);
    action()
      .catch(() => setErrorMessage(labels.failed))
      .finally(() => setIsBusy(false));
  }

  const hasAudio = isRecording || recording !== null;
  const footer = hasAudio ? (
    <Button
      label={isRecording ? labels.stop : labels.attach}
      icon={isRecording ? 'stop' : 'attach'}
      isLoading={isBusy}
      onPress={() => runAction(attachRecording)}
    />
  ) : (
    <Button
      label={labels.start}
      icon="mic"
      isLoading={isBusy}
      onPress={() => runAction(startRecording)}
    />
  );

  return (
    <Sheet isVisible title={labels.title} isDirty={hasAudio} onClose={onClose} footer={footer}>
      <Stack gap="md" style={styles.content}>
        <IconBadge icon="mic" tone={isRecording ? 'error' : 'neutral'} size={80} />
        <Figure
          size="large"
          value={formatDuration(recording?.durationSeconds ?? controls.elapsedSeconds)}
        />
        <Text align="center" color={isRecording ? 'error' : 'onSurfaceVariant'} aria-live="polite">
          {isRecording ? labels.recording : labels.idle}
        </Text>
      </Stack>
      <FieldError message={errorMessage} />
    </Sheet>
  );
}

/** Mount it to open it. */
export function RecorderSheet(props: RecorderSheetProps): ReactElement {
  const { AudioRecorder } = useNativeComponents();
  return (
    <AudioRecorder>{(controls) => <RecorderPanel {...props} controls={controls} />}</AudioRecorder>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: SPACING.sm },
});
