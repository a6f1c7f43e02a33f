import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

const TONE_CLASS_NAMES = {
  neutral: 'bg-glass text-secondary',
  accent: 'bg-accent-soft text-accent',
  danger: 'bg-danger-soft text-danger',
  live: 'bg-live-soft text-live',
  coin: 'bg-coin-soft text-coin',
};

interface BadgeProps {
  tone?: keyof typeof TONE_CLASS_NAMES;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', children }: BadgeProps): ReactElement {
  return (
    <span
      className={clsx(
        'inline-flex shrink-0 items-center gap-1.5 whitespace-nowrap rounded-full px-2 py-0.5 text-xs font-medium',
        TONE_CLASS_NAMES[tone],
      )}
    >
      {children}
    </span>
  );
}
