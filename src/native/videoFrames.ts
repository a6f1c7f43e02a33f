import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { MAX_FRAME_SIDE_PIXELS, type VideoFrames } from '#shared/device';
import { convertPathToUri, convertUriToPath } from './filePaths';

export const videoFrames: VideoFrames = {
  async extractFrame(videoUri, positionSec) {
    // The library takes and returns paths on iOS, and URIs on Android.
    const usesPaths = Platform.OS === 'ios';
    const { path } = await createThumbnail({
      url: usesPaths ? convertUriToPath(videoUri) : videoUri,
      timeStamp: Math.round(positionSec * 1000),
      maxWidth: MAX_FRAME_SIDE_PIXELS,
      maxHeight: MAX_FRAME_SIDE_PIXELS,
    });
    return usesPaths ? convertPathToUri(path) : path;
  },
};
