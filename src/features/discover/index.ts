import type { AppFeature } from '#shared/feature';
import { DiscoverScreen } from './screens/DiscoverScreen';
import { SuggestedPeopleScreen } from './screens/SuggestedPeopleScreen';

export const discoverFeature: AppFeature = {
  tabs: { Discover: { getComponent: () => DiscoverScreen } },
  screens: { SuggestedPeople: { getComponent: () => SuggestedPeopleScreen } },
};
