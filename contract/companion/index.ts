import { z } from 'zod';
import {
  createPageSchema,
  defineRoute,
  idSchema,
  pageQuerySchema,
  timestampSchema,
  type ErrorDefinitions,
} from '../core';
import { createTextSchema } from '../text';

export const DAILY_AI_MESSAGE_LIMIT = 50;
export const MAX_AI_MESSAGE_CHARACTERS = 4000;
/** The longest that the server waits for the language model. */
export const AI_REPLY_TIMEOUT_SECONDS = 55;

export const MOODS = ['great', 'okay', 'low', 'stressed', 'angry'] as const;
const moodSchema = z.enum(MOODS);
export type Mood = z.output<typeof moodSchema>;

const aiMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(['user', 'assistant']),
  mood: moodSchema.nullable(),
  text: z.string(),
  /** Set on a message that signals self-harm, and on the reply to it. */
  flagged: z.boolean(),
  /** The notice that Wisp is an AI is shown before this message. */
  followsNotice: z.boolean(),
  at: timestampSchema,
});
export type AiMessage = z.output<typeof aiMessageSchema>;

const companionStatusSchema = z.object({
  remainingCount: z.int(),
  resetsAt: timestampSchema,
  isNoticeDue: z.boolean(),
});
export type CompanionStatus = z.output<typeof companionStatusSchema>;

export const aiMessageRequestSchema = z.object({
  /** A repeat with the same id returns the first reply. */
  id: idSchema.optional(),
  text: createTextSchema({ maxCharacters: MAX_AI_MESSAGE_CHARACTERS }),
  mood: moodSchema.nullish(),
});
export type AiMessageRequest = z.output<typeof aiMessageRequestSchema>;

const aiReplySchema = z.object({
  reply: z.string(),
  flagged: z.boolean(),
  crisisCard: z.boolean(),
  /** The stored message and its reply, in that order. */
  messages: z.array(aiMessageSchema),
  status: companionStatusSchema,
});
export type AiReply = z.output<typeof aiReplySchema>;

export const companionRoutes = {
  sendMessage: defineRoute({
    method: 'post',
    path: '/ai/messages',
    summary: 'Send a message to Wisp and get its reply',
    access: 'member',
    body: aiMessageRequestSchema,
    response: aiReplySchema,
  }),
  listMessages: defineRoute({
    method: 'get',
    path: '/ai/messages',
    summary: 'List the conversation with Wisp, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(aiMessageSchema),
  }),
  clearMessages: defineRoute({
    method: 'delete',
    path: '/ai/messages',
    summary: 'Delete the conversation with Wisp',
    access: 'member',
  }),
  getStatus: defineRoute({
    method: 'get',
    path: '/ai/status',
    summary: 'Get the number of messages left today',
    access: 'member',
    response: companionStatusSchema,
  }),
};

/** Both carry `crisisCard`, and `ai_limit_reached` carries `resetsAt`. */
export const companionErrors = {
  ai_limit_reached: {
    status: 429,
    message: `The limit of ${DAILY_AI_MESSAGE_LIMIT} messages a day is reached.`,
  },
  ai_unavailable: {
    status: 503,
    message: 'The companion could not reply. The message was not counted.',
  },
} as const satisfies ErrorDefinitions;
