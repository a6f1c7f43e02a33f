import { CloudAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { describeError, isRefusal } from '../api/client';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

const SKELETON_WIDTHS = ['62%', '44%', '78%', '52%', '68%'];

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

function Skeleton(): ReactElement {
  return (
    <div
      role="status"
      aria-label="Loading"
      className="grid w-full content-start gap-5 p-5 motion-safe:animate-pulse"
    >
      {SKELETON_WIDTHS.map(width => (
        <div key={width} className="flex items-center gap-3">
          <div className="size-8 rounded-full bg-glass" />
          <div className="h-3 rounded-full bg-glass" style={{ width }} />
        </div>
      ))}
    </div>
  );
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isRefusal(query.error)) return children(query.data);
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      icon={CloudAlert}
      title="Couldn’t load this"
      message={describeError(query.error)}
      action={<Button onClick={() => query.refetch()}>Try again</Button>}
    />
  );
}
