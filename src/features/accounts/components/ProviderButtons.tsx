import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, showErrorToast } from '#shared/components';
import { getDevice } from '#shared/device';
import { useAppNavigation } from '#shared/navigation';
import { useServerConfig } from '#shared/query';
import { signInWithApple, signInWithGoogle } from '../services/signIn';

export function ProviderButtons(): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const device = getDevice();
  const services = useServerConfig().data?.services;
  const appleSignIn = useMutation({ mutationFn: signInWithApple, onError: showErrorToast });
  const googleSignIn = useMutation({
    mutationFn: signInWithGoogle,
    onError: showErrorToast,
    onSuccess(challenge) {
      if (challenge) navigation.navigate('CodeEntry', challenge);
    },
  });

  return (
    <>
      {services?.appleSignIn && device.appleSignIn && (
        <Button
          label={t('welcome.continueWithApple')}
          icon="logo-apple"
          variant="glass"
          isLoading={appleSignIn.isPending}
          disabled={googleSignIn.isPending}
          onPress={() => appleSignIn.mutate()}
        />
      )}
      {services?.googleSignIn && device.googleSignIn && (
        <Button
          label={t('welcome.continueWithGoogle')}
          icon="logo-google"
          variant="glass"
          isLoading={googleSignIn.isPending}
          disabled={appleSignIn.isPending}
          onPress={() => googleSignIn.mutate()}
        />
      )}
    </>
  );
}
