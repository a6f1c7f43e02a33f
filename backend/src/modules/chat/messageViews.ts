import type { Message, MessageRemoval } from '@afterglow/contract/chat';
import type { ServerContext } from '../../context';
import { toUserSummary } from '../accounts';
import { toMedia } from '../media';
import type { ConversationAccess } from './access';
import { toMessagePreview } from './messagePreview';
import type { MessageRow } from './messages.queries';

export type Viewer = Pick<ConversationAccess, 'userId' | 'hiddenUserIds'>;

export function canSeeMessage(viewer: Viewer, row: MessageRow): boolean {
  return !row.isRemoved && !viewer.hiddenUserIds.has(row.author.id);
}

function countReactions(viewer: Viewer, row: MessageRow): Message['reactions'] {
  return (row.reactions ?? [])
    .map(({ emoji, userIds }) => ({
      emoji,
      count: userIds.filter(userId => !viewer.hiddenUserIds.has(userId)).length,
      includesViewer: userIds.includes(viewer.userId),
    }))
    .filter(reaction => reaction.count > 0);
}

export function toMessage(context: ServerContext, viewer: Viewer, row: MessageRow): Message {
  const quote =
    row.replyTo && !viewer.hiddenUserIds.has(row.replyTo.author.id) ? row.replyTo : null;
  const media = row.media && !row.isRemoved ? toMedia(context, row.media) : null;
  return {
    id: row.id,
    conversationId: row.conversationId,
    sequence: row.sequence,
    revision: row.revision,
    authorId: row.author.id,
    author: toUserSummary(context, row.author),
    authorRole: row.authorRole,
    kind: row.kind,
    body: row.isRemoved ? '' : row.body,
    mediaUrl: media?.url ?? null,
    media,
    replyToId: row.replyToId,
    replyTo: quote && toMessagePreview(context, quote),
    storyId: row.storyId,
    reactions: countReactions(viewer, row),
    pinned: row.pinned,
    isRemoved: row.isRemoved,
    createdAt: row.createdAt,
  };
}

export function toMessageRemoval({ id, revision }: MessageRow): MessageRemoval {
  return { id, revision };
}
