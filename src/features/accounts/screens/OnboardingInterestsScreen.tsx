import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InterestPicker } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { InterestCountStatus } from '../components/InterestCountStatus';
import { OnboardingLayout } from '../components/OnboardingLayout';
import {
  selectMissingInterestCount,
  setOnboardingInterests,
  useOnboardingStore,
} from '../store/onboardingStore';

export function OnboardingInterestsScreen({
  navigation,
}: ScreenProps<'OnboardingInterests'>): ReactElement {
  const { t } = useTranslation();
  const interests = useOnboardingStore(draft => draft.interests);
  const missingInterestCount = useOnboardingStore(selectMissingInterestCount);

  const footer = (
    <>
      <InterestCountStatus missingCount={missingInterestCount} />
      <Button
        label={t('actions.continue')}
        size="large"
        variant={missingInterestCount > 0 ? 'glass' : 'gradient'}
        onPress={() => navigation.navigate('OnboardingPreferences')}
      />
    </>
  );

  return (
    <OnboardingLayout step="interests" footer={footer}>
      <InterestPicker value={interests} onChange={setOnboardingInterests} />
    </OnboardingLayout>
  );
}
