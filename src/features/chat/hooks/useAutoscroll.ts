import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_TOLERANCE = 24;

export interface Autoscroll {
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
  enableIfAtEnd: () => void;
  listProps: {
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    onContentSizeChange: () => void;
    onLayout: () => void;
    onLoad: () => void;
  };
}

/**
 * Keeps the list at its end until the reader scrolls up. FlashList's own autoscroll depends on the
 * distance from the end, so a burst of messages turns it off.
 */
export function useAutoscroll<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  { isInitiallyEnabled, hasNewer }: { isInitiallyEnabled: boolean; hasNewer: boolean },
): Autoscroll {
  const [isEnabled, setIsEnabled] = useState(isInitiallyEnabled);
  // A size change can follow a scroll event before the next render.
  const isEnabledRef = useRef(isInitiallyEnabled);
  const previousScrollRef = useRef({ offset: 0, contentHeight: 0 });

  function setEnabled(value: boolean): void {
    isEnabledRef.current = value;
    setIsEnabled(value);
  }

  function enableIfAtEnd(): void {
    const list = listRef.current;
    if (!list || hasNewer) return;
    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    const distanceFromEnd =
      contentHeight - list.getWindowSize().height - list.getAbsoluteLastScrollOffset();
    if (distanceFromEnd <= END_TOLERANCE) setEnabled(true);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const previousScroll = previousScrollRef.current;
    previousScrollRef.current = { offset, contentHeight };

    const isAtEnd = contentHeight - nativeEvent.layoutMeasurement.height - offset <= END_TOLERANCE;
    // When the height changed as well, the list moved by itself to compensate.
    const isScrollingUp =
      offset < previousScroll.offset && contentHeight === previousScroll.contentHeight;
    if (isAtEnd || isScrollingUp) setEnabled(isAtEnd && !hasNewer);
  }

  function handleResize(): void {
    if (isEnabledRef.current && !hasNewer)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    isEnabled,
    setEnabled,
    enableIfAtEnd,
    listProps: {
      onScroll: handleScroll,
      onContentSizeChange: handleResize,
      onLayout: handleResize,
      onLoad: enableIfAtEnd,
    },
  };
}
