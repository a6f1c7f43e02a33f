import type { Message, MessagePreview } from '@afterglow/contract/chat';
import { persistedQueryOptions, queryClient } from '#shared/query';
import type { ConversationSession } from './conversationSession';
import {
  listSnapshotMessages,
  omitSnapshotMessages,
  type ConversationSnapshot,
} from './conversationState';
import { applyAcknowledgement, sliceTimeline } from './timeline';

const CACHED_MESSAGE_COUNT = 30;

export const chatKeys = {
  inbox: ['chat', 'inbox'],
  directList: (searchText: string) => ['chat', 'inbox', 'list', searchText] as const,
  unreadCount: ['chat', 'inbox', 'unreadCount'],
  directConversation: (userId: string) => ['chat', 'direct', userId] as const,
  snapshots: ['chat', 'snapshot'],
  snapshot: (conversationId: string) => ['chat', 'snapshot', conversationId] as const,
  mentions: (conversationId: string, prefix: string) =>
    ['chat', 'mentions', conversationId, prefix] as const,
  recipients: (searchText: string) => ['chat', 'recipients', searchText] as const,
  story: (storyId: string) => ['chat', 'story', storyId] as const,
};

queryClient.setQueryDefaults(chatKeys.snapshots, {
  ...persistedQueryOptions,
  structuralSharing: false,
});

const openSessions = new Map<ConversationSession, string>();

export function readCachedSnapshot(conversationId: string): ConversationSnapshot | undefined {
  return queryClient.getQueryData(chatKeys.snapshot(conversationId));
}

function cacheSnapshot(conversationId: string, snapshot: ConversationSnapshot | null): void {
  const queryKey = chatKeys.snapshot(conversationId);
  if (!snapshot) return queryClient.removeQueries({ queryKey });
  if (snapshot.timeline.hasNewer) return;
  const timeline = sliceTimeline(
    snapshot.timeline,
    snapshot.timeline.messages.length - CACHED_MESSAGE_COUNT,
  );
  queryClient.setQueryData(queryKey, { ...snapshot, timeline });
}

/** Caches the session's latest messages and passes it outbox results, until the result is called. */
export function registerSession(conversationId: string, session: ConversationSession): () => void {
  openSessions.set(session, conversationId);
  const unsubscribe = session.store.subscribe(({ snapshot }, previousState) => {
    if (snapshot !== previousState.snapshot) cacheSnapshot(conversationId, snapshot);
  });
  return () => {
    openSessions.delete(session);
    unsubscribe();
  };
}

function listOpenSessions(conversationId: string): ConversationSession[] {
  return [...openSessions.keys()].filter(session => openSessions.get(session) === conversationId);
}

export function storeAcknowledgedMessage(message: Message): void {
  const snapshot = readCachedSnapshot(message.conversationId);
  if (snapshot) {
    cacheSnapshot(message.conversationId, {
      ...snapshot,
      timeline: applyAcknowledgement(snapshot.timeline, message),
    });
  }
  for (const session of listOpenSessions(message.conversationId)) session.applyReply(message);
}

function listCachedSnapshots(): ConversationSnapshot[] {
  return queryClient
    .getQueriesData<ConversationSnapshot>({ queryKey: chatKeys.snapshots })
    .flatMap(([, snapshot]) => snapshot ?? []);
}

export function listCachedMessages(): MessagePreview[] {
  return listCachedSnapshots().flatMap(listSnapshotMessages);
}

/** For closed chats. An open one receives removals on its own channel. */
export function removeCachedMessages(isMatch: (message: MessagePreview) => boolean): void {
  for (const snapshot of listCachedSnapshots()) {
    if (!listSnapshotMessages(snapshot).some(isMatch)) continue;
    cacheSnapshot(snapshot.conversation.id, omitSnapshotMessages(snapshot, isMatch));
  }
}

export function invalidateInbox(): void {
  void queryClient.invalidateQueries({ queryKey: chatKeys.inbox });
}
