import type {
  DocumentService,
  MediaPickerService,
  MediaServices,
  PermissionName,
  PermissionService,
  PickedDocument,
  PickedMedia,
} from '@/services/media-services';

import { createFakeCalendar, type FakeCalendar } from './calendar';
import { createFakeFiles, type FakeFiles } from './files';

interface FakePermissions extends PermissionService {
  deniedNames: Set<PermissionName>;
  openSettingsCount: number;
}

interface FakeMediaPicker extends MediaPickerService {
  /** What the camera or the gallery returns next; empty stands in for cancelling. */
  nextMedia: PickedMedia[];
  interruptedMedia: PickedMedia[];
}

interface FakeDocuments extends DocumentService {
  nextDocument: PickedDocument | null;
  openedUrls: string[];
  sharedFiles: { uri: string; mime: string }[];
  sharedDownloads: { url: string; fileName: string; mime: string; content: Uint8Array }[];
}

export interface FakeMediaServices extends MediaServices {
  permissions: FakePermissions;
  mediaPicker: FakeMediaPicker;
  files: FakeFiles;
  documents: FakeDocuments;
  calendar: FakeCalendar;
}

function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    deniedNames: new Set(),
    openSettingsCount: 0,
    isGranted: async (name) => !permissions.deniedNames.has(name),
    request: (name) => permissions.isGranted(name),
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}

function createFakeMediaPicker(): FakeMediaPicker {
  const picker: FakeMediaPicker = {
    nextMedia: [],
    interruptedMedia: [],
    capture: async () => picker.nextMedia.splice(0),
    pickFromGallery: async () => picker.nextMedia.splice(0),
    getInterruptedResult: async () => picker.interruptedMedia.splice(0),
  };
  return picker;
}

function createFakeDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    nextDocument: null,
    openedUrls: [],
    sharedFiles: [],
    sharedDownloads: [],
    pickFile: async () => documents.nextDocument,
    async openWebPage(url) {
      documents.openedUrls.push(url);
    },
    async shareFile(uri, mime) {
      documents.sharedFiles.push({ uri, mime });
    },
    async shareDownload({ url, headers, fileName, mime }) {
      const response = await fetch(url, { headers });
      if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}`);
      }
      const content = new Uint8Array(await response.arrayBuffer());
      documents.sharedDownloads.push({ url, fileName, mime, content });
    },
  };
  return documents;
}

/** For jest and Node. The preview uses `createBrowserMediaServices`. */
export function createFakeMediaServices(): FakeMediaServices {
  return {
    permissions: createFakePermissions(),
    mediaPicker: createFakeMediaPicker(),
    files: createFakeFiles(),
    documents: createFakeDocuments(),
    calendar: createFakeCalendar(),
  };
}
