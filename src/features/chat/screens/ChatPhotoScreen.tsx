import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MediaImage } from '#features/media';
import { Screen, ScreenHeader } from '#shared/components';
import { formatDateTime } from '#shared/format';
import type { ScreenProps } from '#shared/navigation';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the scaled picture covering a frame of `frameLength` on one axis. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ChatPhotoScreen({ route }: ScreenProps<'ChatPhoto'>): ReactElement {
  const { url, authorName, createdAt } = route.params;
  const { t } = useTranslation('chat');
  const frameSize = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      offset.set({
        x: clampOffset(offset.get().x + changeX, frameSize.get().width, scale.get()),
        y: clampOffset(offset.get().y + changeY, frameSize.get().height, scale.get()),
      }),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, frameSize.get().width, scale.get()) },
      { translateY: clampOffset(offset.get().y, frameSize.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <Screen
      header={
        <ScreenHeader leading="close" title={authorName} subtitle={formatDateTime(createdAt)} />
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden bg-background-deep"
          onLayout={event =>
            frameSize.set({
              width: event.nativeEvent.layout.width,
              height: event.nativeEvent.layout.height,
            })
          }
        >
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <MediaImage url={url} fit="contain" label={t('photo.from', { name: authorName })} />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}
