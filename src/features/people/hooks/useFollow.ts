import type { FollowState, Person } from '@afterglow/contract/people';
import { useTranslation } from 'react-i18next';
import { confirmAction, triggerHaptic } from '#shared/components';
import { outbox, useOutboxItems } from '#shared/outbox';
import { followHandler } from '../services/followHandler';

function predictFollowState(person: Person, isFollowing: boolean): FollowState {
  if (!isFollowing) return 'none';
  return person.isPrivate && person.followState !== 'active' ? 'requested' : 'active';
}

/** The follow state including a change that is still in the outbox. */
export function useFollow(person: Person): {
  followState: FollowState;
  toggleFollow: () => Promise<void>;
} {
  const { t } = useTranslation('people');
  const pendingItem = useOutboxItems(followHandler, ({ userId }) => userId === person.id).at(-1);
  const followState = pendingItem
    ? predictFollowState(person, pendingItem.payload.isFollowing)
    : person.followState;

  async function toggleFollow(): Promise<void> {
    if (followState === 'active' && person.isPrivate) {
      const isConfirmed = await confirmAction({
        title: t('unfollow.title', { name: person.displayName }),
        message: t('unfollow.message'),
        confirmLabel: t('unfollow.action'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    triggerHaptic();
    await outbox.enqueue(followHandler, { userId: person.id, isFollowing: followState === 'none' });
  }

  return { followState, toggleFollow };
}
