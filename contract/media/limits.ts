export const MEDIA_PURPOSES = ['reel', 'post', 'story', 'voice', 'avatar', 'chat'] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

export const MEDIA_KINDS = ['photo', 'video', 'audio'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const ALLOWED_MEDIA_KINDS: Record<MediaPurpose, MediaKind[]> = {
  reel: ['video'],
  post: ['photo', 'video'],
  story: ['photo', 'video'],
  voice: ['audio'],
  avatar: ['photo'],
  chat: ['photo', 'audio'],
};

export const MAX_DURATION_SEC: Record<MediaPurpose, number> = {
  reel: 180,
  post: 600,
  story: 180,
  voice: 300,
  avatar: 0,
  chat: 300,
};

/** Rounds, because encoder padding makes a recording slightly longer than its content. */
export function exceedsDurationLimit(durationSec: number, purpose: MediaPurpose): boolean {
  return Math.round(durationSec) > MAX_DURATION_SEC[purpose];
}

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES: Record<MediaKind, number> = {
  photo: 50 * MEGABYTE,
  video: 2048 * MEGABYTE,
  audio: 100 * MEGABYTE,
};

export const MAX_PHOTO_PIXELS = 200_000_000;
