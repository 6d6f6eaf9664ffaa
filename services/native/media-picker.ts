import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { MAX_VIDEO_SECONDS } from '@/domain/limits';
import { DEFAULT_MIME_BY_KIND } from '@/domain/media';
import type { MediaPickerService, PickedMedia } from '@/services/media-services';

const JPEG_QUALITY = 0.8;
const MAX_SELECTION_COUNT = 20;
const IOS_DISMISSAL_MILLISECONDS = 750;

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

/**
 * iOS returns the result before the picker has closed, and no event follows. Until then a sheet
 * cannot open, and one that closes stays presented and blocks every touch.
 */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MILLISECONDS));
  }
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
      }).finally(waitForDismissal);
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
      }).finally(waitForDismissal);
      return convertResult(result);
    },

    async getInterruptedResult() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'canceled' in result ? convertResult(result) : [];
    },
  };
}
