import type { Settings } from '../../config';

export type StoreReceipts = object;

export function createStoreReceipts(_settings: Settings): StoreReceipts | null {
  return null;
}
