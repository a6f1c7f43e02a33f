import { commentTextSchema, MAX_COMMENT_CHARACTERS } from '@afterglow/contract/posts';
import { countCharacters } from '@afterglow/contract/text';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { v4 as createUuid } from 'uuid';
import {
  CharacterCounter,
  GrowingTextInput,
  IconButton,
  Text,
  Touchable,
} from '#shared/components';
import { outbox } from '#shared/outbox';
import { commentHandler } from '../../services/comments';
import { setCommentDraft, useCommentDraft } from '../../store/commentDraftStore';

const QUICK_EMOJI = ['❤️', '🔥', '👏', '😍', '😂', '😮'];
const COUNTER_THRESHOLD = MAX_COMMENT_CHARACTERS - 50;

interface CommentComposerProps {
  postId: string;
  inputRef: Ref<NativeTextInput>;
  onSubmitted: () => void;
}

export function CommentComposer({
  postId,
  inputRef,
  onSubmitted,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation('posts');
  const draft = useCommentDraft(postId);
  const { data: validText } = commentTextSchema.safeParse(draft);

  function submitComment(): void {
    if (!validText) return;
    void outbox.enqueue(commentHandler, { id: createUuid(), postId, text: validText });
    setCommentDraft(postId, '');
    onSubmitted();
  }

  return (
    <View className="gap-1">
      <View className="flex-row justify-between">
        {QUICK_EMOJI.map(emoji => (
          <Touchable
            key={emoji}
            aria-label={t('comments.addEmoji', { emoji })}
            className="items-center justify-center"
            onPress={() => setCommentDraft(postId, draft + emoji)}
          >
            <Text variant="title" allowFontScaling={false}>
              {emoji}
            </Text>
          </Touchable>
        ))}
      </View>
      <View className="flex-row items-end gap-2">
        <GrowingTextInput
          ref={inputRef}
          label={t('comments.placeholder')}
          value={draft}
          onChangeText={text => setCommentDraft(postId, text)}
        />
        <IconButton
          icon="arrow-up"
          variant="gradient"
          label={t('comments.send')}
          disabled={!validText}
          onPress={submitComment}
        />
      </View>
      {countCharacters(draft) >= COUNTER_THRESHOLD && (
        <CharacterCounter text={draft} maxCharacters={MAX_COMMENT_CHARACTERS} />
      )}
    </View>
  );
}
