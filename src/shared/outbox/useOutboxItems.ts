import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { outbox } from './outbox';
import type { OutboxHandler, OutboxItem } from './types';

/** Lists the queued, sending and failed items of `handler`, oldest first. */
export function useOutboxItems<Payload, Checkpoint>(
  handler: OutboxHandler<Payload, unknown, Checkpoint>,
  isMatch: (payload: Payload) => boolean = () => true,
): OutboxItem<Payload, Checkpoint>[] {
  return useStore(
    outbox.store,
    useShallow(() => outbox.getItems(handler).filter(item => isMatch(item.payload))),
  );
}
