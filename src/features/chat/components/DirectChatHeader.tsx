import type { UserSummary } from '@afterglow/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockUser } from '#features/people';
import { Avatar, IconButton, showActionSheet, showToast } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import type { DirectConversation } from '../hooks/useDirectConversations';
import { useMute } from '../hooks/useMute';
import { ChatHeader } from './ChatHeader';

export function DirectChatHeader({
  conversation,
  peer,
}: {
  conversation: DirectConversation;
  peer: UserSummary;
}): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const { isMuted, setMuted } = useMute(conversation.id, conversation.muted);
  const { blockUser } = useBlockUser();
  const openProfile = (): void => navigation.push('UserProfile', { userId: peer.id });

  function toggleMuted(): void {
    setMuted(!isMuted);
    showToast(t(isMuted ? 'direct.unmuted' : 'direct.muted'));
  }

  async function blockPeer(): Promise<void> {
    if (await blockUser(peer)) navigation.goBack();
  }

  function openMenu(): void {
    showActionSheet({
      title: peer.displayName,
      actions: [
        { label: t('direct.viewProfile'), icon: 'person-outline', onPress: openProfile },
        {
          label: t(isMuted ? 'direct.unmute' : 'direct.mute'),
          icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
          onPress: toggleMuted,
        },
        {
          label: t('common:actions.report'),
          icon: 'flag-outline',
          onPress: () =>
            navigation.navigate('Report', {
              targetType: 'user',
              targetId: peer.id,
              authorId: peer.id,
            }),
        },
        { label: t('direct.block'), icon: 'ban-outline', isDestructive: true, onPress: blockPeer },
      ],
    });
  }

  return (
    <ChatHeader
      conversationId={conversation.id}
      icon={<Avatar user={peer} size={40} />}
      title={peer.displayName}
      subtitle={`@${peer.handle}`}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:actions.more')}
          onPress={openMenu}
        />
      }
      onPress={openProfile}
    />
  );
}
