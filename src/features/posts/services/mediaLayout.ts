const MAX_FRAME_ASPECT_RATIO = 2;
const MAX_FRAME_WINDOW_SHARE = 0.6;
const MAX_CROP_RATIO = 1.25;

/** The height of feed media: its own shape, limited so that a whole card fits on the screen. */
export function getFrameHeight(aspectRatio: number, width: number, windowHeight: number): number {
  const naturalHeight = width / Math.min(aspectRatio, MAX_FRAME_ASPECT_RATIO);
  return Math.round(Math.min(naturalHeight, windowHeight * MAX_FRAME_WINDOW_SHARE));
}

/** Fills the frame unless that would crop more than a fifth of the picture. */
export function chooseMediaFit(
  mediaAspectRatio: number,
  frameAspectRatio: number,
): 'cover' | 'contain' {
  const cropRatio = Math.max(
    mediaAspectRatio / frameAspectRatio,
    frameAspectRatio / mediaAspectRatio,
  );
  return cropRatio <= MAX_CROP_RATIO ? 'cover' : 'contain';
}
