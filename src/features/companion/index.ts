import type { AppFeature } from '#shared/feature';
import { CompanionScreen } from './screens/CompanionScreen';

export const companionFeature: AppFeature = {
  screens: { Companion: { getComponent: () => CompanionScreen } },
};
