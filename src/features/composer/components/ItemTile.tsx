import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text, Touchable, triggerHaptic } from '#shared/components';
import { formatDuration } from '#shared/format';
import { durations } from '#shared/theme';
import { getKeptDuration, type DraftItem } from '../services/draft';
import { ItemThumbnail } from './ItemThumbnail';

export const TILE_SIZE = 64;
const LONG_PRESS_MS = 250;

export interface TileDrag {
  index: number;
  translationX: number;
}

interface ItemTileProps {
  item: DraftItem;
  index: number;
  label: string;
  isSelected: boolean;
  isTooLong: boolean;
  drag: SharedValue<TileDrag | null>;
  onSelect: () => void;
  onDrop: (offset: number) => void;
}

/** How far the tile at `index` moves aside for the dragged tile. */
function getDisplacement(index: number, drag: TileDrag): number {
  'worklet';
  const targetIndex = drag.index + Math.round(drag.translationX / TILE_SIZE);
  if (index > drag.index && index <= targetIndex) return -TILE_SIZE;
  return index < drag.index && index >= targetIndex ? TILE_SIZE : 0;
}

export function ItemTile({
  item,
  index,
  label,
  isSelected,
  isTooLong,
  drag,
  onSelect,
  onDrop,
}: ItemTileProps): ReactElement {
  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      drag.set({ index, translationX: 0 });
      scheduleOnRN(triggerHaptic, 'selection');
    })
    .onUpdate(({ translationX }) => {
      drag.set({ index, translationX });
    })
    .onEnd(({ translationX }) => {
      scheduleOnRN(onDrop, Math.round(translationX / TILE_SIZE));
    });

  const dragStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    if (currentDrag?.index === index) {
      return { zIndex: 1, transform: [{ translateX: currentDrag.translationX }, { scale: 1.1 }] };
    }
    const translateX = currentDrag
      ? withTiming(getDisplacement(index, currentDrag), { duration: durations.fast })
      : 0;
    return { zIndex: 0, transform: [{ translateX }, { scale: 1 }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <Animated.View style={dragStyle}>
        <Touchable
          role="tab"
          aria-label={label}
          aria-selected={isSelected}
          className={clsx(
            'rounded-field border-2 p-0.5',
            isSelected ? 'border-accent' : 'border-transparent',
          )}
          style={{ width: TILE_SIZE, height: TILE_SIZE }}
          onPress={onSelect}
        >
          <ItemThumbnail item={item} uri={item.uri} className="flex-1" />
          {item.durationSec !== null && (
            <View
              className={clsx(
                'absolute bottom-1 right-1 rounded-full px-1',
                isTooLong ? 'bg-danger' : 'bg-scrim',
              )}
            >
              <Text
                variant="small"
                color={isTooLong ? 'onAccent' : 'white'}
                allowFontScaling={false}
              >
                {formatDuration(getKeptDuration(item))}
              </Text>
            </View>
          )}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}
