import type { ReactElement } from 'react';
import { Avatar, LiveBadge, Text, Touchable } from '#shared/components';
import { useLives } from '../../hooks/useLives';
import { openSession } from '../../services/sessionLinks';

/** The hub's newest running session. */
export function HubLiveBanner({ hubId }: { hubId: string }): ReactElement | null {
  const [session] = useLives({ state: 'live', hubId }).items;
  if (!session) return null;
  return (
    <Touchable
      className="mx-4 mb-2 flex-row items-center gap-3 rounded-card bg-live-soft px-3 py-2"
      onPress={() => openSession(session)}
    >
      <Avatar user={session.host} size={32} />
      <Text variant="label" numberOfLines={1} className="flex-1 text-left">
        {session.title}
      </Text>
      <LiveBadge />
    </Touchable>
  );
}
