import { requestCodeSchema } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Screen, ScreenHeader, useZodForm } from '#shared/components';
import { translateError } from '#shared/i18n';
import type { ScreenProps } from '#shared/navigation';
import { StepHeading } from '../components/StepHeading';
import { requestSignInCode } from '../services/signIn';

const emailFormSchema = requestCodeSchema.pick({ email: true });

export function EmailEntryScreen({ navigation }: ScreenProps<'EmailEntry'>): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useZodForm(emailFormSchema, { defaultValues: { email: '' }, mode: 'onSubmit' });
  const { isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ email }) => {
    try {
      await requestSignInCode(email);
      navigation.navigate('CodeEntry', { email });
    } catch (error) {
      form.setError('email', { message: translateError(error) });
    }
  });

  return (
    <Screen
      isScrollable
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('email.submit')}
          size="large"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StepHeading title={t('email.title')} description={t('email.description')} />
      <FormField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={isSubmitting ? undefined : submitForm}
      />
    </Screen>
  );
}
