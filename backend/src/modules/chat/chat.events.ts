import type { ConversationEvents, MessageKind } from '@afterglow/contract/chat';
import { defineBusEvent, defineDomainEvent } from '../../events';

interface SentMessage {
  messageId: string;
  conversationId: string;
  /** Set for a message in a hub. */
  hubId: string | null;
  /** Set for a direct message. */
  recipientId: string | null;
  authorId: string;
  kind: MessageKind;
  body: string;
  /** The other members of the hub whom `body` mentions. Empty for a direct message. */
  mentionedUserIds: string[];
}

/** Handlers run while the conversation's row is locked, so their duration limits its throughput. */
export const messageSentEvent = defineDomainEvent<SentMessage>('message.sent');

/** The message was deleted by a member or hidden by staff. */
export const messageRemovedEvent = defineDomainEvent<{ messageId: string }>('message.removed');

export interface ConversationChange {
  conversationId: string;
  /** The sequence of the message concerned. */
  sequence: number;
  /** `visibility` is a removal or a restoration, and `detail` a pin or a reaction. */
  type: 'new' | 'visibility' | 'detail';
}

/** These can arrive out of commit order, so subscribers read the messages from the database. */
export const conversationChangedEvent = defineBusEvent<ConversationChange>('conversation.changed');

type Signal<Name extends keyof ConversationEvents> = {
  conversationId: string;
  senderId: string;
  event: Name;
  payload: ConversationEvents[Name];
};

/** A channel event that needs no ordering, for every subscriber except its sender. */
export const conversationSignalEvent = defineBusEvent<Signal<'typing'> | Signal<'message:read'>>(
  'conversation.signal',
);

/** Every subscriber of these conversations has to check access again and catch up. */
export const conversationsInvalidatedEvent = defineBusEvent<{ conversationIds: string[] }>(
  'conversations.invalidated',
);
