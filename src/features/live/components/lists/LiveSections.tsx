import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '#shared/components';
import { navigate } from '#shared/navigation';
import { useLives } from '../../hooks/useLives';
import type { LiveFilter } from '../../services/liveCache';
import { LiveRow } from './LiveRow';

const MAX_ROW_COUNT = 3;

function LiveSection(filter: LiveFilter): ReactElement | null {
  const { t } = useTranslation(['live', 'common']);
  const { items: sessions } = useLives(filter);
  if (sessions.length === 0) return null;

  const seeAll = { label: t('common:actions.seeAll'), onPress: () => navigate('LiveList', filter) };
  return (
    <View>
      <SectionLabel
        label={t(`lists.${filter.state}.title`)}
        action={sessions.length > MAX_ROW_COUNT ? seeAll : undefined}
      />
      {sessions.slice(0, MAX_ROW_COUNT).map(session => (
        <LiveRow key={session.id} session={session} />
      ))}
    </View>
  );
}

export function ScheduledLives(): ReactElement {
  return <LiveSection state="scheduled" />;
}

export function HubLives({ hubId }: { hubId: string }): ReactElement {
  return (
    <>
      <LiveSection state="live" hubId={hubId} />
      <LiveSection state="scheduled" hubId={hubId} />
    </>
  );
}

export function HostLives({ hostId }: { hostId: string }): ReactElement {
  return (
    <>
      <LiveSection state="live" hostId={hostId} />
      <LiveSection state="scheduled" hostId={hostId} />
    </>
  );
}
