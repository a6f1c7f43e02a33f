import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabName, TabParams } from '#shared/navigation';
import { layout } from '#shared/theme';
import { ErrorBoundary } from '../ErrorBoundary';
import { BottomBarLayout } from './BottomBarLayout';
import { getTabDefinition } from './screenRegistry';
import { getTabBarBottom, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const TAB_NAMES: TabName[] = ['Home', 'Discover', 'Hubs', 'Profile'];

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarOffset = getTabBarBottom(insets) + layout.tabBarHeight - insets.bottom;
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <BottomBarLayout offset={tabBarOffset}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </BottomBarLayout>
      )}
    >
      {TAB_NAMES.map(name => (
        <Tab.Screen key={name} name={name} getComponent={getTabDefinition(name).getComponent} />
      ))}
    </Tab.Navigator>
  );
}
