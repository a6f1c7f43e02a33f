import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Screen, Text } from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import type { PostForm } from '../hooks/usePostForm';
import type { DraftItem } from '../services/draft';
import { CaptionField } from './CaptionField';
import { ItemThumbnail } from './ItemThumbnail';
import { VisibilityPicker } from './VisibilityPicker';

interface DetailsStepProps {
  items: DraftItem[];
  form: PostForm;
  header: ReactNode;
  isSharing: boolean;
  onShare: () => void;
}

export function DetailsStep({
  items,
  form,
  header,
  isSharing,
  onShare,
}: DetailsStepProps): ReactElement {
  const { t } = useTranslation(['composer', 'common']);
  const isOnline = useIsOnline();
  const caption = useController({ control: form.control, name: 'caption' });
  const visibility = useController({ control: form.control, name: 'visibility' });
  const [coverItem] = items;

  const cover = coverItem && (
    <View className="-mr-1 ml-2">
      <ItemThumbnail item={coverItem} uri={coverItem.uri} className="h-[104px] w-[72px]" />
      {items.length > 1 && <Badge count={items.length} className="absolute right-1 top-1" />}
    </View>
  );

  // Share scrolls with the form: as a footer it would cover the suggestions above the keyboard.
  return (
    <Screen isScrollable header={header}>
      <View className="grow gap-4 pt-2">
        <CaptionField
          value={caption.field.value}
          error={caption.fieldState.error?.message}
          trailing={cover}
          onChangeText={caption.field.onChange}
        />
        <VisibilityPicker value={visibility.field.value} onChange={visibility.field.onChange} />
        <View className="mt-auto gap-2">
          {!isOnline && (
            <Text variant="caption" color="muted" className="text-center">
              {t('offlineNotice')}
            </Text>
          )}
          <Button
            label={t('common:actions.share')}

            isLoading={isSharing}
            disabled={caption.fieldState.invalid}
            onPress={onShare}
          />
        </View>
      </View>
    </Screen>
  );
}
