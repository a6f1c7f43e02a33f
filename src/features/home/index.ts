import { View } from 'react-native';
import type { AppFeature } from '#shared/feature';

export const homeFeature: AppFeature = { tabs: { Home: { getComponent: () => View } } };
