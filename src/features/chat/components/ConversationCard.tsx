import type { ConversationSummary } from '@afterglow/contract/chat';
import { truncateText } from '@afterglow/contract/text';
import { isToday } from 'date-fns/isToday';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, Skeleton, SkeletonGroup, Text } from '#shared/components';
import { formatDay, formatShortName, formatTime } from '#shared/format';
import { useOutboxItems } from '#shared/outbox';
import { useCurrentUser } from '#shared/session';
import type { ColorName } from '#shared/theme';
import { useMute } from '../hooks/useMute';
import { messageHandler } from '../services/outboxHandlers';
import { getPreviewText } from '../services/previewText';
import { useDraft } from '../store/draftStore';

const MAX_AUTHOR_NAME_CHARACTERS = 16;

interface ConversationCardProps {
  conversation: ConversationSummary;
  icon: ReactNode;
  title: string;
  /** Names the author of another member's last message. */
  showsAuthor?: boolean;
  onPress: () => void;
}

interface PreviewLine {
  label?: string;
  labelColor?: ColorName;
  text: string;
}

/** A failed message takes precedence over a draft, a queued message and the last message. */
function usePreviewLine(
  { id, lastMessage }: ConversationSummary,
  showsAuthor: boolean,
): PreviewLine {
  const { t } = useTranslation('chat');
  const currentUser = useCurrentUser();
  const draftText = useDraft(id).text.trim();
  const outboxItems = useOutboxItems(messageHandler, message => message.conversationId === id);
  const failedItem = outboxItems.find(item => item.status === 'failed');
  const unsentMessage = (failedItem ?? outboxItems.at(-1))?.payload;

  if (draftText && !failedItem) {
    return {
      label: t('list.draft'),
      labelColor: 'accent',
      text: getPreviewText({ kind: 'text', body: draftText }),
    };
  }
  if (unsentMessage) {
    const text = getPreviewText({
      kind: unsentMessage.attachment?.kind ?? 'text',
      body: unsentMessage.body,
    });
    return failedItem
      ? { label: t('status.failed'), labelColor: 'danger', text }
      : { label: t('status.queued'), text };
  }
  if (!lastMessage) return { text: t('empty.title') };
  const authorName = showsAuthor
    ? truncateText(formatShortName(lastMessage.author.displayName), MAX_AUTHOR_NAME_CHARACTERS)
    : undefined;
  return {
    label: lastMessage.author.id === currentUser.id ? t('list.you') : authorName,
    text: getPreviewText(lastMessage),
  };
}

export function ConversationCard({
  conversation,
  icon,
  title,
  showsAuthor = false,
  onPress,
}: ConversationCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const { label, labelColor = 'secondary', text } = usePreviewLine(conversation, showsAuthor);
  const { isMuted } = useMute(conversation.id, conversation.muted);
  const { unreadCount } = conversation;
  const hasUnread = unreadCount > 0;
  const sentAt = conversation.lastMessage?.createdAt;
  const time = sentAt && (isToday(sentAt) ? formatTime(sentAt) : formatDay(sentAt));
  const prefix = label ? t('list.prefix', { label }) : '';
  const labelParts = [
    title,
    hasUnread && t('list.unread', { count: unreadCount }),
    isMuted && t('list.muted'),
    prefix + text,
    time,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      className="mb-3 flex-row items-center gap-3"
      onPress={onPress}
    >
      {icon}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text variant="bodyStrong" numberOfLines={1} className="shrink">
            {title}
          </Text>
          {isMuted && <Icon name="notifications-off" size={13} color="muted" />}
          <Text
            variant="small"
            color={hasUnread && !isMuted ? 'accent' : 'muted'}
            className="ml-auto shrink-0"
          >
            {time}
          </Text>
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <Text
            variant="caption"
            color={hasUnread ? 'foreground' : 'muted'}
            numberOfLines={1}
            className="flex-1 text-left"
          >
            <Text variant="label" color={labelColor}>
              {prefix}
            </Text>
            {text}
          </Text>
          <Badge count={unreadCount} isMuted={isMuted} />
        </View>
      </View>
    </Card>
  );
}

export function ConversationListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: 5 }, (_value, index) => (
        <Skeleton key={index} className="h-20" />
      ))}
    </SkeletonGroup>
  );
}
