import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorCode } from '#shared/i18n';
import { ErrorState } from './ErrorState';

/** Cached data outlives a failed refetch, unless the server has withdrawn access to it. */
export function getAccessibleData<Data>(query: {
  data: Data | undefined;
  error: unknown;
}): Data | undefined {
  const errorCode = query.error ? getErrorCode(query.error) : undefined;
  return errorCode === 'not_found' || errorCode === 'forbidden' ? undefined : query.data;
}

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };
  skeleton: ReactNode;
  isCompact?: boolean;
}

/** The loading, offline or error state of a query that has no data to show. */
export function QueryFallback({ query, skeleton, isCompact }: QueryFallbackProps): ReactNode {
  if (!query.isPaused && !query.error) return skeleton;
  return (
    <ErrorState
      error={query.error}
      isOffline={query.isPaused}
      isCompact={isCompact}
      onRetry={query.refetch}
    />
  );
}
