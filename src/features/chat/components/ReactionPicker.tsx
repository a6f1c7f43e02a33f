import { MESSAGE_REACTIONS, type Message, type MessageReaction } from '@afterglow/contract/chat';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '#shared/components';
import { getPreviewText } from '../services/previewText';
import { Quote } from './Quote';

interface ReactionPickerProps {
  message: Message;
  onSelect: (emoji: MessageReaction) => void;
}

export function ReactionPicker({ message, onSelect }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View className="gap-4 pb-3">
      <Quote title={message.author.displayName} text={getPreviewText(message)} />
      <View className="flex-row justify-between">
        {MESSAGE_REACTIONS.map(emoji => {
          const isSelected = message.reactions.some(
            reaction => reaction.emoji === emoji && reaction.includesViewer,
          );
          return (
            <Touchable
              key={emoji}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={t('reactions.reactWith', { emoji })}
              className={clsx(
                'items-center justify-center rounded-full',
                isSelected ? 'bg-accent-strong' : 'bg-glass',
              )}
              onPress={() => onSelect(emoji)}
            >
              <Text variant="title" allowFontScaling={false}>
                {emoji}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
