import { canModerate } from '@afterglow/contract/chat';
import type { Hub } from '@afterglow/contract/hubs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMute } from '#features/chat';
import { Card, confirmAction, ListRow, SwitchRow } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { useExitHub } from '../hooks/useHubMutations';

/** The controls of a hub that the viewer has joined. */
export function HubSettings({ hub }: { hub: Hub }): ReactElement {
  const { t } = useTranslation('hubs');
  const navigation = useAppNavigation();
  const { isMuted, setMuted } = useMute(hub.conversationId, hub.muted);
  const exitHub = useExitHub(hub.id);
  const isOwner = hub.role === 'owner';
  const ownerLeaveMessage = t(
    hub.memberCount > 1 ? 'leaveHub.ownerMessage' : 'leaveHub.lastMemberMessage',
  );

  async function confirmExit(action: 'leaveHub' | 'deleteHub', message: string): Promise<void> {
    const title = t(`${action}.title`, { name: hub.name });
    if (
      await confirmAction({
        title,
        message,
        confirmLabel: t(`${action}.action`),
        isDestructive: true,
      })
    )
      exitHub.mutate(action);
  }

  const exitRowProps = { isDestructive: true, trailing: null, disabled: exitHub.isPending };
  return (
    <Card padding="rows">
      <SwitchRow
        icon="notifications-off-outline"
        label={t('info.mute')}
        description={t('info.muteDescription')}
        value={isMuted}
        onValueChange={setMuted}
      />
      {isOwner && (
        <ListRow
          icon="create-outline"
          label={t('form.editTitle')}
          onPress={() => navigation.navigate('HubForm', { hub })}
        />
      )}
      {canModerate(hub.role ?? 'member') && (
        <ListRow
          icon="person-remove-outline"
          label={t('bans.title')}
          onPress={() => navigation.navigate('HubBans', { hubId: hub.id })}
        />
      )}
      <ListRow
        {...exitRowProps}
        icon="exit-outline"
        label={t('leaveHub.action')}
        onPress={() => confirmExit('leaveHub', isOwner ? ownerLeaveMessage : t('leaveHub.message'))}
      />
      {isOwner && (
        <ListRow
          {...exitRowProps}
          icon="trash-outline"
          label={t('deleteHub.action')}
          onPress={() => confirmExit('deleteHub', t('deleteHub.message'))}
        />
      )}
    </Card>
  );
}
