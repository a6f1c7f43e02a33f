import type { AiMessage } from '@afterglow/contract/companion';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { copyText, showActionSheet, Text, Touchable } from '#shared/components';
import { navigate } from '#shared/navigation';

export function MessageBubble({
  message,
}: {
  message: Pick<AiMessage, 'id' | 'role' | 'text' | 'mood'>;
}): ReactElement {
  const { t } = useTranslation(['companion', 'common']);
  const isReply = message.role === 'assistant';

  function showActions(): void {
    showActionSheet({
      actions: [
        {
          label: t('common:actions.copy'),
          icon: 'copy-outline',
          onPress: () => copyText(message.text),
        },
        isReply && {
          label: t('common:actions.report'),
          icon: 'flag-outline',
          isDestructive: true,
          onPress: () => navigate('Report', { targetType: 'aiMessage', targetId: message.id }),
        },
      ],
    });
  }

  return (
    <View className={clsx('gap-1', isReply ? 'items-start' : 'items-end')}>
      <Touchable
        accessibilityHint={t(isReply ? 'replyHint' : 'ownMessageHint')}
        onPress={showActions}
        onLongPress={showActions}
        className={clsx(
          'max-w-[86%] justify-center rounded-card px-4 py-2.5',
          isReply ? 'rounded-bl bg-surface' : 'rounded-br bg-accent-soft',
        )}
      >
        <Text>{message.text}</Text>
      </Touchable>
      {message.mood && (
        <Text variant="small" color="muted">
          {t('moodLabel', { mood: t(`moods.${message.mood}`) })}
        </Text>
      )}
    </View>
  );
}
