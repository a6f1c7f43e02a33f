import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HostButtons } from './HostButtons';
import { SessionPage } from './SessionPage';

export function ResumeOffer({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('live');
  return (
    <SessionPage
      session={session}
      title={t('resume.title')}
      message={t('resume.message', { title: session.title })}
      footer={<HostButtons session={session} />}
    />
  );
}
