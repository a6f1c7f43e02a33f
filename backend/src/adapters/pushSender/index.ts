import type { Settings } from '../../config';

export type PushSender = object;

export function createPushSender(_settings: Settings): PushSender | null {
  return null;
}
