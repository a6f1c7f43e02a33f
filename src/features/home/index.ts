import type { AppFeature } from '#shared/feature';
import { HomeScreen } from './screens/HomeScreen';

export const homeFeature: AppFeature = { tabs: { Home: { getComponent: () => HomeScreen } } };
