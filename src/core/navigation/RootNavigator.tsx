import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { flushDeferredNavigation, navigationRef, type RouteParams } from '#shared/navigation';
import { selectSessionPhase, useSession } from '#shared/session';
import { colors } from '#shared/theme';
import { ErrorBoundary } from '../ErrorBoundary';
import { FEATURES } from '../features';
import { BottomBarLayout } from './BottomBarLayout';
import { listScreens, PRESENTATION_OPTIONS } from './screenRegistry';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

/** Each session phase has its own stack, which opens on the first screen listed for it. */
export function RootNavigator(): ReactElement {
  const phase = useSession(selectSessionPhase);
  const userId = useSession(state => state.user?.id);
  const isMember = phase === 'member';

  return (
    <NavigationContainer
      key={`${phase}:${userId}`}
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={flushDeferredNavigation}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isMember && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {listScreens(phase).map(([name, { getComponent, presentation = 'card' }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={PRESENTATION_OPTIONS[presentation]}
            layout={({ navigation, children }) => (
              <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
                {isMember && presentation === 'card' ? (
                  <BottomBarLayout>{children}</BottomBarLayout>
                ) : (
                  children
                )}
              </ErrorBoundary>
            )}
          />
        ))}
      </Stack.Navigator>
      {isMember && FEATURES.map(({ Runtime }, index) => Runtime && <Runtime key={index} />)}
    </NavigationContainer>
  );
}
