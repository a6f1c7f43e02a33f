import { requestCodeSchema } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Screen, ScreenHeader, useZodForm } from '#shared/components';
import { translateError } from '#shared/i18n';
import { StepHeading } from './StepHeading';

interface EmailStepProps {
  title: string;
  description: string;
  /** A rejection is shown under the field. */
  onSubmit: (email: string) => Promise<void>;
}

const emailFormSchema = requestCodeSchema.pick({ email: true });

/** A whole screen that asks for the address to send a code to. */
export function EmailStep({ title, description, onSubmit }: EmailStepProps): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useZodForm(emailFormSchema, { defaultValues: { email: '' }, mode: 'onSubmit' });
  const { isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ email }) => {
    try {
      await onSubmit(email);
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
      <StepHeading title={title} description={description} />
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
