import { truncateText } from '@afterglow/contract/text';
import type { NotificationRow } from './visibleNotifications.queries';

const MAX_EXCERPT_CHARACTERS = 120;

export function buildExcerpt(text: string | null): string | null {
  return text ? truncateText(text.replace(/\s+/g, ' '), MAX_EXCERPT_CHARACTERS) : null;
}

function getLinkPath({
  kind,
  actor,
  postId,
  commentId,
  hubId,
  messageId,
  liveSessionId,
  notice,
}: NotificationRow): string {
  switch (kind) {
    case 'like':
    case 'comment':
    case 'mention':
      return commentId ? `comments/${postId}` : `p/${postId}`;
    case 'follow':
    case 'followAccepted':
      return `u/${actor?.handle}`;
    case 'followRequest':
      return 'me/follow-requests';
    case 'liveStart':
      return `l/${liveSessionId}`;
    case 'hubMention':
      return `chat/${hubId}/${messageId}`;
    case 'exportReady':
      return 'me/data';
    case 'moderation':
      if (!notice || !('targetId' in notice)) return 'me/reports';
      return notice.targetType === 'post' ? `p/${notice.targetId}` : 'me/safety';
  }
}

export function buildNotificationLink(row: NotificationRow): string {
  return `afterglow://${getLinkPath(row)}`;
}
