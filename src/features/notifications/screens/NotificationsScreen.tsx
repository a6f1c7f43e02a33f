import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, PagedList, Screen, ScreenHeader, SkeletonRows } from '#shared/components';
import { navigateToTab } from '#shared/navigation';
import { NotificationRow } from '../components/NotificationRow';
import { PushPermissionCard } from '../components/PushPermissionCard';
import {
  refreshNotifications,
  useMarkNotificationsRead,
  useNotifications,
} from '../hooks/useNotifications';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const newIds = useMarkNotificationsRead(query.items);
  // The server sends no event when a notification's target disappears.
  useFocusEffect(refreshNotifications);

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <PagedList
        query={query}
        hasGutter={false}
        extraData={newIds}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <NotificationRow notification={item} isNew={newIds.has(item.id)} />
        )}
        ListHeaderComponent={
          <View className="px-gutter">
            <PushPermissionCard />
          </View>
        }
        skeleton={
          <View className="px-gutter">
            <SkeletonRows />
          </View>
        }
        empty={
          <EmptyState
            illustration="notifications"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => navigateToTab('Discover') }}
          />
        }
      />
    </Screen>
  );
}
