import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, type ImagePickerOptions } from 'expo-image-picker';

import { GENERIC_MIME } from '@/domain/media';
import type { MediaServices, PermissionName, PickedMedia } from '@/services/media-services';

import { createBrowserFiles, fetchBlob } from './browser-files';
import { createFakeCalendar } from './calendar';

/** The `localStorage` key of a comma-separated list of the permissions that the preview denies. */
const DENIED_PERMISSIONS_KEY = 'deniedPermissions';

async function isGranted(name: PermissionName): Promise<boolean> {
  return !localStorage.getItem(DENIED_PERMISSIONS_KEY)?.split(',').includes(name);
}

async function chooseMediaFiles(options: ImagePickerOptions): Promise<PickedMedia[]> {
  const { assets } = await launchImageLibraryAsync(options);
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    kind: asset.type === 'video' ? 'video' : 'image',
    mime: asset.mimeType ?? GENERIC_MIME,
    // The browser build reports seconds, and Infinity for a file without an index.
    durationSeconds: Number.isFinite(asset.duration) ? (asset.duration ?? null) : null,
  }));
}

function saveFile(uri: string, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = fileName;
  anchor.click();
}

/** A file chooser stands in for the camera and the gallery, and a download for the share sheet. */
export function createBrowserMediaServices(): MediaServices {
  return {
    permissions: {
      isGranted,
      request: isGranted,
      openSettings: async () => localStorage.removeItem(DENIED_PERMISSIONS_KEY),
    },
    mediaPicker: {
      capture: (kind) => chooseMediaFiles({ mediaTypes: kind === 'video' ? 'videos' : 'images' }),
      pickFromGallery: () =>
        chooseMediaFiles({ mediaTypes: ['images', 'videos'], allowsMultipleSelection: true }),
      getInterruptedResult: async () => [],
    },
    files: createBrowserFiles(),
    documents: {
      async pickFile() {
        const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
        return asset
          ? { uri: asset.uri, name: asset.name, mime: asset.mimeType || GENERIC_MIME }
          : null;
      },
      async openWebPage(url) {
        window.open(url, '_blank', 'noopener');
      },
      shareFile: async (uri) => saveFile(uri, 'document'),
      shareDownload: async (request) =>
        saveFile(URL.createObjectURL(await fetchBlob(request)), request.fileName),
    },
    calendar: createFakeCalendar(),
  };
}
