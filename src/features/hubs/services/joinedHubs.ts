import { MAX_UNREAD_COUNT, type ReadState } from '@afterglow/contract/chat';
import type { HubActivity, JoinedHub } from '@afterglow/contract/hubs';

// Each function returns null when the event cannot be applied and the list has to be fetched.

export function applyActivity(hub: JoinedHub, activity: HubActivity): JoinedHub | null {
  if (activity.afterSequence > hub.lastSequence) return null;
  const newSequences = activity.receivedSequences.filter(sequence => sequence > hub.lastSequence);
  const hasNewerMessage = (activity.lastMessage?.sequence ?? 0) > (hub.lastMessage?.sequence ?? 0);
  return {
    ...hub,
    lastSequence: Math.max(hub.lastSequence, activity.lastSequence),
    lastMessage: hasNewerMessage ? activity.lastMessage : hub.lastMessage,
    unreadCount: Math.min(MAX_UNREAD_COUNT, hub.unreadCount + newSequences.length),
  };
}

export function applyReadState(
  hub: JoinedHub,
  { readSequence, lastSequence, unreadCount }: ReadState,
): JoinedHub | null {
  if (readSequence <= hub.readSequence) return hub;
  return lastSequence < hub.lastSequence
    ? null
    : { ...hub, readSequence, lastSequence, unreadCount };
}

/** Removing or restoring a message matters only if it is unread or the last one. */
export function applyVisibilityChange(hub: JoinedHub, sequence: number): JoinedHub | null {
  return sequence > hub.readSequence || sequence >= (hub.lastMessage?.sequence ?? 0) ? null : hub;
}
