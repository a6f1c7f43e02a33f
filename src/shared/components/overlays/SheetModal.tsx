import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, layout } from '#shared/theme';
import { IconButton } from '../controls/IconButton';
import { BottomOverlayProvider } from '../layout/BottomOverlayProvider';
import { FormScrollView } from '../layout/FormScrollView';
import { Text } from '../primitives/Text';
import { useDragToClose } from './useDragToClose';

export interface SheetProps {
  isVisible: boolean;
  /** The user asked to close: close button, backdrop, drag or Android's back button. */
  onClose: () => void;
  /** The sheet has left the screen, so another modal or a system picker can open. */
  onClosed?: () => void;
  /** Set by `useSheetRoute`. */
  isRoute?: boolean;
  title?: string;
  /** `content` fits and scrolls padded content. `tall` is a fixed, unpadded frame for a list. */
  size?: 'content' | 'tall';
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  content: { flexShrink: 1 },
  tall: { flexShrink: 1, height: 620 },
  scrollContent: { paddingHorizontal: layout.gutter, paddingBottom: 12 },
});

export function SheetModal({
  isVisible,
  onClose,
  onClosed,
  isRoute = false,
  title,
  size = 'content',
  footer,
  children,
  overlay,
}: SheetProps & { overlay?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const drag = useDragToClose(isVisible, onClose);
  const isIos = Platform.OS === 'ios';
  // A sheet route is already a native modal on iOS, which cannot present another while it appears.
  const hasNativeModal = !(isIos && isRoute);
  // On iOS, onModalHide fires before the native view controller has been dismissed.
  const closedHandler =
    isIos && hasNativeModal ? { onDismiss: onClosed } : { onModalHide: onClosed };

  return (
    <Modal
      accessibilityLabel={title ?? t('actions.more')}
      isVisible={isVisible}
      coverScreen={hasNativeModal}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durations.normal}
      animationOutTiming={durations.normal}
      backdropTransitionInTiming={durations.normal}
      backdropTransitionOutTiming={durations.normal}
      backdropColor={colors.black}
      backdropOpacity={0.6}
      statusBarTranslucent
      onBackButtonPress={() => onClose()}
      style={styles.modal}
      {...closedHandler}
    >
      <GestureHandlerRootView style={[styles.fill, { pointerEvents: isVisible ? 'auto' : 'none' }]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={{ flexGrow: 1, minHeight: insets.top + layout.gutter }}
          />
          <Animated.View style={[styles[size], drag.style]}>
            <View
              onAccessibilityEscape={() => onClose()}
              className="shrink grow rounded-t-sheet bg-surface"
              style={{ paddingBottom: insets.bottom + 12 }}
            >
              <GestureDetector gesture={drag.gesture}>
                <View collapsable={false} className="select-none pt-2">
                  <View className="h-1 w-10 self-center rounded-full bg-outline" />
                  <View className="flex-row items-center gap-2 py-1 pl-gutter pr-3">
                    <View className="flex-1">
                      {title ? (
                        <Text role="heading" variant="heading" className="py-2">
                          {title}
                        </Text>
                      ) : null}
                    </View>
                    <IconButton
                      icon="close"
                      color="muted"
                      label={t('actions.close')}
                      onPress={() => onClose()}
                    />
                  </View>
                </View>
              </GestureDetector>
              <BottomOverlayProvider height={0}>
                {size === 'tall' ? (
                  <View className="flex-1">{children}</View>
                ) : (
                  <FormScrollView
                    alwaysBounceVertical={false}
                    contentContainerStyle={styles.scrollContent}
                  >
                    {children}
                  </FormScrollView>
                )}
              </BottomOverlayProvider>
              {footer ? (
                <View className={clsx('gap-2 pt-2', size === 'tall' ? 'px-4' : 'px-gutter')}>
                  {footer}
                </View>
              ) : null}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
        {overlay}
      </GestureHandlerRootView>
    </Modal>
  );
}
