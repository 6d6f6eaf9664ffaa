import { RuleViolationError } from '@/domain/rule-violation';
import { text } from '@/locales';
import type { Services } from '@/services';
import type { PickedMedia } from '@/services/media-services';
import type { Session } from '@/store/session';

import { addFile, type NewFile } from './add-file';

export type MediaSource = 'image' | 'video' | 'gallery';

export interface AttachResult {
  attachedCount: number;
  /** One message for each file that was not attached. */
  errorMessages: string[];
}

/** A refused file does not stop the others. */
export async function attachFiles(
  session: Session,
  services: Services,
  activityId: string,
  newFiles: NewFile[],
): Promise<AttachResult> {
  const errorMessages: string[] = [];
  for (const file of newFiles) {
    try {
      await addFile(session, services, activityId, file);
    } catch (error) {
      errorMessages.push(
        error instanceof RuleViolationError ? error.message : text.media.saveFailed,
      );
    }
  }
  return { attachedCount: newFiles.length - errorMessages.length, errorMessages };
}

/** The preference that names the activity for which a picker is open. */
function getOpenPickerKey(session: Session): string {
  return `pickerActivityId/${session.storageKey}`;
}

/** Opens the camera or the gallery and attaches what it returns. */
export async function attachFromPicker(
  session: Session,
  services: Services,
  activityId: string,
  source: MediaSource,
): Promise<AttachResult> {
  const { mediaPicker, preferences } = services;
  await preferences.setItem(getOpenPickerKey(session), activityId);
  let media: PickedMedia[];
  try {
    media = await (source === 'gallery'
      ? mediaPicker.pickFromGallery()
      : mediaPicker.capture(source));
  } catch {
    return { attachedCount: 0, errorMessages: [text.media.pickerFailed] };
  } finally {
    await preferences.removeItem(getOpenPickerKey(session));
  }
  return attachFiles(session, services, activityId, media);
}

/** Attaches the result of a picker that was open when Android ended the app; null if none was. */
export async function attachInterruptedCapture(
  session: Session,
  services: Services,
): Promise<AttachResult | null> {
  const activityId = await services.preferences.getItem(getOpenPickerKey(session));
  if (!activityId) {
    return null;
  }
  const media = await services.mediaPicker.getInterruptedResult();
  await services.preferences.removeItem(getOpenPickerKey(session));
  return attachFiles(session, services, activityId, media);
}
