import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, showErrorToast, showToast, Text } from '#shared/components';
import { useSecondsUntil } from '../hooks/useSecondsUntil';

const RESEND_COOLDOWN_MS = 30_000;

export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('accounts');
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useSecondsUntil(sentAtMs + RESEND_COOLDOWN_MS);
  const resend = useMutation({
    mutationFn: () => onResend(),
    onError: showErrorToast,
    onSuccess() {
      setSentAtMs(Date.now());
      showToast(t('code.resent'), { kind: 'success' });
    },
  });

  if (remainingSeconds > 0) {
    return (
      <Text variant="caption" color="muted" className="py-2 text-center">
        {t('code.resendCountdown', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      label={t('code.resend')}
      variant="plain"
      isLoading={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
