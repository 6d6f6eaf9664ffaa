import type { AttachmentKind } from '@/domain/records';
import { formatCount } from '@/utils/format-number';

function describeUploads(count: number): string {
  return formatCount(count, 'upload is', 'uploads are');
}

export const mediaText = {
  takePhoto: 'Take photo',
  video: 'Video',
  audio: 'Audio',
  gallery: 'Gallery',
  kind: { image: 'Photo', video: 'Video', audio: 'Audio note' } satisfies Record<
    AttachmentKind,
    string
  >,
  emptyTitle: 'No photos, videos or audio yet.',
  emptyMessage: 'You can add them without signal.',
  showMore: (count: number): string => `Show ${count} more`,
  attached: (count: number): string => `${formatCount(count, 'file')} attached.`,
  captureRecovered: 'What you captured before the app closed is attached.',
  notAttachedTitle: (count: number): string => `${formatCount(count, 'file')} not attached`,
  saveFailed: 'The file could not be saved. Check that the phone has free storage',
  storageFailed:
    'Uploads or reminders could not be updated. Check that the phone has free storage.',
  pickerFailed: 'The camera or gallery could not be opened',
  status: {
    local: 'On this phone',
    done: 'Uploaded',
    pending: 'Waiting',
    failed: 'Failed · Retry',
  },
  uploading: (percent: string): string => `Uploading ${percent}`,
  retry: 'Retry',
  retryUpload: (name: string): string => `Retry upload: ${name}`,
  uploadNow: 'Upload now',
  waitingForWifi: (count: number): string => `${describeUploads(count)} waiting for Wi-Fi`,
  waitingForConnection: (count: number): string =>
    `${describeUploads(count)} waiting for a connection`,
  uploadFailed: 'The upload did not reach the server',
  localFileMissing: 'The file is no longer on this phone',
  uploads: 'Uploads',
  downloading: 'Downloading',
  downloadFailed: 'This file could not be downloaded. Check your connection and try again.',
  notOnPhone: 'This file is not on the phone yet.',
  cannotShow: 'This phone cannot show or play this file.',
  share: 'Share',
  shareFailed: 'No app on this phone can open this file.',
  play: (name: string): string => `Play ${name}`,
  pause: (name: string): string => `Pause ${name}`,
  previous: 'Previous',
  next: 'Next',
  position: (index: number, count: number): string => `${index + 1} of ${count}`,
  deleteFile: (name: string): string => `Delete ${name.toLowerCase()}`,
  deleteTitle: (name: string): string => `Delete this ${name.toLowerCase()}?`,
  deleteMessage: 'It is removed from the activity for everyone.',
  deleteOnlyCopyMessage: 'It exists only on this phone, so it cannot be recovered.',
  notAuthor: 'Only its author or a planner can delete this',
  recorder: {
    title: 'Audio note',
    start: 'Start recording',
    stop: 'Stop and attach',
    attach: 'Attach',
    idle: 'Describe what you see. Keep the app open while you speak.',
    recording: 'Recording',
    failed: 'Recording failed. Close other apps that use the microphone and try again.',
  },
  permission: {
    openSettings: 'Open settings',
    useGallery: 'Choose from gallery',
    camera: {
      title: 'Camera access is off',
      message:
        'Workface needs the camera to take photos and videos of the work. Allow it in Settings, or choose from your gallery.',
    },
    microphone: {
      title: 'Microphone access is off',
      message:
        'Workface needs the microphone to record audio notes and the sound of videos. Allow it in Settings, or choose from your gallery.',
    },
  },
};
