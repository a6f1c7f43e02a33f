import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#shared/components';
import { navigateToTab } from '#shared/navigation';
import { HostCard } from './HostCard';
import { SessionPage } from './SessionPage';

export function EndedSession({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('live');
  return (
    <SessionPage
      session={session}
      title={t(session.endReason === 'cancelled' ? 'ended.cancelledTitle' : 'ended.title')}
      message={session.title}
      footer={
        <Button
          label={t('ended.findMore')}
          variant="glass"
          size="large"
          onPress={() => navigateToTab('Discover')}
        />
      }
    >
      <HostCard host={session.host} />
    </SessionPage>
  );
}
