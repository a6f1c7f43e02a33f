import type { ReactElement, ReactNode } from 'react';
import { describeError } from '../api/client';
import type { PagedQuery } from '../api/hooks';
import { Button } from './Button';
import { FormError } from './FormError';
import { QueryView } from './QueryView';

interface PagedViewProps<Item> {
  query: PagedQuery<Item>;
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function PagedView<Item>({ query, empty, children }: PagedViewProps<Item>): ReactElement {
  return (
    <>
      <QueryView query={query}>{items => (items.length === 0 ? empty : children(items))}</QueryView>
      {query.hasNextPage && (
        <div className="grid justify-items-center gap-2 p-3">
          <FormError message={query.isFetchNextPageError ? describeError(query.error) : null} />
          <Button
            variant="plain"
            isLoading={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage()}
          >
            Show more
          </Button>
        </div>
      )}
    </>
  );
}
