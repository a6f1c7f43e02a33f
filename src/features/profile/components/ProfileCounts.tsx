import type { Profile } from '@afterglow/contract/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '#shared/components';
import { formatCount } from '#shared/format';
import { useAppNavigation } from '#shared/navigation';

const COUNT_CLASS_NAME = 'flex-1 items-center justify-center';

interface CountProps {
  name: 'posts' | 'followers' | 'following';
  count: number;
  onPress?: () => void;
}

function Count({ name, count, onPress }: CountProps): ReactElement {
  const { t } = useTranslation('profile');
  const content = (
    <>
      <Text variant="heading">{formatCount(count)}</Text>
      <Text variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
        {t(`counts.${name}`, { count })}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible className={COUNT_CLASS_NAME}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} className={COUNT_CLASS_NAME}>
      {content}
    </Touchable>
  );
}

export function ProfileCounts({ profile }: { profile: Profile }): ReactElement {
  const navigation = useAppNavigation();

  function createPressHandler(list: 'followers' | 'following'): (() => void) | undefined {
    if (!profile.canViewContent) return undefined;
    return () => navigation.push('FollowList', { userId: profile.id, list });
  }

  return (
    <View className="flex-row">
      <Count name="posts" count={profile.postCount} />
      <Count
        name="followers"
        count={profile.followerCount}
        onPress={createPressHandler('followers')}
      />
      <Count
        name="following"
        count={profile.followingCount}
        onPress={createPressHandler('following')}
      />
    </View>
  );
}
