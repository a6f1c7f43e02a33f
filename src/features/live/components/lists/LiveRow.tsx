import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Icon, Text } from '#shared/components';
import { formatDateTime } from '#shared/format';
import { openSession } from '../../services/sessionLinks';
import { MODE_ICONS } from '../modeIcons';

export function LiveRow({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const { host, hubName, mode, scheduledAt, viewerCount } = session;
  const isLive = session.state === 'live';
  const status =
    scheduledAt && !isLive
      ? formatDateTime(scheduledAt)
      : `${t('common:states.live')} · ${t(`audience.count.${mode}`, { count: viewerCount })}`;
  return (
    <Card className="mb-2 flex-row items-center gap-3" onPress={() => openSession(session)}>
      <Avatar user={host} size={52} ring={isLive ? 'live' : undefined} />
      <View className="flex-1">
        <Text variant="label" color={isLive ? 'live' : 'accent'}>
          {status}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2} className="text-left">
          {session.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1} className="text-left">
          {hubName ? `${host.displayName} · ${hubName}` : host.displayName}
        </Text>
      </View>
      <Icon name={MODE_ICONS[mode]} size={18} color="muted" />
    </Card>
  );
}
