import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Presentation, ScreenDefinition, TabDefinition } from '#shared/feature';
import type { RouteName, TabName } from '#shared/navigation';
import type { SessionPhase } from '#shared/session';
import { colors } from '#shared/theme';
import { FEATURES } from '../features';

// Only sheets use a native modal presentation: iOS cannot push a card on top of one.
export const PRESENTATION_OPTIONS: Record<Presentation, NativeStackNavigationOptions> = {
  card: {},
  modal: { animation: 'slide_from_bottom', gestureEnabled: false },
  // iOS 26 starts the back swipe anywhere, which would capture story swipes and seek bars.
  fullScreen: { animation: 'fade', fullScreenGestureEnabled: false },
  sheet: {
    presentation: 'transparentModal',
    animation: 'none',
    contentStyle: { backgroundColor: colors.transparent },
  },
};

export function listScreens(phase: SessionPhase): [RouteName, ScreenDefinition<RouteName>][] {
  const screens = FEATURES.flatMap(
    feature => Object.entries(feature.screens ?? {}) as [RouteName, ScreenDefinition<RouteName>][],
  );
  return screens.filter(([, { phases = ['member'] }]) => phases.includes(phase));
}

export function getTabDefinition(name: TabName): TabDefinition {
  const definition = FEATURES.find(feature => feature.tabs?.[name])?.tabs?.[name];
  if (!definition) throw new Error(`No feature defines the tab "${name}".`);
  return definition;
}
