import { DATA_CATEGORIES, type DataCategoryName } from '@afterglow/contract/legal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, Touchable, type IconName } from '#shared/components';
import { getLanguage } from '#shared/i18n';

const CATEGORY_ICONS: Record<DataCategoryName, IconName> = {
  account: 'person-outline',
  devices: 'phone-portrait-outline',
  content: 'images-outline',
  activity: 'heart-outline',
  lives: 'radio-outline',
  companion: 'sparkles-outline',
  coins: 'gift-outline',
  reports: 'flag-outline',
  exports: 'download-outline',
};
const DETAIL_FIELDS = ['purpose', 'retention'] as const;

export function DataCategoryCard({ name }: { name: DataCategoryName }): ReactElement {
  const { t } = useTranslation('settings');
  const [isExpanded, setIsExpanded] = useState(name === 'account');
  const category = DATA_CATEGORIES[getLanguage()][name];

  return (
    <Card padding="rows" className="mb-2">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3"
      >
        <Icon name={CATEGORY_ICONS[name]} size={20} color="accent" />
        <Text variant="bodyStrong" className="flex-1 text-left">
          {category.title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
      </Touchable>
      {isExpanded && (
        <View className="gap-3 pb-3">
          <Text color="secondary">{category.contents}</Text>
          {DETAIL_FIELDS.map(field => (
            <View key={field} className="gap-1">
              <Text variant="overline" color="muted">
                {t(`data.${field}`)}
              </Text>
              <Text color="secondary">{category[field]}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
