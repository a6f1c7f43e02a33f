import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { choosePhoto, VoiceRecorderBar } from '#features/media';
import { FieldError, GrowingTextInput, IconButton } from '#shared/components';
import { useComposer, type ComposerOptions } from '../hooks/useComposer';
import { useTypingNotifier } from '../hooks/useTyping';
import { completeMention, findMentionPrefix } from '../services/mentions';
import { getPreviewText } from '../services/previewText';
import { updateDraft } from '../store/draftStore';
import { MentionSuggestions } from './MentionSuggestions';
import { Quote } from './Quote';
import { StoryQuote } from './StoryQuote';

interface MessageComposerProps extends ComposerOptions {
  inputRef: RefObject<NativeTextInput | null>;
  onRemoveStory?: () => void;
}

interface RemovableItemProps {
  removeLabel: string;
  onRemove?: () => void;
  children: ReactNode;
}

function RemovableItem({ removeLabel, onRemove, children }: RemovableItemProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-card bg-surface-low py-1 pl-3">
      <View className="flex-1">{children}</View>
      <IconButton
        icon="close"
        label={removeLabel}
        size="small"
        color="secondary"
        onPress={onRemove}
      />
    </View>
  );
}

export function MessageComposer({
  inputRef,
  onRemoveStory,
  ...options
}: MessageComposerProps): ReactElement {
  const { conversationId, storyId } = options;
  const { t } = useTranslation(['chat', 'common']);
  const { draft, photo, setPhoto, recorder, canSubmit, errorMessage, submitDraft } =
    useComposer(options);
  const notifyTyping = useTypingNotifier(conversationId);
  const [selectionEnd, setSelectionEnd] = useState(0);
  const cursorIndex = Math.min(selectionEnd, draft.text.length);
  const mentionPrefix = findMentionPrefix(draft.text, cursorIndex);

  function changeText(text: string): void {
    updateDraft(conversationId, { text });
    if (text) notifyTyping();
  }

  function selectMention(handle: string): void {
    changeText(completeMention(draft.text, cursorIndex, handle));
    inputRef.current?.focus();
  }

  return (
    <View className="gap-2 px-3">
      {mentionPrefix !== null && (
        <MentionSuggestions
          conversationId={conversationId}
          prefix={mentionPrefix}
          onSelect={selectMention}
        />
      )}
      {storyId !== undefined && (
        <RemovableItem removeLabel={t('composer.removeStory')} onRemove={onRemoveStory}>
          <StoryQuote storyId={storyId} />
        </RemovableItem>
      )}
      {draft.replyTo && (
        <RemovableItem
          removeLabel={t('composer.cancelReply')}
          onRemove={() => updateDraft(conversationId, { replyTo: undefined })}
        >
          <Quote
            title={t('composer.replyingTo', { name: draft.replyTo.author.displayName })}
            text={getPreviewText(draft.replyTo)}
          />
        </RemovableItem>
      )}
      {photo && (
        <RemovableItem removeLabel={t('composer.removePhoto')} onRemove={() => setPhoto(null)}>
          <Quote title={t('kinds.image')} text={t('composer.captionHint')} imageUrl={photo.uri} />
        </RemovableItem>
      )}
      <FieldError message={errorMessage} />
      {recorder.isRecording ? (
        <VoiceRecorderBar recorder={recorder} />
      ) : (
        <View className="flex-row items-end gap-2">
          <GrowingTextInput
            ref={inputRef}
            autoFocus={storyId !== undefined}
            label={t('composer.label')}
            value={draft.text}
            onChangeText={changeText}
            onSelectionChange={({ nativeEvent }) => setSelectionEnd(nativeEvent.selection.end)}
            trailing={
              <IconButton
                icon="image-outline"
                label={t('composer.addPhoto')}
                color="secondary"
                onPress={() => choosePhoto(setPhoto)}
              />
            }
          />
          {draft.text.trim() || photo ? (
            <IconButton
              icon="arrow-up"
              label={t('common:actions.send')}
              variant="gradient"
              disabled={!canSubmit}
              onPress={submitDraft}
            />
          ) : (
            <IconButton
              icon="mic"
              label={t('composer.record')}
              variant="glass"
              onPress={recorder.start}
            />
          )}
        </View>
      )}
    </View>
  );
}
