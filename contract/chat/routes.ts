import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import {
  createPageSchema,
  defineRoute,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type ErrorDefinitions,
} from '../core';
import { searchTextSchema } from '../text';
import {
  conversationSchema,
  conversationVersionSchema,
  directConversationSummarySchema,
  messageReactionSchema,
  messageSchema,
  newMessageSchema,
  readStateSchema,
} from './records';

const MESSAGE_PAGE_SIZE = 50;
export const MAX_CHANGE_COUNT = 200;

const messageQuerySchema = z
  .object({
    after: idSchema.optional(),
    before: idSchema.optional(),
    around: idSchema.optional(),
    limit: pageQuerySchema.shape.limit.unwrap().default(MESSAGE_PAGE_SIZE),
  })
  .refine(
    ({ after, before, around }) => [after, before, around].filter(Boolean).length <= 1,
    'Expected at most one of after, before and around',
  );
export type MessageQuery = z.output<typeof messageQuerySchema>;

/** `nextCursor` is the next value of `after` if the request had one, and otherwise of `before`. */
const messagePageSchema = createPageSchema(messageSchema).extend({
  ...conversationVersionSchema.shape,
  hasOlder: z.boolean(),
  hasNewer: z.boolean(),
});
export type MessagePage = z.output<typeof messagePageSchema>;

const messageRemovalSchema = messageSchema.pick({ id: true, revision: true });
export type MessageRemoval = z.output<typeof messageRemovalSchema>;

const messageChangesSchema = conversationVersionSchema.extend({
  /** In revision order. */
  changes: z.array(z.union([messageSchema, messageRemovalSchema])),
  /** False when more than MAX_CHANGE_COUNT messages changed. The client then reloads. */
  isComplete: z.boolean(),
});
export type MessageChanges = z.output<typeof messageChangesSchema>;

const reactionParamsSchema = idParamsSchema.extend({ emoji: messageReactionSchema });

export const chatRoutes = {
  openDirectConversation: defineRoute({
    method: 'post',
    path: '/conversations',
    summary: 'Get or create the direct conversation with a user',
    access: 'member',
    body: z.object({ userId: idSchema }),
    response: conversationSchema,
  }),
  listDirectConversations: defineRoute({
    method: 'get',
    path: '/conversations',
    summary: 'List direct conversations, most recently active first',
    access: 'member',
    query: pageQuerySchema.extend({ q: searchTextSchema.default('') }),
    response: createPageSchema(directConversationSummarySchema),
  }),
  countUnreadConversations: defineRoute({
    method: 'get',
    path: '/me/unread-conversations',
    summary: 'Count the unmuted direct conversations that have unread messages',
    access: 'member',
    response: z.object({ count: z.int() }),
  }),
  getConversation: defineRoute({
    method: 'get',
    path: '/conversations/:id',
    summary: 'Get a conversation with its pins and read state',
    access: 'member',
    params: idParamsSchema,
    response: conversationSchema,
  }),
  setConversationMuted: defineRoute({
    method: 'put',
    path: '/conversations/:id/muted',
    summary: 'Mute or unmute a hub or a direct conversation',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ muted: z.boolean() }),
  }),
  markConversationRead: defineRoute({
    method: 'put',
    path: '/conversations/:id/read',
    summary: 'Mark the messages up to a sequence as read',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ sequence: z.int().min(0) }),
    response: readStateSchema,
  }),
  suggestMentions: defineRoute({
    method: 'get',
    path: '/conversations/:id/mention-suggestions',
    summary: 'List members whose handle or name starts with a text',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ q: searchTextSchema.default('') }),
    response: createPageSchema(userSummarySchema),
  }),
  listMessages: defineRoute({
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'List the latest messages, or those after, before or around one, oldest first',
    access: 'member',
    params: idParamsSchema,
    query: messageQuerySchema,
    response: messagePageSchema,
  }),
  listMessageChanges: defineRoute({
    method: 'get',
    path: '/conversations/:id/changes',
    summary: 'List the stored messages that changed after a revision',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ afterRevision: z.coerce.number<number>().int().min(0) }),
    response: messageChangesSchema,
  }),
  sendMessage: defineRoute({
    method: 'post',
    path: '/conversations/:id/messages',
    summary: 'Send a message, like the message:new push',
    access: 'member',
    params: idParamsSchema,
    body: newMessageSchema,
    response: messageSchema,
  }),
  deleteMessage: defineRoute({
    method: 'delete',
    path: '/messages/:id',
    summary: 'Delete an own message, or in a hub one from a member with a lower role',
    access: 'member',
    params: idParamsSchema,
  }),
  pinMessage: defineRoute({
    method: 'put',
    path: '/messages/:id/pin',
    summary: 'Pin a message, unpinning the oldest pin beyond three',
    access: 'member',
    params: idParamsSchema,
  }),
  unpinMessage: defineRoute({
    method: 'delete',
    path: '/messages/:id/pin',
    summary: 'Unpin a message',
    access: 'member',
    params: idParamsSchema,
  }),
  addReaction: defineRoute({
    method: 'put',
    path: '/messages/:id/reactions/:emoji',
    summary: 'React to a message',
    access: 'member',
    params: reactionParamsSchema,
    response: messageSchema,
  }),
  removeReaction: defineRoute({
    method: 'delete',
    path: '/messages/:id/reactions/:emoji',
    summary: 'Remove an own reaction',
    access: 'member',
    params: reactionParamsSchema,
    response: messageSchema,
  }),
};

export const chatErrors = {
  cannot_message_self: { status: 400, message: 'A user cannot message their own account.' },
  dm_not_allowed: { status: 403, message: "The recipient's dmPolicy refuses this sender." },
  not_a_member: { status: 403, message: 'The user is not a member of this hub.' },
  role_too_low: { status: 403, message: 'This action requires a higher role in the hub.' },
  message_not_found: { status: 404, message: 'The message does not exist in this conversation.' },
  message_id_conflict: { status: 409, message: 'Another message already has this id.' },
} as const satisfies ErrorDefinitions;
