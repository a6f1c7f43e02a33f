import {
  aiMessageRequestSchema,
  DAILY_AI_MESSAGE_LIMIT,
  MAX_AI_MESSAGE_CHARACTERS,
} from '@afterglow/contract/companion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CharacterCounter, Icon, IconButton, Text, TextInput } from '#shared/components';
import { formatDateTime } from '#shared/format';
import { useCompanionStatus } from '../hooks/useCompanion';
import { useDraftStore } from '../store/draftStore';
import { PromptChips } from './PromptChips';

interface CompanionComposerProps {
  isSending: boolean;
  onSend: (text: string) => void;
}

// Sending stays possible offline and over the limit, because such a message can need the crisis card.
export function CompanionComposer({ isSending, onSend }: CompanionComposerProps): ReactElement {
  const { t } = useTranslation(['companion', 'common']);
  const text = useDraftStore(state => state.text);
  const status = useCompanionStatus();
  const isValid = aiMessageRequestSchema.safeParse({ text }).success;

  return (
    <>
      {status?.remainingCount === 0 ? (
        <View
          role="status"
          className="flex-row items-center gap-3 rounded-card bg-surface-high px-4 py-3"
        >
          <Icon name="moon" size={20} color="accent" />
          <View className="flex-1">
            <Text variant="label">{t('limit.title', { limit: DAILY_AI_MESSAGE_LIMIT })}</Text>
            <Text variant="caption" color="secondary">
              {t('limit.resets', { time: formatDateTime(status.resetsAt) })}
            </Text>
          </View>
        </View>
      ) : (
        <PromptChips onSuggestionPress={text || isSending ? undefined : onSend} />
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label={t('inputLabel')}
          placeholder={t('inputLabel')}
          value={text}
          onChangeText={nextText => useDraftStore.setState({ text: nextText })}
          className="max-h-32 flex-1 rounded-sheet bg-glass px-4 py-3"
        />
        <IconButton
          icon="arrow-up"
          variant="gradient"
          label={t('common:actions.send')}
          disabled={!isValid || isSending}
          onPress={() => onSend(text.trim())}
        />
      </View>
      {text.length > MAX_AI_MESSAGE_CHARACTERS && (
        <CharacterCounter text={text} maxCharacters={MAX_AI_MESSAGE_CHARACTERS} />
      )}
    </>
  );
}
