import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '#shared/navigation';
import { EmailStep } from '../components/EmailStep';
import { requestSignInCode } from '../services/signIn';

export function EmailEntryScreen({ navigation }: ScreenProps<'EmailEntry'>): ReactElement {
  const { t } = useTranslation('accounts');

  async function submitEmail(email: string): Promise<void> {
    await requestSignInCode(email);
    navigation.navigate('CodeEntry', { email });
  }

  return (
    <EmailStep
      title={t('email.title')}
      description={t('email.description')}
      onSubmit={submitEmail}
    />
  );
}
