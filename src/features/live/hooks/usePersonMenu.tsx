import type { UserSummary } from '@afterglow/contract/accounts';
import type { LiveSession } from '@afterglow/contract/live';
import { useTranslation } from 'react-i18next';
import { FollowButton, useBlockUser } from '#features/people';
import { showActionSheet, UserRow } from '#shared/components';
import { navigate } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { getActiveRoom } from '../services/activeRoom';
import { fetchHostActions } from '../services/hostCommands';

/** Returns a function that opens the actions on a person in the room. */
export function usePersonMenu(session: LiveSession): (user: UserSummary) => Promise<void> {
  const { t } = useTranslation(['live', 'common']);
  const currentUser = useCurrentUser();
  const { blockUser } = useBlockUser();

  async function blockAndHide(user: UserSummary): Promise<void> {
    if (await blockUser(user)) getActiveRoom()?.comments.removeCommentsOf(user.id);
  }

  return async user => {
    const isOtherUser = user.id !== currentUser.id;
    const canModerate = isOtherUser && session.hostId === currentUser.id;
    showActionSheet({
      renderHeader: () => <UserRow user={user} trailing={<FollowButton userId={user.id} />} />,
      actions: [
        ...(canModerate ? await fetchHostActions(session, user) : []),
        {
          label: t('room.viewProfile'),
          icon: 'person-outline',
          onPress: () => navigate('UserProfile', { userId: user.id }),
        },
        isOtherUser && {
          label: t('common:actions.report'),
          icon: 'flag-outline',
          onPress: () =>
            navigate('Report', { targetType: 'user', targetId: user.id, authorId: user.id }),
        },
        isOtherUser && {
          label: t('room.block'),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => blockAndHide(user),
        },
      ],
    });
  };
}
