import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader, Text, Touchable } from '#shared/components';
import { useTypistNames } from '../hooks/useTyping';

interface ChatHeaderProps {
  conversationId: string;
  icon: ReactNode;
  title: string;
  /** Replaced by the typing indicator while someone types. */
  subtitle: string;
  actions?: ReactNode;
  onPress: () => void;
}

export function ChatHeader({
  conversationId,
  icon,
  title,
  subtitle,
  actions,
  onPress,
}: ChatHeaderProps): ReactElement {
  const { t } = useTranslation('chat');
  const typistNames = useTypistNames(conversationId);
  const isTyping = typistNames.length > 0;
  return (
    <ScreenHeader actions={actions}>
      <Touchable className="flex-row items-center gap-3" onPress={onPress}>
        {icon}
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={1} className="text-left">
            {title}
          </Text>
          <Text
            variant="caption"
            color={isTyping ? 'accent' : 'muted'}
            numberOfLines={1}
            className="text-left"
          >
            {isTyping ? t('typing', { count: typistNames.length, name: typistNames[0] }) : subtitle}
          </Text>
        </View>
      </Touchable>
    </ScreenHeader>
  );
}
