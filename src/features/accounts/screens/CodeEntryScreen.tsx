import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { CodeForm } from '../components/CodeForm';
import { StepHeading } from '../components/StepHeading';
import { requestSignInCode, signInWithCode } from '../services/signIn';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { t } = useTranslation('accounts');
  const challenge = route.params;
  return (
    <Screen isScrollable header={<ScreenHeader />}>
      <StepHeading title={t('code.title')} />
      <CodeForm
        email={challenge.email}
        onSubmit={code => signInWithCode(challenge, code)}
        onResend={() => requestSignInCode(challenge.email)}
      />
    </Screen>
  );
}
