import type { Profile } from '@afterglow/contract/people';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HostLives } from '#features/live';
import { FollowRequestActions } from '#features/people';
import { useStoryRing } from '#features/stories';
import { Avatar, Card, Chip, RichText, Text, Touchable } from '#shared/components';
import { useAppNavigation } from '#shared/navigation';
import { ProfileActions } from './ProfileActions';
import { ProfileCounts } from './ProfileCounts';
import { ProfileCover } from './ProfileCover';

function ProfileAvatar({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useAppNavigation();
  const ring = useStoryRing(profile.id);
  const avatar = <Avatar user={profile} size={96} ring={ring} />;
  if (!ring) return avatar;
  return (
    <Touchable
      aria-label={t('viewStory', { name: profile.displayName })}
      className="rounded-full"
      onPress={() => navigation.push('StoryViewer', { authorId: profile.id })}
    >
      {avatar}
    </Touchable>
  );
}

export function ProfileHeader({
  profile,
  children,
}: {
  profile: Profile;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const interestNames = profile.interests.map(interest => t(`common:interests.${interest}`));
  return (
    <View>
      <ProfileCover userId={profile.id} />
      <View className="-mt-[52px] gap-4 px-gutter pb-4">
        <View className="items-center gap-1">
          <View className="rounded-full bg-background p-1">
            <ProfileAvatar profile={profile} />
          </View>
          <Text role="heading" aria-level={2} variant="title" className="self-stretch text-center">
            {profile.displayName}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2} className="text-center">
            {interestNames.join(' · ')}
          </Text>
          {(profile.isPrivate || profile.followsViewer) && (
            <View className="flex-row flex-wrap justify-center gap-2 pt-1">
              {profile.isPrivate && <Chip label={t('private.badge')} icon="lock-closed" />}
              {profile.followsViewer && <Chip label={t('followsYou')} />}
            </View>
          )}
          {profile.bio !== '' && (
            <RichText color="secondary" className="self-stretch pt-2 text-center">
              {profile.bio}
            </RichText>
          )}
        </View>
        <ProfileCounts profile={profile} />
        <ProfileActions profile={profile} />
        {profile.hasRequestedViewer && (
          <Card padding="rows" className="flex-row items-center gap-2">
            <Text variant="label" className="flex-1">
              {t('wantsToFollow')}
            </Text>
            <FollowRequestActions user={profile} />
          </Card>
        )}
        {children}
        <HostLives hostId={profile.id} />
      </View>
    </View>
  );
}
