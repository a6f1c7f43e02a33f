import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '#shared/theme';
import { useRefreshControl } from '../states/useRefreshControl';
import { useBottomInset } from './BottomOverlayProvider';
import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Leave false when the content is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** Side margins for the content and the footer. Defaults to `isScrollable`. */
  hasGutter?: boolean;
  /** Draws under the status bar; the content applies the top inset itself. */
  isFullBleed?: boolean;
  /** Adds pull to refresh to a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = false,
  hasGutter = isScrollable,
  isFullBleed = false,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingHorizontal = hasGutter ? layout.gutter : 0;
  const paddingBottom = layout.gutter + (footer ? 0 : bottomInset);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {/* The keyboard covers the bottom inset, so the negative offset cancels the footer's padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={{ flex: 1, paddingTop: isFullBleed ? 0 : insets.top }}
      >
        {header}
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1, paddingHorizontal, paddingBottom }}
          >
            {children}
          </FormScrollView>
        ) : (
          <View className="flex-1" style={{ paddingHorizontal }}>
            {children}
          </View>
        )}
        {footer ? (
          <View style={{ paddingHorizontal, paddingBottom: bottomInset }}>
            <View className="gap-2 py-3">{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
