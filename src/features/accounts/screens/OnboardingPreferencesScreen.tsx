import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, InterestPicker, SectionLabel } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { InterestCountStatus } from '../components/InterestCountStatus';
import { NotificationPreferences } from '../components/NotificationPreferences';
import { OnboardingLayout } from '../components/OnboardingLayout';
import { PrivacyPreferences } from '../components/PrivacyPreferences';
import { useCompleteOnboarding } from '../hooks/useCompleteOnboarding';
import { mergePreferences, type PreferenceChanges } from '../services/preferences';
import {
  selectMissingInterestCount,
  setOnboardingInterests,
  useOnboardingStore,
} from '../store/onboardingStore';

function changeDraftPreferences(changes: PreferenceChanges): void {
  useOnboardingStore.setState(draft => mergePreferences(draft, changes));
}

export function OnboardingPreferencesScreen({
  navigation,
}: ScreenProps<'OnboardingPreferences'>): ReactElement {
  const { t } = useTranslation('accounts');
  const draft = useOnboardingStore();
  const missingInterestCount = selectMissingInterestCount(draft);
  // Fixed on entry, so that the picker does not disappear when the last interest is chosen.
  const [hasInterestPicker] = useState(missingInterestCount > 0);
  const completion = useCompleteOnboarding(() => navigation.popToTop());

  const footer = (
    <>
      <InterestCountStatus missingCount={missingInterestCount} />
      <Button
        label={t('onboarding.finish')}
        size="large"
        disabled={missingInterestCount > 0}
        isLoading={completion.isPending}
        onPress={() => completion.mutate(draft)}
      />
    </>
  );

  return (
    <OnboardingLayout step="preferences" footer={footer}>
      {hasInterestPicker && (
        <View className="pb-4">
          <SectionLabel label={t('onboarding.preferences.interests')} />
          <InterestPicker value={draft.interests} onChange={setOnboardingInterests} />
        </View>
      )}
      <SectionLabel label={t('onboarding.preferences.privacy')} />
      <PrivacyPreferences value={draft} onChange={changeDraftPreferences} />
      <SectionLabel label={t('onboarding.preferences.notifications')} className="mt-4" />
      <NotificationPreferences value={draft} onChange={changeDraftPreferences} />
    </OnboardingLayout>
  );
}
