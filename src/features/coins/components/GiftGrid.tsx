import type { Gift } from '@afterglow/contract/coins';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Skeleton, SkeletonGroup, Text, Touchable } from '#shared/components';
import { CoinAmount } from './CoinAmount';
import { getGiftDesign, getGiftName } from './giftDesigns';

const SKELETON_TILE_COUNT = 8;
const ARTWORK_WIDTH_FRACTION = 0.15;
const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1.3;

interface GiftGridProps {
  gifts: Gift[];
  selectedGiftId: string | undefined;
  onSelect: (gift: Gift) => void;
}

export function GiftGrid({ gifts, selectedGiftId, onSelect }: GiftGridProps): ReactElement {
  const { t } = useTranslation('coins');
  const { width, fontScale } = useWindowDimensions();
  const columnClassName = fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS ? 'w-1/2' : 'w-1/4';

  return (
    <View role="radiogroup" aria-label={t('sheet.title')} className="-mx-1 flex-row flex-wrap">
      {gifts.map(gift => {
        const { Artwork } = getGiftDesign(gift);
        const isSelected = gift.id === selectedGiftId;
        const name = getGiftName(gift);
        const price = t('coinCount', { count: gift.coinPrice });
        return (
          <View key={gift.id} className={clsx('p-1', columnClassName)}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              aria-label={`${name}, ${price}`}
              onPress={() => onSelect(gift)}
              className={clsx(
                'items-center rounded-card border-2 py-2',
                isSelected ? 'border-accent bg-accent-soft' : 'border-transparent bg-glass',
              )}
            >
              <Artwork size={width * ARTWORK_WIDTH_FRACTION} />
              <Text
                variant="small"
                color={isSelected ? 'foreground' : 'secondary'}
                numberOfLines={1}
                className="pt-1"
              >
                {name}
              </Text>
              <CoinAmount coins={gift.coinPrice} />
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

export function GiftGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="-mx-1 flex-row flex-wrap">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} className="w-1/4 p-1">
          <Skeleton className="h-28" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
