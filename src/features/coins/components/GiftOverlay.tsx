import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useGiftBursts } from '../hooks/useGiftBursts';
import { GiftBanner } from './GiftBanner';
import { getGiftName } from './giftDesigns';
import { GiftPlayer } from './GiftPlayer';

const BACKLOG_BURST_COUNT = 3;
const MIN_HEIGHT_FOR_TWO_BANNERS = 700;

/** Fills its parent and plays the room's gifts, one burst at a time. Touches pass through it. */
export function GiftOverlay({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation('coins');
  const { bursts, finishPlayingBurst } = useGiftBursts(sessionId);
  const bannerCount = useWindowDimensions().height < MIN_HEIGHT_FOR_TWO_BANNERS ? 1 : 2;
  const [playingBurst] = bursts;

  const announcement =
    playingBurst &&
    t('overlay.announcement', {
      name: playingBurst.sender.displayName,
      gift: getGiftName(playingBurst.gift),
    });
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  if (!playingBurst) return null;
  return (
    <View
      testID="gift-overlay"
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: 'none' }}
    >
      <View className="absolute inset-x-0 top-0 h-2/3 items-center justify-center">
        <GiftPlayer
          key={`${playingBurst.id}:${playingBurst.replayCount}`}
          gift={playingBurst.gift}
          hasBacklog={bursts.length >= BACKLOG_BURST_COUNT}
          onFinish={finishPlayingBurst}
        />
      </View>
      <View className="absolute inset-x-4 top-1/2 gap-2 pt-2">
        {bursts.slice(0, bannerCount).map(burst => (
          <GiftBanner key={burst.id} burst={burst} />
        ))}
      </View>
    </View>
  );
}
