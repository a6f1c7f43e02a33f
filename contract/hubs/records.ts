import { z } from 'zod';
import { conversationSummarySchema, memberRoleSchema, type MessagePreview } from '../chat';
import { idSchema, interestSchema, timestampSchema, topicSchema } from '../core';
import { personSchema } from '../people';
import { createTextSchema } from '../text';

export const MAX_HUB_NAME_CHARACTERS = 50;
export const MAX_HUB_DESCRIPTION_CHARACTERS = 300;
export const MAX_HUB_RULES_CHARACTERS = 2000;
export const MAX_JOINED_HUB_COUNT = 200;

export const hubFieldsSchema = z.object({
  name: createTextSchema({ maxCharacters: MAX_HUB_NAME_CHARACTERS, singleLine: true }),
  topic: topicSchema,
  description: createTextSchema({
    maxCharacters: MAX_HUB_DESCRIPTION_CHARACTERS,
    allowEmpty: true,
  }),
  rules: createTextSchema({ maxCharacters: MAX_HUB_RULES_CHARACTERS, allowEmpty: true }),
});
export type HubFields = z.output<typeof hubFieldsSchema>;

export const hubSchema = z.object({
  id: idSchema,
  name: z.string(),
  topic: topicSchema,
  description: z.string(),
  rules: z.string(),
  ownerId: idSchema,
  memberCount: z.int(),
  /** Always equal to `id`. */
  conversationId: idSchema,
  createdAt: timestampSchema,
  /** The viewer's role, or null when the viewer is not a member. */
  role: memberRoleSchema.nullable(),
  muted: z.boolean(),
  /** A moderator removed the viewer, who cannot rejoin until a moderator allows it. */
  isBanned: z.boolean(),
});
export type Hub = z.output<typeof hubSchema>;

export const joinedHubSchema = conversationSummarySchema.extend({
  ...hubSchema.pick({ name: true, topic: true, memberCount: true }).shape,
  joinedAt: timestampSchema,
});
export type JoinedHub = z.output<typeof joinedHubSchema>;

function getActivityTimeMs(hub: JoinedHub): number {
  return Math.max(Date.parse(hub.joinedAt), Date.parse(hub.lastMessage?.createdAt ?? hub.joinedAt));
}

/** Orders by the later of the last message and joining, most recent first. */
export function sortByActivity(hubs: JoinedHub[]): JoinedHub[] {
  return [...hubs].sort((first, second) => getActivityTimeMs(second) - getActivityTimeMs(first));
}

export const hubMemberSchema = personSchema.extend({
  role: memberRoleSchema,
  sharedInterests: z.array(interestSchema),
  joinedAt: timestampSchema,
});
export type HubMember = z.output<typeof hubMemberSchema>;

export function getJoinedHubsTopic(userId: string): string {
  return `hubs:${userId}`;
}

/** Summarizes the messages of one hub in the range (afterSequence, lastSequence]. */
export interface HubActivity {
  hubId: string;
  afterSequence: number;
  lastSequence: number;
  /** The last MAX_UNREAD_COUNT messages in the range that others wrote and the subscriber may see. */
  receivedSequences: number[];
  lastMessage: MessagePreview | null;
}

/** Events on `hubs:<userId>`, which covers every hub that the user has joined. */
export interface JoinedHubsEvents {
  'hub:activity': HubActivity;
  /** The message with this sequence was removed or restored. */
  'hub:messageVisibility': { hubId: string; sequence: number };
  /** The hub was edited, closed or deleted, or one of its authors was deactivated or restored. */
  'hub:changed': { hubId: string };
}
