import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { createApiClient } from '../../../src/shared/api/apiClient';
import { isApiError, isRefusal } from '../../../src/shared/api/errors';

export { isApiError, isRefusal };

export const CURRENT_STAFF_KEY = ['currentStaff'];

// The browser sends the staff cookie, so there is no token.
export const { callApi } = createApiClient({
  serverUrl: window.location.origin,
  getToken: () => null,
});

/** Shows the sign-in page and drops everything that the session had loaded. */
export function clearSession(): void {
  queryClient.setQueryData(CURRENT_STAFF_KEY, null);
  queryClient.removeQueries({ predicate: query => query.queryKey[0] !== CURRENT_STAFF_KEY[0] });
}

function handleError(error: unknown): void {
  if (isApiError(error, 'unauthorized')) clearSession();
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleError }),
  mutationCache: new MutationCache({ onError: handleError }),
  defaultOptions: {
    queries: { retry: (failureCount, error) => failureCount < 2 && !isRefusal(error) },
    // A decision made offline must fail at once, not be sent later.
    mutations: { networkMode: 'always' },
  },
});

export function describeError(error: unknown): string {
  if (!isApiError(error)) return 'The server can’t be reached. Check your connection.';
  if (error.code === 'not_found') return 'This no longer exists, or you can’t review it.';
  return error.message;
}
