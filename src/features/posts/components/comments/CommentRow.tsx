import type { Comment } from '@afterglow/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  copyText,
  IconButton,
  RichText,
  showActionSheet,
  Text,
  Touchable,
  type SheetController,
} from '#shared/components';
import { formatRelativeTime } from '#shared/format';
import { navigate, useAppNavigation } from '#shared/navigation';
import { useCurrentUser } from '#shared/session';
import { confirmDeleteComment } from '../../services/comments';
import { formatHiddenNotice } from '../../services/postText';

interface CommentRowProps {
  comment: Comment;
  postAuthorId: string;
  /** The enclosing sheet, if any, which closes when another screen opens. */
  sheet?: SheetController;
  onReply: (comment: Comment) => void;
}

export function CommentRow({
  comment,
  postAuthorId,
  sheet,
  onReply,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const navigation = useAppNavigation();
  const currentUserId = useCurrentUser().id;
  const { id, author, text, hiddenReason } = comment;
  const isOwnComment = author.id === currentUserId;
  const canDelete = isOwnComment || postAuthorId === currentUserId;

  function openProfile(): void {
    sheet?.close();
    navigation.push('UserProfile', { userId: author.id });
  }

  function openReport(): void {
    navigate('Report', { targetType: 'comment', targetId: id, authorId: author.id });
  }

  function openMenu(): void {
    showActionSheet({
      actions: [
        !isOwnComment && {
          label: t('comments.reply'),
          icon: 'arrow-undo-outline',
          onPress: () => onReply(comment),
        },
        { label: t('common:actions.copy'), icon: 'copy-outline', onPress: () => copyText(text) },
        canDelete && {
          label: t('common:actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => confirmDeleteComment(comment),
        },
        !isOwnComment && {
          label: t('common:actions.report'),
          icon: 'flag-outline',
          isDestructive: true,
          onPress: () => (sheet ? sheet.closeAndRun(openReport) : openReport()),
        },
      ],
    });
  }

  return (
    <View className="-ml-1 -mr-3 flex-row items-start gap-2 py-2">
      <Touchable
        role="link"
        aria-label={t('openProfile', { name: author.displayName })}
        className="items-center justify-center"
        onPress={openProfile}
      >
        <Avatar user={author} size={36} />
      </Touchable>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text variant="label" color="secondary" numberOfLines={1} className="shrink">
            {author.displayName}
          </Text>
          {author.id === postAuthorId && (
            <Text variant="small" color="accent" className="shrink-0">
              {t('comments.author')}
            </Text>
          )}
          <Text variant="small" color="muted" className="shrink-0">
            {formatRelativeTime(comment.createdAt)}
          </Text>
        </View>
        <RichText onNavigate={sheet?.close}>{text}</RichText>
        {hiddenReason !== null && (
          <Text variant="caption" color="danger">
            {t('status.hidden.title')}. {formatHiddenNotice(hiddenReason)}
          </Text>
        )}
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        size="small"
        color="muted"
        label={t('comments.options', { name: author.displayName })}
        onPress={openMenu}
      />
    </View>
  );
}
