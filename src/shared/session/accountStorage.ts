import type { KeyValueStorage } from '#shared/device';

export type AccountStorage = Omit<KeyValueStorage, 'getAllKeys'>;

export interface ClosableAccountStorage extends AccountStorage {
  /** Drops later writes, so that a debounced save cannot recreate data after sign-out. */
  close(): void;
  removeAll(): Promise<void>;
}

export function createAccountStorage(
  storage: KeyValueStorage,
  userId: string,
): ClosableAccountStorage {
  const keyPrefix = `account:${userId}:`;
  let isClosed = false;

  return {
    getItem: key => storage.getItem(keyPrefix + key),
    removeItem: key => storage.removeItem(keyPrefix + key),
    async setItem(key, value) {
      if (!isClosed) await storage.setItem(keyPrefix + key, value);
    },
    close() {
      isClosed = true;
    },
    async removeAll() {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
      await Promise.all(keys.map(key => storage.removeItem(key)));
    },
  };
}
