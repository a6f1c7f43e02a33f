import { MAX_DURATION_SEC } from '@afterglow/contract/media';
import type { PostKind } from '@afterglow/contract/posts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Screen, Text } from '#shared/components';
import { formatDuration } from '#shared/format';
import type { DraftItems } from '../hooks/useDraftItems';
import { getKeptRange, isTooLong, type DraftItem } from '../services/draft';
import { ItemActions } from './ItemActions';
import { ItemStrip } from './ItemStrip';
import { PhotoPreview } from './PhotoPreview';
import { VideoTrimmer } from './VideoTrimmer';

interface MediaStepProps {
  kind: PostKind;
  draft: DraftItems;
  item: DraftItem;
  header: ReactNode;
  onNext: () => void;
}

export function MediaStep({ kind, draft, item, header, onNext }: MediaStepProps): ReactElement {
  const { t } = useTranslation('composer');
  const limit = formatDuration(MAX_DURATION_SEC[kind]);
  const tooLongItem = [item, ...draft.items].find(candidate => isTooLong(candidate, kind));
  const overlay = <ItemActions draft={draft} item={item} />;

  function trimToLimit(target: DraftItem): void {
    const { startSec } = getKeptRange(target);
    draft.updateItem(target, { trim: { startSec, endSec: startSec + MAX_DURATION_SEC[kind] } });
    draft.selectItem(target);
  }

  function getHint(): string {
    if (tooLongItem) return t('trim.tooLong', { limit });
    if (item.durationSec !== null) return t('trim.hint');
    return draft.items.length > 1 ? t('items.reorderHint') : '';
  }

  // Its height is the same on both sides of the limit, so the trim bar stays still during a drag.
  const footer = (
    <View className="gap-2 px-gutter">
      <Text
        role={tooLongItem ? 'alert' : undefined}
        variant="caption"
        color={tooLongItem ? 'danger' : 'muted'}
        className="text-center"
      >
        {getHint()}
      </Text>
      <View className="flex-row gap-2">
        {tooLongItem && (
          <Button
            label={t('trim.fit', { limit })}
            variant="glass"
            onPress={() => trimToLimit(tooLongItem)}
          />
        )}
        <Button
          label={t('next')}
          disabled={tooLongItem !== undefined}
          className="flex-1"
          onPress={onNext}
        />
      </View>
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <View className="flex-1 gap-3">
        {item.kind === 'video' ? (
          <VideoTrimmer
            key={item.id}
            item={item}
            isTooLong={isTooLong(item, kind)}
            overlay={overlay}
            onChange={changes => draft.updateItem(item, changes)}
          />
        ) : (
          <PhotoPreview key={item.id} item={item} overlay={overlay} />
        )}
        {kind === 'post' && <ItemStrip draft={draft} />}
      </View>
    </Screen>
  );
}
