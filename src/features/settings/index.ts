import type { AppFeature } from '#shared/feature';
import { TrackingConsentSync } from './components/TrackingConsentSync';
import { ChangeEmailScreen } from './screens/ChangeEmailScreen';
import { ConfirmEmailScreen } from './screens/ConfirmEmailScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DevicesScreen } from './screens/DevicesScreen';
import { EditInterestsScreen } from './screens/EditInterestsScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { PrivacySettingsScreen } from './screens/PrivacySettingsScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { YourDataScreen } from './screens/YourDataScreen';

export const settingsFeature: AppFeature = {
  screens: {
    ChangeEmail: { getComponent: () => ChangeEmailScreen },
    ConfirmEmail: { getComponent: () => ConfirmEmailScreen },
    DeleteAccount: { getComponent: () => DeleteAccountScreen, phases: ['member', 'suspended'] },
    Devices: { getComponent: () => DevicesScreen },
    EditInterests: { getComponent: () => EditInterestsScreen },
    NotificationSettings: { getComponent: () => NotificationSettingsScreen },
    PrivacySettings: { getComponent: () => PrivacySettingsScreen },
    Settings: { getComponent: () => SettingsScreen },
    YourData: { getComponent: () => YourDataScreen, phases: ['member', 'suspended'] },
  },
  Runtime: TrackingConsentSync,
};
