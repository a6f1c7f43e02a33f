import type { TagResult } from '@afterglow/contract/discover';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '#shared/components';
import { formatCount } from '#shared/format';
import { useAppNavigation } from '#shared/navigation';

export function TagRow({ tag }: { tag: TagResult }): ReactElement {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.push('TagPosts', { tag: tag.name })}
      className="flex-row items-center gap-3 py-2"
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-accent-soft">
        <Icon name="pricetag" size={20} color="accent" />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1} className="text-left">
          #{tag.name}
        </Text>
        <Text variant="caption" color="muted">
          {t('postCount', { count: tag.postCount, value: formatCount(tag.postCount) })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}
