import { outbox, useOutboxItems } from '#shared/outbox';
import { muteHandler } from '../services/outboxHandlers';

/** Returns `storedMuted` with any queued change applied. */
export function useMute(
  conversationId: string,
  storedMuted: boolean,
): { isMuted: boolean; setMuted: (muted: boolean) => void } {
  const queuedChanges = useOutboxItems(
    muteHandler,
    change => change.conversationId === conversationId,
  );
  return {
    isMuted: queuedChanges.at(-1)?.payload.muted ?? storedMuted,
    setMuted: muted => void outbox.enqueue(muteHandler, { conversationId, muted }),
  };
}
