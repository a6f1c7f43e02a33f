import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getAccessibleData, QueryFallback } from './QueryFallback';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ children, ...fallbackProps }: QueryViewProps<Data>): ReactNode {
  const data = getAccessibleData<Data>(fallbackProps.query);
  return data === undefined ? <QueryFallback {...fallbackProps} /> : children(data);
}
