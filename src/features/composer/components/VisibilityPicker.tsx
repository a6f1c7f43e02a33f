import { postVisibilitySchema, type PostVisibility } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreferences } from '#features/accounts';
import { Card, OptionGroup, Text } from '#shared/components';

const VISIBILITY_ICONS = { public: 'globe-outline', followers: 'people-outline' } as const;

interface VisibilityPickerProps {
  value: PostVisibility;
  onChange: (visibility: PostVisibility) => void;
}

export function VisibilityPicker({ value, onChange }: VisibilityPickerProps): ReactElement {
  const { t } = useTranslation('composer');
  const { isPrivate } = usePreferences();
  const options = postVisibilitySchema.options.map(visibility => ({
    value: visibility,
    icon: VISIBILITY_ICONS[visibility],
    label: t(`visibility.${visibility}.label`),
    description: t(`visibility.${visibility}.description`),
  }));
  return (
    <View className="gap-2">
      <Text variant="overline" color="secondary">
        {t('visibility.label')}
      </Text>
      <Card padding="rows">
        <OptionGroup
          label={t('visibility.label')}
          options={options}
          value={value}
          onChange={onChange}
        />
      </Card>
      {isPrivate && value === 'public' && (
        <Text variant="caption" color="muted">
          {t('visibility.privateAccountNotice')}
        </Text>
      )}
    </View>
  );
}
