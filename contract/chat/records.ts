import { z } from 'zod';
import { userSummarySchema } from '../accounts';
import { idSchema, timestampSchema } from '../core';
import { mediaSchema } from '../media';
import { createTextSchema } from '../text';

const MAX_MESSAGE_CHARACTERS = 4000;
export const MAX_PREVIEW_CHARACTERS = 140;
export const MAX_PIN_COUNT = 3;
/** Counting stops here, which bounds its cost. The app shows this value as "99+". */
export const MAX_UNREAD_COUNT = 100;

export const MESSAGE_REACTIONS = ['❤️', '👍', '😂', '😮', '😢', '🔥'] as const;
export const messageReactionSchema = z.enum(MESSAGE_REACTIONS);
export type MessageReaction = z.output<typeof messageReactionSchema>;

export const messageKindSchema = z.enum(['text', 'image', 'voice']);
export type MessageKind = z.output<typeof messageKindSchema>;

/** Both members of a direct conversation are its owners. */
export const memberRoleSchema = z.enum(['owner', 'moderator', 'member']);
export type MemberRole = z.output<typeof memberRoleSchema>;

const ROLE_RANKS: Record<MemberRole, number> = { member: 0, moderator: 1, owner: 2 };

/** In a hub, removing a member or their message requires a higher role than theirs. */
export function hasHigherRole(actorRole: MemberRole, targetRole: MemberRole): boolean {
  return ROLE_RANKS[actorRole] > ROLE_RANKS[targetRole];
}

export function canModerate(role: MemberRole): boolean {
  return hasHigherRole(role, 'member');
}

/** A message as quotes, pins and lists show it. `body` is cut to MAX_PREVIEW_CHARACTERS. */
export const messagePreviewSchema = z.object({
  id: idSchema,
  /** The position in the conversation, assigned in commit order from 1. */
  sequence: z.int(),
  author: userSummarySchema,
  kind: messageKindSchema,
  body: z.string(),
  createdAt: timestampSchema,
});
export type MessagePreview = z.output<typeof messagePreviewSchema>;

export const messageSchema = messagePreviewSchema.extend({
  conversationId: idSchema,
  authorId: idSchema,
  authorRole: memberRoleSchema,
  /** The conversation's revision at this message's last change, or 0 if it never changed. */
  revision: z.int(),
  mediaUrl: z.string().nullable(),
  media: mediaSchema.nullable(),
  replyToId: idSchema.nullable(),
  /** Null although `replyToId` is set when the viewer may not see the quoted message. */
  replyTo: messagePreviewSchema.nullable(),
  /** The story that a direct message answers. GET /posts/:id applies its visibility and expiry. */
  storyId: idSchema.nullable(),
  reactions: z.array(
    z.object({ emoji: messageReactionSchema, count: z.int(), includesViewer: z.boolean() }),
  ),
  pinned: z.boolean(),
  /** True only in the reply to a repeated send of a message that has since been removed. */
  isRemoved: z.boolean(),
});
export type Message = z.output<typeof messageSchema>;

const newMessageFields = {
  id: idSchema,
  replyToId: idSchema.nullish(),
  storyId: idSchema.nullish(),
  /** Sending marks the messages up to this sequence as read, and by default all earlier ones. */
  readSequence: z.int().min(0).optional(),
};
export const messageTextSchema = createTextSchema({ maxCharacters: MAX_MESSAGE_CHARACTERS });
export const messageCaptionSchema = createTextSchema({
  maxCharacters: MAX_MESSAGE_CHARACTERS,
  allowEmpty: true,
});
export const newMessageSchema = z.discriminatedUnion('kind', [
  z.object({ ...newMessageFields, kind: z.literal('text'), body: messageTextSchema }),
  z.object({
    ...newMessageFields,
    kind: z.enum(['image', 'voice']),
    mediaId: idSchema,
    body: messageCaptionSchema.default(''),
  }),
]);
export type NewMessage = z.output<typeof newMessageSchema>;

/** The state of a conversation that a response reflects at least. */
export const conversationVersionSchema = z.object({
  lastSequence: z.int(),
  /** Incremented by each change to a stored message: removal, restoration, pin or reaction. */
  revision: z.int(),
  /** Changes with the set of authors whom the viewer may see. Cached messages are then invalid. */
  visibilityKey: z.string(),
});
export type ConversationVersion = z.output<typeof conversationVersionSchema>;

export const conversationSchema = conversationVersionSchema.extend({
  id: idSchema,
  kind: z.enum(['hub', 'direct']),
  /** The other member of a direct conversation. */
  peer: userSummarySchema.nullable(),
  peerReadSequence: z.int(),
  role: memberRoleSchema,
  muted: z.boolean(),
  /** False when the peer's `dmPolicy` refuses the viewer. */
  canSend: z.boolean(),
  readSequence: z.int(),
  firstUnreadId: idSchema.nullable(),
  /** Most recently pinned first. */
  pins: z.array(messagePreviewSchema),
});
export type Conversation = z.output<typeof conversationSchema>;

export const readStateSchema = z.object({
  readSequence: z.int(),
  /** The sequence up to which `unreadCount` was counted. */
  lastSequence: z.int(),
  unreadCount: z.int(),
});
export type ReadState = z.output<typeof readStateSchema>;

/** What a list of hubs or direct conversations shows of each one. */
export const conversationSummarySchema = readStateSchema.extend({
  id: idSchema,
  muted: z.boolean(),
  lastMessage: messagePreviewSchema.nullable(),
});
export type ConversationSummary = z.output<typeof conversationSummarySchema>;

export const directConversationSummarySchema = conversationSummarySchema.extend({
  peer: userSummarySchema,
});
export type DirectConversationSummary = z.output<typeof directConversationSummarySchema>;
