import {
  chatRoutes,
  type ChatUserEvents,
  type Conversation,
  type DirectConversationSummary,
} from '@afterglow/contract/chat';
import type { Page } from '@afterglow/contract/core';
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import {
  persistedQueryOptions,
  queryClient,
  usePagedQuery,
  type PagedQueryResult,
} from '#shared/query';
import { useUserChannel } from '#shared/socket';
import { chatKeys } from '../services/chatCache';

export type DirectConversation = Pick<Conversation, 'id' | 'peer' | 'muted'>;

export function useDirectConversations(
  searchText: string,
): PagedQueryResult<DirectConversationSummary> {
  return usePagedQuery({
    queryKey: chatKeys.directList(searchText),
    isPersisted: searchText === '',
    fetchPage: (cursor, signal) =>
      callApi(chatRoutes.listDirectConversations, { query: { q: searchText, cursor } }, { signal }),
  });
}

/** Counts the unmuted direct conversations that have unread messages. */
export function useUnreadConversationCount(): number {
  const { data } = useQuery({
    ...persistedQueryOptions,
    queryKey: chatKeys.unreadCount,
    queryFn: ({ signal }) => callApi(chatRoutes.countUnreadConversations, {}, { signal }),
  });
  return data?.count ?? 0;
}

function findListedConversation(userId: string): DirectConversation | undefined {
  const list = queryClient.getQueryData<InfiniteData<Page<DirectConversationSummary>>>(
    chatKeys.directList(''),
  );
  return list?.pages.flatMap(page => page.items).find(({ peer }) => peer.id === userId);
}

export function useDirectConversation(userId: string): UseQueryResult<DirectConversation> {
  const queryKey = chatKeys.directConversation(userId);
  useUserChannel<ChatUserEvents>({
    events: {
      'conversation:muted': ({ conversationId, muted }) =>
        queryClient.setQueryData<DirectConversation>(queryKey, conversation =>
          conversation?.id === conversationId ? { ...conversation, muted } : undefined,
        ),
    },
  });
  return useQuery<DirectConversation>({
    ...persistedQueryOptions,
    queryKey,
    async queryFn({ signal }) {
      const { id, peer, muted } = await callApi(
        chatRoutes.openDirectConversation,
        { body: { userId } },
        { signal },
      );
      return { id, peer, muted };
    },
    initialData: () => findListedConversation(userId),
    staleTime: 0,
  });
}
