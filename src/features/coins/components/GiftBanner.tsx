import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Avatar, Text } from '#shared/components';
import { formatNumber } from '#shared/format';
import { durations } from '#shared/theme';
import type { GiftBurst } from '../services/burstQueue';
import { getGiftDesign, getGiftName } from './giftDesigns';

const ENTRY_DISTANCE = 60;

/** Names the sender and counts the burst. Reanimated skips these transitions under reduced motion. */
export const GiftBanner = memo(function GiftBanner({ burst }: { burst: GiftBurst }): ReactElement {
  const { t } = useTranslation('coins');
  const { sender, senderIds, gift, count } = burst;
  const { Artwork } = getGiftDesign(gift);
  const entryProgress = useSharedValue(0);
  const countScale = useSharedValue(1);

  useEffect(() => {
    entryProgress.set(withTiming(1, { duration: durations.normal }));
  }, [entryProgress]);

  useEffect(() => {
    countScale.set(
      withSequence(
        withTiming(1.4, { duration: durations.fast }),
        withTiming(1, { duration: durations.normal }),
      ),
    );
  }, [count, countScale]);

  const entryStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [{ translateX: (entryProgress.get() - 1) * ENTRY_DISTANCE }],
  }));
  const countStyle = useAnimatedStyle(() => ({ transform: [{ scale: countScale.get() }] }));

  return (
    <Animated.View style={entryStyle}>
      <View accessible className="flex-row items-center gap-2">
        <View className="max-w-56 shrink flex-row items-center gap-2 rounded-full border border-outline bg-surface-high py-1 pl-1 pr-3">
          <Avatar user={sender} size={36} />
          <View className="shrink">
            <Text variant="label" numberOfLines={1} className="text-left">
              {sender.displayName}
            </Text>
            <Text variant="small" color="secondary" numberOfLines={1}>
              {senderIds.length > 1
                ? t('overlay.otherSenders', { count: senderIds.length - 1 })
                : t('overlay.sent', { gift: getGiftName(gift) })}
            </Text>
          </View>
          <View>
            <Artwork size={34} />
          </View>
        </View>
        {count > 1 && (
          <Animated.View style={countStyle}>
            <View className="rounded-full bg-scrim px-2">
              <Text variant="title" color="coin">
                ×{formatNumber(count)}
              </Text>
            </View>
          </Animated.View>
        )}
      </View>
    </Animated.View>
  );
});
