import type { Profile } from '@afterglow/contract/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockUser, useProfile } from '#features/people';
import {
  getAccessibleData,
  IconButton,
  Screen,
  ScreenHeader,
  showActionSheet,
} from '#shared/components';
import type { ScreenProps } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { ProfileContent } from '../components/ProfileContent';
import { shareProfile } from '../services/shareProfile';

export function UserProfileScreen({ route, navigation }: ScreenProps<'UserProfile'>): ReactElement {
  const { t } = useTranslation(['profile', 'people', 'common']);
  const currentUser = useCurrentUser();
  const query = useProfile(route.params);
  const profile = getAccessibleData(query);
  const { blockUser, isBlocking } = useBlockUser();

  async function blockAndLeave(user: Profile): Promise<void> {
    if ((await blockUser(user)) && navigation.isFocused()) navigation.goBack();
  }

  function openMenu(user: Profile): void {
    showActionSheet({
      title: user.displayName,
      actions: [
        { label: t('share'), icon: 'share-outline', onPress: () => shareProfile(user) },
        {
          label: t('common:actions.report'),
          icon: 'flag-outline',
          onPress: () =>
            navigation.navigate('Report', {
              targetType: 'user',
              targetId: user.id,
              authorId: user.id,
            }),
        },
        {
          label: t('people:block.action'),
          icon: 'ban',
          isDestructive: true,
          onPress: () => blockAndLeave(user),
        },
      ],
    });
  }

  const menuButton = profile && profile.id !== currentUser.id && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common:actions.more')}
      isLoading={isBlocking}
      onPress={() => openMenu(profile)}
    />
  );
  return (
    <Screen header={<ScreenHeader title={profile && `@${profile.handle}`} actions={menuButton} />}>
      <ProfileContent query={query} />
    </Screen>
  );
}
