import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Icon, Text } from '#shared/components';
import { useRoomStore } from '../../store/roomStore';

export function RaisedHandsRow({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation('live');
  const { raisedHands, raisedHandCount } = useRoomStore(state => state.stage);
  if (raisedHandCount === 0) return null;

  const label = t('stage.raisedHands', { count: raisedHandCount });
  return (
    <Card
      padding="none"
      aria-label={label}
      className="flex-row items-center gap-2 px-3"
      onPress={onPress}
    >
      <Icon name="hand-left" size={16} color="accent" />
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <View className="flex-row">
        {raisedHands.map(user => (
          <View key={user.id} className="-ml-2 rounded-full border-2 border-surface">
            <Avatar user={user} size={26} />
          </View>
        ))}
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Card>
  );
}
