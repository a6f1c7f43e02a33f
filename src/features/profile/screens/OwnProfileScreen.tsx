import type { AccountUserEvents } from '@afterglow/contract/accounts';
import type { PostUserEvents } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '#features/people';
import { IconButton, Screen, ScreenHeader } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { useUserChannel } from '#shared/socket';
import { FollowRequestsLink } from '../components/FollowRequestsLink';
import { ProfileContent } from '../components/ProfileContent';

export function OwnProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const query = useProfile({ userId: user.id });

  useUserChannel<AccountUserEvents & PostUserEvents>({
    events: { 'me:changed': () => query.refetch(), 'post:changed': () => query.refetch() },
  });

  const actions = (
    <>
      <IconButton
        icon="time-outline"
        label={t('storyArchive')}
        onPress={() => navigation.navigate('StoryArchive')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={`@${user.handle}`} leading="none" actions={actions} />}>
      <ProfileContent query={query}>{user.isPrivate && <FollowRequestsLink />}</ProfileContent>
    </Screen>
  );
}
