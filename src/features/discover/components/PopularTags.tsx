import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, SectionLabel } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { usePopularTags } from '../hooks/useDiscoverQueries';

export function PopularTags(): ReactElement | null {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const { data: tags = [] } = usePopularTags();
  if (tags.length === 0) return null;
  return (
    <View>
      <SectionLabel label={t('popularTags')} />
      <View className="flex-row flex-wrap gap-x-2">
        {tags.map(({ name }) => (
          <Chip
            key={name}
            label={`#${name}`}
            onPress={() => navigation.push('TagPosts', { tag: name })}
          />
        ))}
      </View>
    </View>
  );
}
