import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { text } from '@/locales';
import type { PickedMedia } from '@/services/media-services';
import { listMedia, type MediaItem } from '@/store/queries/files';
import {
  attachFiles,
  attachFromPicker,
  type AttachResult,
  type MediaSource,
} from '@/store/uploads/attach-media';

import { useLocalQuery } from './use-local-query';
import { useServices } from './use-services';
import { useSession } from './use-session';
import { useToast } from './use-toast';

type CaptureSource = MediaSource | 'audio';
type CapturePermission = 'camera' | 'microphone';

const PERMISSIONS_BY_SOURCE: Record<CaptureSource, CapturePermission[]> = {
  image: ['camera'],
  video: ['camera', 'microphone'],
  audio: ['microphone'],
  gallery: [],
};

type CaptureDialog =
  | { type: 'recorder' }
  | { type: 'permission'; name: CapturePermission }
  | { type: 'refusal'; errorMessages: string[] };

export interface MediaCapture {
  dialog: CaptureDialog | null;
  isBusy: boolean;
  closeDialog(): void;
  startCapture(source: CaptureSource): void;
  /** Resolves to an error message, or to null once the recording is attached. */
  attachRecording(recording: PickedMedia): Promise<string | null>;
}

export function useMedia(activityId: string): UseQueryResult<MediaItem[]> {
  return useLocalQuery(['media', activityId], (context) => listMedia(context, activityId));
}

/** Render `dialog` with `CaptureDialogs`. */
export function useMediaCapture(activityId: string): MediaCapture {
  const session = useSession();
  const services = useServices();
  const showToast = useToast();
  const [dialog, setDialog] = useState<CaptureDialog | null>(null);

  function confirmAttachment({ attachedCount }: AttachResult): void {
    if (attachedCount > 0) {
      services.haptics.playConfirmation();
      showToast({ message: text.media.attached(attachedCount), icon: 'checkmark-circle' });
    }
  }

  async function runCapture(source: CaptureSource): Promise<CaptureDialog | null> {
    for (const name of PERMISSIONS_BY_SOURCE[source]) {
      if (!(await services.permissions.request(name))) {
        return { type: 'permission', name };
      }
    }
    if (source === 'audio') {
      return { type: 'recorder' };
    }
    const result = await attachFromPicker(session, services, activityId, source);
    confirmAttachment(result);
    const { errorMessages } = result;
    return errorMessages.length > 0 ? { type: 'refusal', errorMessages } : null;
  }

  const capture = useMutation({
    mutationFn: runCapture,
    onSuccess: setDialog,
    onError: () => setDialog({ type: 'refusal', errorMessages: [text.media.pickerFailed] }),
  });

  return {
    dialog,
    isBusy: capture.isPending,
    closeDialog: () => setDialog(null),
    startCapture(source) {
      if (!capture.isPending) {
        capture.mutate(source);
      }
    },
    async attachRecording(recording) {
      const result = await attachFiles(session, services, activityId, [recording]);
      confirmAttachment(result);
      return result.errorMessages[0] ?? null;
    },
  };
}
