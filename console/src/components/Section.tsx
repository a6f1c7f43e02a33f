import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  controls?: ReactNode;
  children: ReactNode;
}

export function Section({ title, controls, children }: SectionProps): ReactElement {
  return (
    <section aria-label={title} className="flex min-w-0 flex-col gap-3">
      <div className="flex flex-wrap items-center gap-2">
        <h2 className="section-label mr-auto">{title}</h2>
        {controls}
      </div>
      {children}
    </section>
  );
}
