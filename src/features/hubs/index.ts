import { View } from 'react-native';
import type { AppFeature } from '#shared/feature';

export const hubsFeature: AppFeature = { tabs: { Hubs: { getComponent: () => View } } };
