import type { Message } from '@afterglow/contract/chat';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '#shared/components';
import { formatCount } from '#shared/format';
import { toggleReaction } from '../services/messageMenu';

export function ReactionList({
  message,
  isOwn,
}: {
  message: Message;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View className={clsx('flex-row flex-wrap gap-x-1', isOwn && 'justify-end')}>
      {message.reactions.map(({ emoji, count, includesViewer }) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={includesViewer}
          aria-label={t('reactions.count', { emoji, count })}
          className="-mb-2 pt-1"
          onPress={() => toggleReaction(message, emoji)}
        >
          <View
            className={clsx(
              'min-h-7 justify-center rounded-full border px-2.5',
              includesViewer ? 'border-accent bg-accent-soft' : 'border-transparent bg-glass',
            )}
          >
            <Text variant="label" color={includesViewer ? 'accent' : 'secondary'}>
              {emoji} {formatCount(count)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
