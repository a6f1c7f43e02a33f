import { View } from 'react-native';
import type { AppFeature } from '#shared/feature';

export const discoverFeature: AppFeature = { tabs: { Discover: { getComponent: () => View } } };
