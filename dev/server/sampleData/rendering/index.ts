export { IMAGE_SIZES, renderPhoto } from './images';
export type { Tune } from './music';
export { renderAudio, renderClip } from './recordings';
