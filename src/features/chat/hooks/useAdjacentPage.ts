import { useMutation } from '@tanstack/react-query';
import type { ConversationSession } from '../services/conversationSession';

export interface AdjacentPage {
  hasFailed: boolean;
  loadPage: () => void;
}

/** Loads one page at a time in `direction`. Offline, the request waits for the network. */
export function useAdjacentPage(
  session: ConversationSession,
  direction: 'older' | 'newer',
): AdjacentPage {
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => session.loadAdjacentPage(direction),
    networkMode: 'online',
    gcTime: 0,
  });
  return {
    hasFailed: isError,
    loadPage() {
      if (!isPending) mutate();
    },
  };
}
