import type { LiveSession } from '@afterglow/contract/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Gradient, Icon, LiveBadge, Text } from '#shared/components';
import { formatCount } from '#shared/format';
import { getIdentityGradient, gradients } from '#shared/theme';
import { openSession } from '../../services/sessionLinks';
import { AUDIENCE_ICONS, MODE_ICONS } from '../modeIcons';

export function LiveCard({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('live');
  const { host, mode, title, viewerCount } = session;
  const audienceLabel = t(`audience.count.${mode}`, { count: viewerCount });
  return (
    <Card
      padding="none"
      aria-label={[title, host.displayName, audienceLabel].join(', ')}
      className="min-h-56 w-44"
      onPress={() => openSession(session)}
    >
      <View className="absolute inset-0 opacity-70">
        <Gradient colors={getIdentityGradient(host.id)} />
      </View>
      <Gradient colors={gradients.scrim} direction="down" />
      <View className="grow gap-2 p-3">
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <LiveBadge />
          <View className="flex-row items-center gap-1 rounded-full bg-scrim px-2 py-1">
            <Icon name={AUDIENCE_ICONS[mode]} size={12} color="white" />
            <Text variant="small" color="white">
              {formatCount(viewerCount)}
            </Text>
          </View>
        </View>
        <View className="items-center py-2">
          <Avatar user={host} size={80} ring="live" />
        </View>
        <View className="grow justify-end">
          <Text variant="bodyStrong" color="white" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon name={MODE_ICONS[mode]} size={13} color="foreground" />
            <Text variant="caption" numberOfLines={1} className="shrink">
              {host.displayName}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}
