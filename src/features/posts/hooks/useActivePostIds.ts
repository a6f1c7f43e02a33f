import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { shallow } from 'zustand/shallow';
import { listActivePostIds, type CardPosition } from '../services/activePosts';
import type { FeedPost } from '../services/postCache';

function listCardPositions(list: FlashListRef<FeedPost>, scrollOffset: number): CardPosition[] {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const firstCardTop = list.getFirstItemOffset() - scrollOffset;
  return (list.props.data ?? []).slice(startIndex, endIndex + 1).flatMap((post, index) => {
    const layout = list.getLayout(startIndex + index);
    return layout ? [{ post, top: firstCardTop + layout.y, height: layout.height }] : [];
  });
}

/** Call `updateActivePostIds` when the list scrolls or lays out. */
export function useActivePostIds(
  listRef: RefObject<FlashListRef<FeedPost> | null>,
  scrollOffsetRef: RefObject<number>,
): {
  activePostIds: string[];
  updateActivePostIds: () => void;
} {
  const [activePostIds, setActivePostIds] = useState<string[]>([]);
  const latestIdsRef = useRef(activePostIds);

  const updateActivePostIds = useCallback(() => {
    const list = listRef.current;
    if (!list?.props.data?.length) return;
    const cards = listCardPositions(list, scrollOffsetRef.current);
    const postIds = listActivePostIds(cards, list.getWindowSize().height);
    if (shallow(postIds, latestIdsRef.current)) return;
    latestIdsRef.current = postIds;
    setActivePostIds(postIds);
  }, [listRef, scrollOffsetRef]);

  return { activePostIds, updateActivePostIds };
}
