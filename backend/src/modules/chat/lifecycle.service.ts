import type { ServerContext } from '../../context';
import type { Transaction } from '../../db';
import { enqueueJob } from '../../jobs';
import { accountDeactivatedEvent, accountPurgingEvent, accountReactivatedEvent } from '../accounts';
import { conversationsInvalidatedEvent } from './chat.events';
import { purgeConversationJob } from './chat.jobs';
import {
  deleteMembers,
  listDirectConversationsOf,
  replaceVisibilitySalts,
  updateClosed,
} from './conversations.queries';
import { publishConversationsChanged } from './conversations.service';

export async function setConversationClosed(
  { bus }: ServerContext,
  transaction: Transaction,
  conversationId: string,
  isClosed: boolean,
): Promise<void> {
  await updateClosed(transaction, conversationId, isClosed);
  await bus.publish(transaction, conversationsInvalidatedEvent, {
    conversationIds: [conversationId],
  });
}

/** Ends access at once. A job deletes the messages, of which there can be millions. */
export async function deleteConversation(
  context: ServerContext,
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  await setConversationClosed(context, transaction, conversationId, true);
  await deleteMembers(transaction, conversationId);
  await enqueueJob(transaction, purgeConversationJob, { conversationId });
}

export function subscribeToAccountEvents(context: ServerContext): void {
  async function invalidateConversations(
    transaction: Transaction,
    { userId }: { userId: string },
  ): Promise<void> {
    const conversationIds = await replaceVisibilitySalts(transaction, userId);
    await context.bus.publish(transaction, conversationsInvalidatedEvent, { conversationIds });
    const conversations = await listDirectConversationsOf(transaction, userId);
    await publishConversationsChanged(
      context,
      transaction,
      conversations.map(({ peerId }) => peerId),
    );
  }

  context.events.subscribe(accountDeactivatedEvent, invalidateConversations);
  context.events.subscribe(accountReactivatedEvent, invalidateConversations);
  context.events.subscribe(accountPurgingEvent, async (transaction, { userId }) => {
    for (const { conversationId } of await listDirectConversationsOf(transaction, userId)) {
      await deleteConversation(context, transaction, conversationId);
    }
  });
}
