import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailStep } from '#features/accounts';
import type { ScreenProps } from '#shared/navigation';
import { requestEmailChange } from '../services/emailChange';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation('settings');

  async function submitEmail(email: string): Promise<void> {
    await requestEmailChange(email);
    navigation.navigate('ConfirmEmail', { email });
  }

  return (
    <EmailStep
      title={t('email.title')}
      description={t('email.description')}
      onSubmit={submitEmail}
    />
  );
}
