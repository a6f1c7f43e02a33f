import type { Hub } from '@afterglow/contract/hubs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient, Icon, TOPIC_ICONS } from '#shared/components';
import { getIdentityGradient } from '#shared/theme';

export function HubIcon({
  hub,
  size = 48,
}: {
  hub: Pick<Hub, 'id' | 'topic'>;
  size?: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Gradient colors={getIdentityGradient(hub.id)} />
      <Icon name={TOPIC_ICONS[hub.topic]} size={size / 2} color="onAccent" />
    </View>
  );
}
