import { MAX_FRAME_SIDE_PIXELS, type VideoFrames } from '#shared/device';
import { createElement } from './dom';
import { waitForMediaEvent } from './mediaMetadata';

export const videoFrames: VideoFrames = {
  async extractFrame(videoUri, positionSec) {
    const video = createElement('video', { preload: 'auto', muted: true, src: videoUri });
    await waitForMediaEvent(video, 'loadeddata');
    video.currentTime = positionSec;
    await waitForMediaEvent(video, 'seeked');

    const scale = MAX_FRAME_SIDE_PIXELS / Math.max(video.videoWidth, video.videoHeight);
    const canvas = createElement('canvas', {
      width: video.videoWidth * scale,
      height: video.videoHeight * scale,
    });
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    // Releases the decoder.
    video.removeAttribute('src');
    video.load();
    return canvas.toDataURL('image/jpeg');
  },
};
