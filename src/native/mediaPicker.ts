import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { MediaPicker, PickedMedia } from '#shared/device';

function convertAsset(asset: Asset): PickedMedia {
  if (!asset.uri) throw new Error('The image picker returned an asset without a uri.');
  return {
    // `type` can be null on Android, while every video has a duration.
    kind: asset.duration === undefined ? 'photo' : 'video',
    uri: asset.uri,
    mimeType: asset.type ?? 'application/octet-stream',
    // The library reports 0 for a measurement that it couldn't read.
    sizeBytes: asset.fileSize || null,
    width: asset.width || null,
    height: asset.height || null,
    durationSec: asset.duration || null,
  };
}

function convertResponse({ assets, errorCode, errorMessage }: ImagePickerResponse): PickedMedia[] {
  if (errorCode) throw new Error(`The image picker failed: ${errorMessage ?? errorCode}`);
  return assets?.map(convertAsset) ?? [];
}

export const mediaPicker: MediaPicker = {
  async pickFromLibrary({ kind, selectionLimit }) {
    const response = await launchImageLibrary({
      mediaType: kind,
      selectionLimit,
      // Skips iOS's slow conversion of HEVC and HEIC, which the server reads as they are.
      assetRepresentationMode: 'current',
    });
    // Android's fallback document picker ignores selectionLimit.
    return convertResponse(response).slice(0, selectionLimit);
  },

  async captureWithCamera({ kind }) {
    const response = await launchCamera({ mediaType: kind, presentationStyle: 'fullScreen' });
    return convertResponse(response)[0] ?? null;
  },
};
