import type { Profile } from '@afterglow/contract/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonFollowButton } from '#features/people';
import { Button, IconButton } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { shareProfile } from '../services/shareProfile';

export function ProfileActions({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useAppNavigation();
  const isOwnProfile = useCurrentUser().id === profile.id;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {isOwnProfile && (
        <Button
          label={t('edit.title')}
          variant="outline"
          className="grow"
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
      <PersonFollowButton person={profile} size="medium" className="grow" />
      {profile.canMessage && (
        <Button
          label={t('message')}
          variant="outline"
          className="grow"
          onPress={() => navigation.push('DirectChat', { userId: profile.id })}
        />
      )}
      {isOwnProfile && (
        <IconButton
          icon="share-outline"
          label={t('share')}
          variant="glass"
          onPress={() => shareProfile(profile)}
        />
      )}
    </View>
  );
}
