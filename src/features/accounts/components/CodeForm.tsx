import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@afterglow/contract/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isApiError } from '#shared/api';
import { Button, FieldError, Text } from '#shared/components';
import { translateError } from '#shared/i18n';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeFormProps {
  email: string;
  /** Runs as soon as the last digit is entered. A rejection is shown under the field. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

export function CodeForm({ email, onSubmit, onResend }: CodeFormProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const [code, setCode] = useState('');
  const submission = useMutation({
    mutationFn: (digits: string) => onSubmit(digits),
    onError(error) {
      if (isApiError(error, 'invalid_code')) setCode('');
    },
  });

  function handleChange(digits: string): void {
    if (submission.isPending) return;
    setCode(digits);
    if (digits.length === EMAIL_CODE_LENGTH) submission.mutate(digits);
    else submission.reset();
  }

  return (
    <View className="gap-4">
      <Text color="secondary" className="pb-2">
        {t('code.instructions', { email, minutes: EMAIL_CODE_LIFETIME_MINUTES })}
      </Text>
      <CodeInput value={code} hasError={submission.isError} onChange={handleChange} />
      {submission.isError && <FieldError message={translateError(submission.error)} />}
      <Button
        label={t('common:actions.continue')}
        size="large"
        disabled={code.length < EMAIL_CODE_LENGTH}
        isLoading={submission.isPending}
        onPress={() => submission.mutate(code)}
      />
      <ResendCodeButton onResend={onResend} />
    </View>
  );
}
