import * as ImagePicker from 'expo-image-picker';

import { MAX_VIDEO_SECONDS } from '@/domain/limits';
import { DEFAULT_MIME_BY_KIND } from '@/domain/media';
import type { MediaPickerService, PickedMedia } from '@/services/media-services';

const JPEG_QUALITY = 0.8;
const MAX_SELECTION_COUNT = 20;

function convertAsset(asset: ImagePicker.ImagePickerAsset): PickedMedia {
  const kind = asset.type === 'video' || asset.mimeType?.startsWith('video/') ? 'video' : 'image';
  return {
    uri: asset.uri,
    kind,
    mime: asset.mimeType ?? DEFAULT_MIME_BY_KIND[kind],
    durationSeconds: kind === 'video' && asset.duration ? asset.duration / 1000 : null,
  };
}

function convertResult(result: ImagePicker.ImagePickerResult): PickedMedia[] {
  return result.canceled ? [] : result.assets.map(convertAsset);
}

export function createNativeMediaPicker(): MediaPickerService {
  return {
    async capture(kind) {
      const result = await ImagePicker.launchCameraAsync({
        mediaTypes: kind === 'video' ? 'videos' : 'images',
        quality: JPEG_QUALITY,
        videoMaxDuration: MAX_VIDEO_SECONDS,
        // iOS only. At the default quality a video reaches MAX_FILE_BYTES before MAX_VIDEO_SECONDS.
        videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
      });
      return convertResult(result);
    },

    // The system picker runs outside the app, so it needs no permission.
    async pickFromGallery() {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        quality: JPEG_QUALITY,
        allowsMultipleSelection: true,
        selectionLimit: MAX_SELECTION_COUNT,
        // Converts HEIC, which older Android phones cannot show.
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return convertResult(result);
    },

    async getInterruptedResult() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'canceled' in result ? convertResult(result) : [];
    },
  };
}
