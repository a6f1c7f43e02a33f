import type { AppFeature } from '#shared/feature';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { OwnProfileScreen } from './screens/OwnProfileScreen';
import { UserProfileScreen } from './screens/UserProfileScreen';

export const profileFeature: AppFeature = {
  tabs: { Profile: { getComponent: () => OwnProfileScreen } },
  screens: {
    UserProfile: { getComponent: () => UserProfileScreen },
    EditProfile: { getComponent: () => EditProfileScreen, presentation: 'modal' },
  },
};
