import { aiMessageRequestSchema, MAX_AI_MESSAGE_CHARACTERS } from '@afterglow/contract/companion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CharacterCounter, FieldError, GrowingTextInput, IconButton } from '#shared/components';
import { translateError } from '#shared/i18n';
import { useCompanionStatus } from '../hooks/useCompanion';
import { useDraftStore } from '../store/draftStore';
import { LimitNotice } from './LimitNotice';
import { PromptChips } from './PromptChips';

interface CompanionComposerProps {
  isSending: boolean;
  onSend: (text: string) => void;
}

// Sending stays possible offline and over the limit, because such a message can need the crisis card.
export function CompanionComposer({ isSending, onSend }: CompanionComposerProps): ReactElement {
  const { t } = useTranslation(['companion', 'common']);
  const text = useDraftStore(state => state.text);
  const failedRequest = useDraftStore(state => state.failedRequest);
  const status = useCompanionStatus();
  const isValid = aiMessageRequestSchema.safeParse({ text }).success;
  const noticeOrChips =
    status?.remainingCount === 0 ? (
      <LimitNotice resetsAt={status.resetsAt} />
    ) : (
      <PromptChips onSuggestionPress={text || isSending ? undefined : onSend} />
    );

  return (
    <>
      {/* On a small phone, the crisis card needs this space. */}
      {!failedRequest?.needsCrisisCard && noticeOrChips}
      {failedRequest && text !== '' && (
        <FieldError message={t('notSent', { reason: translateError(failedRequest.error) })} />
      )}
      <View className="flex-row items-end gap-2">
        <GrowingTextInput
          label={t('inputLabel')}
          value={text}
          onChangeText={nextText => useDraftStore.setState({ text: nextText })}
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
