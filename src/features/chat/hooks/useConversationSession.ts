import { useEffect, useMemo } from 'react';
import { callApi } from '#shared/api';
import { socket } from '#shared/socket';
import { readCachedSnapshot, registerSession } from '../services/chatCache';
import { ConversationSession } from '../services/conversationSession';

export function useConversationSession(
  conversationId: string,
  initialMessageId?: string,
): ConversationSession {
  const session = useMemo(
    () =>
      new ConversationSession({
        conversationId,
        initialMessageId,
        callApi,
        channels: socket,
        cachedSnapshot: readCachedSnapshot(conversationId),
      }),
    [conversationId, initialMessageId],
  );
  useEffect(() => registerSession(conversationId, session), [conversationId, session]);
  useEffect(() => session.connect(), [session]);
  return session;
}
