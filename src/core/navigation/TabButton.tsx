import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Touchable } from '#shared/components';
import type { TabName } from '#shared/navigation';
import { getTabDefinition } from './screenRegistry';

const TAB_ICONS = { Home: 'home', Discover: 'compass', Hubs: 'people', Profile: 'person' } as const;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const { useBadgeCount = () => 0 } = getTabDefinition(name);
  const badgeCount = useBadgeCount();
  const label = t(`tabs.${name}`);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('common:badgeLabel', { label, count: badgeCount }) : label}
      className="h-14 flex-1 items-center justify-center rounded-full"
      onPress={onPress}
    >
      <View
        className={clsx(
          'size-touch items-center justify-center rounded-full',
          isSelected ? 'bg-accent-soft' : 'bg-transparent',
        )}
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          color={isSelected ? 'accent' : 'muted'}
        />
        <Badge count={badgeCount} className="absolute -top-0.5 left-6" />
      </View>
    </Touchable>
  );
}
