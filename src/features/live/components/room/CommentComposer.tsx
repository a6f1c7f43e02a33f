import { liveCommentPushSchema, MAX_LIVE_COMMENT_CHARACTERS } from '@afterglow/contract/live';
import type { StreamMode } from '@afterglow/contract/streaming';
import { countCharacters } from '@afterglow/contract/text';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { CharacterCounter, IconButton, showErrorToast, TextInput } from '#shared/components';
import { colors } from '#shared/theme';
import { getActiveRoom } from '../../services/activeRoom';
import { useRoomStore } from '../../store/roomStore';
import { SURFACE_CLASSES } from './surfaces';

const COUNTER_THRESHOLD = MAX_LIVE_COMMENT_CHARACTERS - 40;

interface CommentComposerProps {
  mode: StreamMode;
  /** The room's controls, which the send button replaces while there is text. */
  children: ReactNode;
}

export function CommentComposer({ mode, children }: CommentComposerProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const isMuted = useRoomStore(state => state.participation.isCommentMuted);
  const [draft, setDraft] = useState('');
  const failedCommentRef = useRef<{ id: string; text: string } | null>(null);
  const text = isMuted ? '' : draft;
  const canSend = liveCommentPushSchema.safeParse({ text }).success;

  async function sendComment(): Promise<void> {
    if (!canSend) return;
    // A push that timed out may have been stored, so sending it again reuses its id.
    const failedComment = failedCommentRef.current;
    const comment = failedComment?.text === text ? failedComment : { id: createUuid(), text };
    failedCommentRef.current = null;
    setDraft('');
    try {
      await getActiveRoom()?.sendComment(comment);
    } catch (error) {
      failedCommentRef.current = comment;
      setDraft(laterText => (laterText ? `${text} ${laterText}` : text));
      showErrorToast(error);
    }
  }

  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <View
        className={clsx(
          'flex-1 flex-row items-center gap-2 rounded-full border border-glass-strong px-4',
          SURFACE_CLASSES[mode],
        )}
      >
        <TextInput
          aria-label={t('comments.label')}
          placeholder={t(isMuted ? 'comments.muted' : 'comments.placeholder')}
          placeholderTextColor={colors.secondary}
          readOnly={isMuted}
          value={text}
          returnKeyType="send"
          submitBehavior="submit"
          className="flex-1"
          onChangeText={setDraft}
          onSubmitEditing={sendComment}
        />
        {countCharacters(text) > COUNTER_THRESHOLD && (
          <CharacterCounter text={text} maxCharacters={MAX_LIVE_COMMENT_CHARACTERS} />
        )}
      </View>
      {text ? (
        <IconButton
          icon="arrow-up"
          label={t('common:actions.send')}
          variant="gradient"
          disabled={!canSend}
          onPress={sendComment}
        />
      ) : (
        children
      )}
    </View>
  );
}
