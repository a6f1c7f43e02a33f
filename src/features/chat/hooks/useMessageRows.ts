import { useMemo } from 'react';
import { useOutboxItems } from '#shared/outbox';
import { useCurrentUser } from '#shared/session';
import { buildMessageRows, type MessageRowData } from '../services/messageRows';
import { messageHandler, reactionHandler } from '../services/outboxHandlers';
import type { Timeline } from '../services/timeline';

export function useMessageRows(
  conversationId: string,
  timeline: Timeline | null,
  firstUnreadId: string | null,
): MessageRowData[] {
  const currentUser = useCurrentUser();
  const outboxItems = useOutboxItems(
    messageHandler,
    message => message.conversationId === conversationId,
  );
  const reactionItems = useOutboxItems(reactionHandler);
  return useMemo(() => {
    const queuedReactions = reactionItems.map(item => item.payload);
    return buildMessageRows({ timeline, outboxItems, queuedReactions, firstUnreadId, currentUser });
  }, [timeline, outboxItems, reactionItems, firstUnreadId, currentUser]);
}
