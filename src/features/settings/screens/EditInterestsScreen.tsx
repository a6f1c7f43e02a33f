import { MIN_INTEREST_COUNT } from '@afterglow/contract/accounts';
import type { Interest } from '@afterglow/contract/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InterestCountStatus, updatePreferences, usePreferences } from '#features/accounts';
import {
  Button,
  InterestPicker,
  Screen,
  ScreenHeader,
  Text,
  useDiscardConfirmation,
} from '#shared/components';
import type { ScreenProps } from '#shared/navigation';

/** Saves each valid selection at once, like the other preferences. */
export function EditInterestsScreen({ navigation }: ScreenProps<'EditInterests'>): ReactElement {
  const { t } = useTranslation(['settings', 'accounts', 'common']);
  const [selection, setSelection] = useState(usePreferences().interests);
  const missingCount = Math.max(0, MIN_INTEREST_COUNT - selection.length);
  useDiscardConfirmation(missingCount > 0);

  function changeSelection(interests: Interest[]): void {
    setSelection(interests);
    if (interests.length >= MIN_INTEREST_COUNT) updatePreferences({ interests });
  }

  const footer = (
    <>
      <InterestCountStatus missingCount={missingCount} />
      <Button
        label={t('common:actions.done')}
        size="large"
        disabled={missingCount > 0}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <Screen isScrollable header={<ScreenHeader title={t('interests.title')} />} footer={footer}>
      <Text color="secondary" className="pb-4">
        {t('accounts:onboarding.interests.description')}
      </Text>
      <InterestPicker value={selection} onChange={changeSelection} />
    </Screen>
  );
}
