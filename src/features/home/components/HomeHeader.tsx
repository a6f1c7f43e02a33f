import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadConversationCount } from '#features/chat';
import { useUnreadNotificationCount } from '#features/notifications';
import { IconButton, ScreenHeader } from '#shared/components';
import { navigate } from '#shared/navigation';
import { FeedPicker, type FeedPickerProps } from './FeedPicker';

export function HomeHeader(feedPickerProps: FeedPickerProps): ReactElement {
  const { t } = useTranslation('home');
  const unreadConversationCount = useUnreadConversationCount();
  const unreadNotificationCount = useUnreadNotificationCount();
  return (
    <ScreenHeader
      leading="none"
      actions={
        <View className="flex-row">
          <IconButton
            icon="sparkles"
            color="accent"
            label={t('header.companion')}
            onPress={() => navigate('Companion')}
          />
          <IconButton
            icon="notifications-outline"
            label={t('header.notifications')}
            badgeCount={unreadNotificationCount}
            onPress={() => navigate('Notifications')}
          />
          <IconButton
            icon="paper-plane-outline"
            label={t('header.messages')}
            badgeCount={unreadConversationCount}
            onPress={() => navigate('Conversations')}
          />
        </View>
      }
    >
      <FeedPicker {...feedPickerProps} />
    </ScreenHeader>
  );
}
