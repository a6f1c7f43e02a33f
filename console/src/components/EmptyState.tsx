import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <div className="m-auto grid max-w-sm justify-items-center gap-1 px-6 py-16 text-center">
      <span className="mb-3 grid size-14 place-items-center rounded-2xl bg-accent-soft text-accent">
        <Icon size={26} strokeWidth={1.5} />
      </span>
      <p className="font-display text-lg font-bold">{title}</p>
      <p className="mb-3 text-muted">{message}</p>
      {action}
    </div>
  );
}
