import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from '#shared/api';

const MAX_QUERY_RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      retry: (failureCount, error) => !isRefusal(error) && failureCount < MAX_QUERY_RETRIES,
    },
    // A write that should wait for the network belongs in the outbox. Any other fails at once.
    mutations: { networkMode: 'always' },
  },
});
