import { MAX_DISPLAY_NAME_CHARACTERS, onboardingSchema } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, FormField, useZodForm } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { OnboardingLayout } from '../components/OnboardingLayout';
import { useHandleAvailability } from '../hooks/useHandleAvailability';
import { useOnboardingStore } from '../store/onboardingStore';

const identitySchema = onboardingSchema.pick({ displayName: true, handle: true });

export function OnboardingIdentityScreen({
  navigation,
}: ScreenProps<'OnboardingIdentity'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { displayName, handle } = useOnboardingStore.getState();
  const form = useZodForm(identitySchema, { defaultValues: { displayName, handle } });
  const handleAvailability = useHandleAvailability(form.watch('handle'));

  const submitForm = form.handleSubmit(identity => {
    if (handleAvailability.isTaken) return form.setFocus('handle');
    useOnboardingStore.setState(identity);
    Keyboard.dismiss();
    navigation.navigate('OnboardingInterests');
  });

  return (
    <OnboardingLayout
      step="identity"
      footer={<Button label={t('common:actions.continue')} size="large" onPress={submitForm} />}
    >
      <FormField
        control={form.control}
        name="displayName"
        label={t('onboarding.identity.displayName')}
        maxCharacters={MAX_DISPLAY_NAME_CHARACTERS}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <FormField
        {...handleAvailability.fieldProps}
        control={form.control}
        name="handle"
        className="mt-2"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </OnboardingLayout>
  );
}
