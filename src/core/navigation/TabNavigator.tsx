import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabName, TabParams } from '#shared/navigation';
import { layout } from '#shared/theme';
import { ErrorBoundary } from '../ErrorBoundary';
import { BottomBarLayout } from './BottomBarLayout';
import { getTabDefinition } from './screenRegistry';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const TAB_NAMES: TabName[] = ['Home', 'Discover', 'Hubs', 'Profile'];

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <BottomBarLayout offset={layout.tabBarHeight + layout.tabBarMargin}>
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
