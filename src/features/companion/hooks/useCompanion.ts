import {
  companionRoutes,
  type AiMessage,
  type CompanionStatus,
} from '@afterglow/contract/companion';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { queryClient, usePagedQuery, type PagedQueryResult } from '#shared/query';

// Refetches the daily reset and the three-hour notice while the screen stays open.
const STATUS_REFETCH_INTERVAL_MS = 60_000;

export const companionKeys = {
  all: ['companion'],
  messages: ['companion', 'messages'],
  status: ['companion', 'status'],
  send: ['companion', 'send'],
} as const;

export function useCompanionMessages(): PagedQueryResult<AiMessage> {
  return usePagedQuery({
    queryKey: companionKeys.messages,
    isPersisted: true,
    fetchPage: (cursor, signal) =>
      callApi(companionRoutes.listMessages, { query: { cursor } }, { signal }),
  });
}

export function useCompanionStatus(): CompanionStatus | undefined {
  return useQuery({
    queryKey: companionKeys.status,
    queryFn: () => callApi(companionRoutes.getStatus),
    staleTime: 0,
    refetchInterval: STATUS_REFETCH_INTERVAL_MS,
  }).data;
}

export function useClearCompanionHistory(): UseMutationResult<void, unknown, void> {
  return useMutation({
    mutationFn: () => callApi(companionRoutes.clearMessages),
    onSuccess: () => queryClient.resetQueries({ queryKey: companionKeys.all }),
    onError: showErrorToast,
  });
}
