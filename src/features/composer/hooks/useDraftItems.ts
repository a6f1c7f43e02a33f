import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { moveItem, type DraftItem } from '../services/draft';
import type { PostUploadItem } from '../services/postUpload';
import { restoreDraftItems } from '../services/storedDrafts';

export interface DraftItems {
  items: DraftItem[];
  selectedItem: DraftItem | undefined;
  selectItem: (item: DraftItem) => void;
  addItems: (newItems: Omit<DraftItem, 'id'>[]) => void;
  updateItem: (item: DraftItem, changes: Partial<DraftItem>) => void;
  removeItem: (item: DraftItem) => void;
  /** A negative `offset` moves the item towards the front. */
  shiftItem: (item: DraftItem, offset: number) => void;
}

export function useDraftItems(failedUpload: PostUploadItem | undefined): DraftItems {
  const [items, setItems] = useState<DraftItem[]>([]);
  const [selectedId, setSelectedId] = useState<string>();

  useEffect(() => {
    if (failedUpload) void restoreDraftItems(failedUpload).then(setItems);
  }, [failedUpload]);

  return {
    items,
    selectedItem: items.find(item => item.id === selectedId) ?? items[0],
    selectItem: item => setSelectedId(item.id),

    addItems(newItems) {
      const addedItems = newItems.map(item => ({ ...item, id: createUuid() }));
      setItems(current => [...current, ...addedItems]);
      setSelectedId(current => addedItems[0]?.id ?? current);
    },

    updateItem({ id }, changes) {
      setItems(current => current.map(item => (item.id === id ? { ...item, ...changes } : item)));
    },

    removeItem(item) {
      const index = items.indexOf(item);
      setSelectedId((items[index + 1] ?? items[index - 1])?.id);
      setItems(items.filter(other => other !== item));
    },

    shiftItem(item, offset) {
      setSelectedId(item.id);
      setItems(moveItem(items, item, items.indexOf(item) + offset));
    },
  };
}
