import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

interface ScrollRegionProps {
  label: string;
  className?: string;
  children: ReactNode;
}

/** Focusable, so that the keyboard can scroll content that has no controls. */
export function ScrollRegion({ label, className, children }: ScrollRegionProps): ReactElement {
  return (
    <section
      aria-label={label}
      tabIndex={0}
      className={clsx('relative min-h-0 overflow-auto !-outline-offset-2', className)}
    >
      {children}
    </section>
  );
}
