import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { ScrollTarget } from '../services/conversationState';
import type { MessageRowData } from '../services/messageRows';
import { useAutoscroll, type Autoscroll } from './useAutoscroll';

const HIGHLIGHT_DURATION_MS = 1800;
const VIEW_POSITIONS = { unread: 0, highlight: 0.4 };

interface MessageScroll {
  initialScrollIndex: number | undefined;
  highlightedId: string | null;
  autoscroll: Autoscroll;
}

function findTargetIndex(rows: MessageRowData[], target: ScrollTarget): number | undefined {
  if (target.type === 'latest') return undefined;
  const index = rows.findIndex(({ message }) => message.id === target.messageId);
  return index < 0 ? undefined : index;
}

/** Opens the list on the first `target`, and scrolls it to each later one. */
export function useMessageScroll(
  listRef: RefObject<FlashListRef<MessageRowData> | null>,
  rows: MessageRowData[],
  { target, hasNewer }: { target: ScrollTarget; hasNewer: boolean },
): MessageScroll {
  const animated = !useReducedMotion();
  const [initialTarget] = useState(target);
  const [initialScrollIndex] = useState(() => findTargetIndex(rows, target));
  const [expiredTarget, setExpiredTarget] = useState<ScrollTarget | null>(null);

  const autoscroll = useAutoscroll(listRef, {
    isInitiallyEnabled: initialScrollIndex === undefined,
    hasNewer,
  });

  const scrollToTarget = useEffectEvent(async () => {
    const index = findTargetIndex(rows, target);
    autoscroll.setEnabled(index === undefined);
    if (target.type === 'latest' || index === undefined) {
      listRef.current?.scrollToEnd({ animated: false });
      return;
    }
    await listRef.current?.scrollToIndex({
      index,
      animated,
      viewPosition: VIEW_POSITIONS[target.type],
    });
    autoscroll.enableIfAtEnd();
  });

  useEffect(() => {
    if (target !== initialTarget) void scrollToTarget();
    if (target.type !== 'highlight') return undefined;
    const timer = setTimeout(() => setExpiredTarget(target), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target, initialTarget]);

  const isHighlighting = target.type === 'highlight' && target !== expiredTarget;
  return {
    initialScrollIndex,
    autoscroll,
    highlightedId: isHighlighting ? target.messageId : null,
  };
}
