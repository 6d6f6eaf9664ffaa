import type { ReactElement } from 'react';

import { Banner, Button, IconBadge, Row, Sheet, Stack, Text } from '@/components/ui';
import type { MediaCapture } from '@/hooks/use-media';
import { useServices } from '@/hooks/use-services';
import { text } from '@/locales';

import { RecorderSheet } from './RecorderSheet';

/** The recorder, the explanation of a denied permission, or the reasons for refused files. */
export function CaptureDialogs({ capture }: { capture: MediaCapture }): ReactElement | null {
  const { permissions } = useServices();
  const { dialog, closeDialog } = capture;
  if (!dialog) {
    return null;
  }
  if (dialog.type === 'recorder') {
    return <RecorderSheet onAttach={capture.attachRecording} onClose={closeDialog} />;
  }
  if (dialog.type === 'refusal') {
    return (
      <Sheet
        isVisible
        title={text.media.notAttachedTitle(dialog.errorMessages.length)}
        onClose={closeDialog}
        footer={<Button label={text.common.done} onPress={closeDialog} />}
      >
        {[...new Set(dialog.errorMessages)].map((message) => (
          <Banner key={message} tone="error" message={message} />
        ))}
      </Sheet>
    );
  }

  const labels = text.media.permission;
  const footer = (
    <>
      <Button
        label={labels.openSettings}
        icon="settings-outline"
        onPress={() => {
          closeDialog();
          void permissions.openSettings();
        }}
      />
      {/* The sheet stays open, because iOS cannot present a picker while a modal is closing. */}
      <Button
        label={labels.useGallery}
        variant="secondary"
        isLoading={capture.isBusy}
        onPress={() => capture.startCapture('gallery')}
      />
    </>
  );
  return (
    <Sheet isVisible title={labels[dialog.name].title} onClose={closeDialog} footer={footer}>
      <Row gap="md" align="flex-start">
        <IconBadge icon={dialog.name === 'camera' ? 'camera' : 'mic-off'} tone="warning" />
        <Stack isFlexible>
          <Text color="onSurfaceVariant">{labels[dialog.name].message}</Text>
        </Stack>
      </Row>
    </Sheet>
  );
}
