import { chatRoutes } from '@afterglow/contract/chat';
import type { ServerContext } from '../../context';
import { handleRoute, type RouteHandler } from '../../http';
import { deleteMessage, setMessagePinned, setReaction } from './changes.service';
import {
  getConversation,
  listDirectConversations,
  markConversationRead,
  openDirectConversation,
  setConversationMuted,
  suggestMentions,
} from './conversations.service';
import { listMessageChanges, listMessages } from './history.service';
import { sendMessage } from './send.service';
import { countUnreadDirectConversations } from './summaries.queries';

export function createChatRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleRoute(chatRoutes.openDirectConversation, ({ userId, body }) =>
      openDirectConversation(context, userId, body.userId),
    ),
    handleRoute(chatRoutes.listDirectConversations, ({ userId, query }) =>
      listDirectConversations(context, userId, query),
    ),
    handleRoute(chatRoutes.countUnreadConversations, ({ userId }) =>
      countUnreadDirectConversations(context.db, userId),
    ),
    handleRoute(chatRoutes.getConversation, ({ userId, params }) =>
      getConversation(context, userId, params.id),
    ),
    handleRoute(chatRoutes.setConversationMuted, ({ userId, params, body }) =>
      setConversationMuted(context, userId, params.id, body.muted),
    ),
    handleRoute(chatRoutes.markConversationRead, ({ userId, params, body }) =>
      markConversationRead(context, userId, params.id, body.sequence),
    ),
    handleRoute(chatRoutes.suggestMentions, ({ userId, params, query }) =>
      suggestMentions(context, userId, params.id, query.q),
    ),
    handleRoute(chatRoutes.listMessages, ({ userId, params, query }) =>
      listMessages(context, userId, params.id, query),
    ),
    handleRoute(chatRoutes.listMessageChanges, ({ userId, params, query }) =>
      listMessageChanges(context, userId, params.id, query.afterRevision),
    ),
    handleRoute(chatRoutes.sendMessage, ({ userId, params, body }) =>
      sendMessage(context, userId, params.id, body),
    ),
    handleRoute(chatRoutes.deleteMessage, ({ userId, params }) =>
      deleteMessage(context, userId, params.id),
    ),
    handleRoute(chatRoutes.pinMessage, ({ userId, params }) =>
      setMessagePinned(context, userId, params.id, true),
    ),
    handleRoute(chatRoutes.unpinMessage, ({ userId, params }) =>
      setMessagePinned(context, userId, params.id, false),
    ),
    handleRoute(chatRoutes.addReaction, ({ userId, params }) =>
      setReaction(context, params.id, { userId, emoji: params.emoji, isAdded: true }),
    ),
    handleRoute(chatRoutes.removeReaction, ({ userId, params }) =>
      setReaction(context, params.id, { userId, emoji: params.emoji, isAdded: false }),
    ),
  ];
}
