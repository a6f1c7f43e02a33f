import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm, StepHeading } from '#features/accounts';
import { Screen, ScreenHeader, showToast } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { confirmEmailChange, requestEmailChange } from '../services/emailChange';

export function ConfirmEmailScreen({
  route,
  navigation,
}: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation(['settings', 'accounts']);
  const { email } = route.params;

  async function submitCode(code: string): Promise<void> {
    await confirmEmailChange(email, code);
    showToast(t('email.changed'), { kind: 'success' });
    navigation.popTo('Settings');
  }

  return (
    <Screen isScrollable header={<ScreenHeader />}>
      <StepHeading title={t('accounts:code.title')} />
      <CodeForm email={email} onSubmit={submitCode} onResend={() => requestEmailChange(email)} />
    </Screen>
  );
}
