import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { Gradient, Icon, Touchable } from '#shared/components';
import { navigate, type TabName } from '#shared/navigation';
import { gradients, layout } from '#shared/theme';
import { TabButton } from './TabButton';

/** The distance from the bottom edge of the screen to the tab bar. */
export function getTabBarBottom(insets: EdgeInsets): number {
  return Math.max(insets.bottom, layout.tabBarMargin);
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('shell');
  const bottom = getTabBarBottom(insets);
  const middleIndex = state.routes.length / 2;

  const tabButtons = state.routes.map(({ key, name }, index) => (
    <TabButton
      key={key}
      name={name as TabName}
      isSelected={index === state.index}
      onPress={() => {
        // useScrollToTop listens to this event.
        const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
        if (!event.defaultPrevented) navigation.navigate(name);
      }}
    />
  ));

  return (
    <>
      <View
        className="pointer-events-none absolute inset-x-0 bottom-0"
        style={{ height: bottom + layout.tabBarHeight }}
      >
        <Gradient colors={gradients.backgroundFade} direction="down" />
      </View>
      <View
        className="absolute inset-x-gutter flex-row items-center rounded-full border border-glass bg-surface-high px-2"
        style={{ bottom, height: layout.tabBarHeight }}
      >
        <View role="tablist" className="flex-1 flex-row">
          {tabButtons.slice(0, middleIndex)}
        </View>
        <Touchable
          aria-label={t('tabs.Create')}
          className="mx-2 size-12 items-center justify-center overflow-hidden rounded-full"
          onPress={() => navigate('CreateMenu')}
        >
          <Gradient />
          <Icon name="add" size={28} color="onAccent" />
        </Touchable>
        <View role="tablist" className="flex-1 flex-row">
          {tabButtons.slice(middleIndex)}
        </View>
      </View>
    </>
  );
}
