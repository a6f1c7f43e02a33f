import type { AppFeature } from '#shared/feature';
import { LocaleSync } from './components/LocaleSync';
import { AccountDeletedScreen } from './screens/AccountDeletedScreen';
import { AccountSuspendedScreen } from './screens/AccountSuspendedScreen';
import { CodeEntryScreen } from './screens/CodeEntryScreen';
import { EmailEntryScreen } from './screens/EmailEntryScreen';
import { LegalScreen } from './screens/LegalScreen';
import { OnboardingIdentityScreen } from './screens/OnboardingIdentityScreen';
import { OnboardingInterestsScreen } from './screens/OnboardingInterestsScreen';
import { OnboardingPreferencesScreen } from './screens/OnboardingPreferencesScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';
import { preferencesHandler } from './services/preferences';

export { CodeForm } from './components/CodeForm';
export { EmailStep } from './components/EmailStep';
export { InterestCountStatus } from './components/InterestCountStatus';
export { NotificationPreferences } from './components/NotificationPreferences';
export { PrivacyPreferences } from './components/PrivacyPreferences';
export { StepHeading } from './components/StepHeading';
export { useHandleAvailability } from './hooks/useHandleAvailability';
export { usePreferences } from './hooks/usePreferences';
export { confirmSignOut } from './services/confirmSignOut';
export { updatePreferences, type PreferenceChanges } from './services/preferences';

export const accountsFeature: AppFeature = {
  screens: {
    Welcome: { getComponent: () => WelcomeScreen, phases: ['signedOut'] },
    EmailEntry: { getComponent: () => EmailEntryScreen, phases: ['signedOut'] },
    CodeEntry: { getComponent: () => CodeEntryScreen, phases: ['signedOut'] },
    OnboardingIdentity: { getComponent: () => OnboardingIdentityScreen, phases: ['onboarding'] },
    OnboardingInterests: { getComponent: () => OnboardingInterestsScreen, phases: ['onboarding'] },
    OnboardingPreferences: {
      getComponent: () => OnboardingPreferencesScreen,
      phases: ['onboarding'],
    },
    AccountSuspended: { getComponent: () => AccountSuspendedScreen, phases: ['suspended'] },
    AccountDeleted: { getComponent: () => AccountDeletedScreen, phases: ['deleted'] },
    Legal: { getComponent: () => LegalScreen, phases: ['signedOut', 'suspended', 'member'] },
  },
  Runtime: LocaleSync,
  outboxHandlers: [preferencesHandler],
};
