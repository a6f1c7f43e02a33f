import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Icon, Text } from '#shared/components';
import { useIsOnline } from '#shared/connectivity';
import { translateError } from '#shared/i18n';
import { outbox, type OutboxItem } from '#shared/outbox';
import { useCurrentUser } from '#shared/session';
import type { QueuedComment } from '../../services/comments';

export function QueuedCommentRow({ item }: { item: OutboxItem<QueuedComment> }): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const currentUser = useCurrentUser();
  const isOnline = useIsOnline();
  return (
    <View className="flex-row items-start gap-3 py-2">
      <View className="pt-1">
        <Avatar user={currentUser} size={36} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" color="secondary" numberOfLines={1} className="text-left">
          {currentUser.displayName}
        </Text>
        <Text color="secondary">{item.payload.text}</Text>
        {item.status === 'failed' ? (
          <>
            <Text variant="caption" color="danger">
              {translateError(item.failure)}
            </Text>
            <View className="flex-row flex-wrap gap-x-2">
              <Button
                label={t('common:actions.retry')}
                variant="glass"
                size="small"
                onPress={() => outbox.retry(item.id)}
              />
              <Button
                label={t('common:actions.discard')}
                variant="plain"
                size="small"
                onPress={() => outbox.discard(item.id)}
              />
            </View>
          </>
        ) : (
          <View className="flex-row items-center gap-1">
            <Icon name="time-outline" size={13} color="muted" />
            <Text variant="small" color="muted" className="shrink">
              {t(isOnline ? 'comments.pending' : 'comments.waiting')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
