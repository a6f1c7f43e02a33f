import type { AccountStorage } from '#shared/session';
import type { OutboxItem } from './types';

const OUTBOX_STORAGE_KEY = 'outbox';

interface StoredOutbox {
  version: 1;
  items: OutboxItem[];
}

export interface OutboxRepositoryOptions {
  storage: AccountStorage;
  /** Deletes expendable data after a failed write, which is then repeated once. */
  freeStorage?: () => Promise<void>;
  /** The repeated write failed too. The items stay in memory and are still sent. */
  onStorageError?: (error: unknown) => void;
}

export interface OutboxRepository {
  loadItems(): Promise<OutboxItem[]>;
  saveItems(items: OutboxItem[]): Promise<void>;
}

export function createOutboxRepository(options: OutboxRepositoryOptions): OutboxRepository {
  const { storage, freeStorage, onStorageError } = options;
  let lastWrite = Promise.resolve();
  let unsavedItems: OutboxItem[] | null = null;

  async function writeUnsavedItems(): Promise<void> {
    if (!unsavedItems) return;
    const value = JSON.stringify({ version: 1, items: unsavedItems } satisfies StoredOutbox);
    unsavedItems = null;
    try {
      await storage.setItem(OUTBOX_STORAGE_KEY, value);
    } catch {
      await freeStorage?.();
      await storage.setItem(OUTBOX_STORAGE_KEY, value);
    }
  }

  return {
    async loadItems() {
      const value = await storage.getItem(OUTBOX_STORAGE_KEY);
      const items = value === null ? [] : (JSON.parse(value) as StoredOutbox).items;
      return items.map(item => (item.status === 'sending' ? { ...item, status: 'queued' } : item));
    },
    // Writes run in sequence, and saves that arrive during one are merged into the next.
    saveItems(items) {
      unsavedItems = items;
      lastWrite = lastWrite.then(writeUnsavedItems).catch(error => onStorageError?.(error));
      return lastWrite;
    },
  };
}
