import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

/** Leaves space for the hint or error below a field. */
const FIELD_MARGIN = 40;

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollView>;
}

/** Keeps the focused input visible when the keyboard shrinks the view. Android does so by itself. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    const nativeScrollView = scrollRef.current?.getNativeScrollRef();
    if (!nativeScrollView) return;
    // The callback is not called for an input outside this view. `top` excludes the scroll offset.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeScrollView,
      (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + FIELD_MARGIN - viewportHeight);
        if (scrollOffsetRef.current < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={Platform.OS === 'ios' ? revealFocusedInput : undefined}
      {...props}
    />
  );
}
