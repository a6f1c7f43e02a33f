import { View } from 'react-native';
import type { AppFeature } from '#shared/feature';

export const profileFeature: AppFeature = { tabs: { Profile: { getComponent: () => View } } };
