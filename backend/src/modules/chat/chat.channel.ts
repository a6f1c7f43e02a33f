import { newMessageSchema, TYPING_INTERVAL_MS } from '@afterglow/contract/chat';
import type { ServerContext } from '../../context';
import { parseInput } from '../../errors';
import type { Subscription } from '../../socket';
import { accessChangedEvent, getUser } from '../accounts';
import { getAccess, type ConversationAccess } from './access';
import {
  conversationChangedEvent,
  conversationSignalEvent,
  conversationsInvalidatedEvent,
} from './chat.events';
import { ConversationFeed } from './conversationFeed';
import { sendMessage } from './send.service';
import { SubscriptionIndex } from './subscriptionIndex';

const MIN_TYPING_INTERVAL_MS = TYPING_INTERVAL_MS / 3;

type ChatSubscription = Subscription<ConversationAccess>;

export function registerConversationChannel(context: ServerContext): void {
  const { bus, db, sockets } = context;
  const feedsByConversationId = new Map<string, ConversationFeed>();
  const subscriptionsByUserId = new SubscriptionIndex<ConversationAccess>();
  const lastTypingTimesMs = new WeakMap<ChatSubscription, number>();

  function removeUnusedFeed(conversationId: string): void {
    if (!channel.hasSubscriptions(conversationId)) feedsByConversationId.delete(conversationId);
  }

  async function publishTyping(subscription: ChatSubscription): Promise<void> {
    const nowMs = performance.now();
    const elapsedMs = nowMs - (lastTypingTimesMs.get(subscription) ?? -Infinity);
    if (elapsedMs < MIN_TYPING_INTERVAL_MS) return;
    lastTypingTimesMs.set(subscription, nowMs);
    // A change of the peer's dmPolicy does not refresh `subscription.state`.
    const { canSend } = await getAccess(db, subscription.resourceId, subscription.userId);
    if (!canSend) return;

    const { id, displayName } = await getUser(context, db, subscription.userId);
    await bus.publish(db, conversationSignalEvent, {
      conversationId: subscription.resourceId,
      senderId: id,
      event: 'typing',
      payload: { id, displayName: displayName ?? '' },
    });
  }

  const channel = sockets.registerChannel<ConversationAccess>({
    prefix: 'conversation',
    authorize: ({ resourceId, userId }) => getAccess(db, resourceId, userId),
    onJoin(subscription) {
      subscriptionsByUserId.add(subscription.userId, subscription);
      if (feedsByConversationId.has(subscription.resourceId)) return;
      const feed = new ConversationFeed(context, channel, subscription.state);
      feedsByConversationId.set(subscription.resourceId, feed);
      // A change that committed during `authorize` found no feed to notify.
      void feed.broadcastChanges();
    },
    onLeave(subscription) {
      subscriptionsByUserId.remove(subscription.userId, subscription);
      removeUnusedFeed(subscription.resourceId);
    },
    pushHandlers: {
      'message:new': ({ userId, resourceId }, payload) =>
        sendMessage(context, userId, resourceId, parseInput(newMessageSchema, payload)),
      typing: publishTyping,
    },
  });

  bus.subscribe(conversationChangedEvent, ({ conversationId }) => {
    // A refused join ends without `onLeave`, and it can have been the last subscription.
    removeUnusedFeed(conversationId);
    return feedsByConversationId.get(conversationId)?.broadcastChanges();
  });
  bus.subscribe(conversationSignalEvent, ({ conversationId, senderId, event, payload }) =>
    channel.broadcastEach(conversationId, event, ({ userId, state }) =>
      userId === senderId || state.hiddenUserIds.has(senderId) ? null : payload,
    ),
  );
  bus.subscribe(conversationsInvalidatedEvent, ({ conversationIds }) => {
    for (const conversationId of conversationIds) {
      channel.reauthorize(conversationId);
      channel.broadcast(conversationId, 'access:changed', {});
    }
  });
  // The accounts module has already begun authorizing these subscriptions again.
  bus.subscribe(accessChangedEvent, ({ userIds }) => {
    for (const subscription of userIds.flatMap(userId => subscriptionsByUserId.list(userId))) {
      subscription.push('access:changed', {});
    }
  });
}
