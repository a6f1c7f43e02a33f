import type { Post } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, Text, Touchable } from '#shared/components';
import { formatRelativeTime } from '#shared/format';
import { useAppNavigation } from '#shared/navigation';

/** The author's avatar and name with the post's age. It opens their profile. */
export function AuthorLink({
  post,
  isOverMedia = false,
}: {
  post: Post;
  isOverMedia?: boolean;
}): ReactElement {
  const { t } = useTranslation('posts');
  const navigation = useAppNavigation();
  const { author } = post;
  const age = formatRelativeTime(post.createdAt);
  const isFollowersOnly = post.visibility === 'followers';
  const detailColor = isOverMedia ? 'foreground' : 'muted';
  return (
    <Touchable
      role="link"
      aria-label={[author.displayName, age, ...(isFollowersOnly ? [t('followersOnly')] : [])].join(
        ', ',
      )}
      className="shrink flex-row items-center gap-3"
      onPress={() => navigation.push('UserProfile', { userId: author.id })}
    >
      <Avatar user={author} size={38} />
      <View className="shrink">
        <Text
          variant="bodyStrong"
          color={isOverMedia ? 'white' : 'foreground'}
          numberOfLines={1}
          className="text-left"
        >
          {author.displayName}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="caption" color={detailColor} numberOfLines={1} className="shrink">
            @{author.handle}
          </Text>
          <Text variant="caption" color={detailColor} className="shrink-0">
            · {age}
          </Text>
          {isFollowersOnly && <Icon name="people" size={13} color={detailColor} />}
        </View>
      </View>
    </Touchable>
  );
}
