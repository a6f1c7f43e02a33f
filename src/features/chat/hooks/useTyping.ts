import {
  getConversationTopic,
  TYPING_INTERVAL_MS,
  type ConversationEvents,
} from '@afterglow/contract/chat';
import { useEffect, useRef, useState } from 'react';
import { isOnline } from '#shared/connectivity';
import { socket, useChannel } from '#shared/socket';

const TYPING_TIMEOUT_MS = TYPING_INTERVAL_MS + 2000;

type Typist = ConversationEvents['typing'] & { expiresAtMs: number };

export function useTypistNames(conversationId: string): string[] {
  const [typists, setTypists] = useState<Typist[]>([]);

  useChannel<ConversationEvents>(getConversationTopic(conversationId), {
    events: {
      typing: typist => {
        const expiresAtMs = Date.now() + TYPING_TIMEOUT_MS;
        setTypists(current => [
          ...current.filter(({ id }) => id !== typist.id),
          { ...typist, expiresAtMs },
        ]);
      },
      'message:new': ({ authorId }) =>
        setTypists(current => current.filter(({ id }) => id !== authorId)),
    },
  });

  const [oldestTypist] = typists;
  useEffect(() => {
    if (!oldestTypist) return undefined;
    const timer = setTimeout(
      () => setTypists(current => current.filter(typist => typist !== oldestTypist)),
      oldestTypist.expiresAtMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [oldestTypist]);

  return typists.map(typist => typist.displayName);
}

/** Returns a throttled function to call on each keystroke. */
export function useTypingNotifier(conversationId: string): () => void {
  const lastSentAtMsRef = useRef(0);
  return () => {
    if (!isOnline() || Date.now() - lastSentAtMsRef.current < TYPING_INTERVAL_MS) return;
    lastSentAtMsRef.current = Date.now();
    // A lost notice needs no handling, because the next keystroke repeats it.
    void Promise.allSettled([socket.push(getConversationTopic(conversationId), 'typing', {})]);
  };
}
