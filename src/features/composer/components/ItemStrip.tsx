import { MAX_POST_MEDIA_COUNT } from '@afterglow/contract/posts';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { IconButton, showActionSheet } from '#shared/components';
import { layout } from '#shared/theme';
import type { DraftItems } from '../hooks/useDraftItems';
import { isTooLong } from '../services/draft';
import { listMediaSources } from '../services/mediaSources';
import { ItemTile, TILE_SIZE, type TileDrag } from './ItemTile';

/** The items of a post. A tap selects one, and a long press drags it to a new position. */
export function ItemStrip({ draft }: { draft: DraftItems }): ReactElement {
  const { t } = useTranslation('composer');
  const { items, selectedItem } = draft;
  const scrollRef = useRef<ScrollView>(null);
  const drag = useSharedValue<TileDrag | null>(null);
  const selectedIndex = items.findIndex(item => item === selectedItem);
  const remainingCount = MAX_POST_MEDIA_COUNT - items.length;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 2) * TILE_SIZE });
  }, [selectedIndex]);

  return (
    <View className="flex-row items-center">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: layout.gutter }}
      >
        <View role="tablist" className="flex-row py-1">
          {items.map((item, index) => (
            <ItemTile
              key={item.id}
              item={item}
              index={index}
              label={t(item.kind === 'video' ? 'items.video' : 'items.photo', {
                position: index + 1,
                total: items.length,
              })}
              isSelected={item === selectedItem}
              isTooLong={isTooLong(item, 'post')}
              drag={drag}
              onSelect={() => draft.selectItem(item)}
              onDrop={offset => {
                draft.shiftItem(item, offset);
                drag.set(null);
              }}
            />
          ))}
        </View>
      </ScrollView>
      {remainingCount > 0 && (
        <IconButton
          icon="add"
          label={t('items.add')}
          variant="glass"
          className="ml-2 mr-gutter"
          onPress={() =>
            showActionSheet({
              title: t('items.remaining', { count: remainingCount }),
              actions: listMediaSources('post', remainingCount, draft.addItems),
            })
          }
        />
      )}
    </View>
  );
}
