import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FollowButton } from '#features/people';
import { Card, Sheet, Text, UserRow, type SheetController } from '#shared/components';
import type { FeedPost } from '../services/postCache';
import { formatFeedReason } from '../services/postText';

export function ReasonSheet({
  post,
  sheet,
}: {
  post: FeedPost;
  sheet: SheetController;
}): ReactElement {
  const { t } = useTranslation('posts');
  const { reason, author } = post;
  return (
    <Sheet {...sheet.props} title={t('menu.explain')}>
      <View className="gap-4">
        {reason && <Text>{formatFeedReason(reason, author.displayName, 'explanation')}</Text>}
        <Card padding="rows">
          <UserRow user={author} trailing={<FollowButton userId={author.id} />} />
        </Card>
        <Text variant="caption" color="muted">
          {t('reasons.howItWorks')}
        </Text>
      </View>
    </Sheet>
  );
}
