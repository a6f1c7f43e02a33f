export const MAX_FRAME_SIDE_PIXELS = 320;

export interface VideoFrames {
  /** Resolves to the URI of a still near `positionSec` of a local video. */
  extractFrame(videoUri: string, positionSec: number): Promise<string>;
}
