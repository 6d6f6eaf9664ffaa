import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';

import { GENERIC_MIME, sanitizeFileName } from '@/domain/media';
import type { DocumentService } from '@/services/media-services';

import { downloadAtomically } from './files';

export function createNativeDocuments(): DocumentService {
  return {
    async pickFile() {
      const result = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      return asset
        ? { uri: asset.uri, name: asset.name, mime: asset.mimeType ?? GENERIC_MIME }
        : null;
    },

    async openWebPage(url) {
      await openBrowserAsync(url);
    },

    shareFile: (uri, mime) => shareAsync(uri, { mimeType: mime }),

    async shareDownload(request) {
      const file = new File(Paths.cache, 'shared', sanitizeFileName(request.fileName));
      await downloadAtomically(request, file);
      await shareAsync(file.uri, { mimeType: request.mime });
    },
  };
}
