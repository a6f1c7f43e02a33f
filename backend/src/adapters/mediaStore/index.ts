import type { Settings } from '../../config';

export type MediaStore = object;

export function createMediaStore(_settings: Settings): MediaStore {
  return {};
}
