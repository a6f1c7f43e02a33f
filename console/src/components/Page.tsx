import type { ReactElement, ReactNode } from 'react';
import { ScrollRegion } from './ScrollRegion';

interface PageHeaderProps {
  title: string;
  controls?: ReactNode;
}

export function PageHeader({ title, controls }: PageHeaderProps): ReactElement {
  return (
    <header className="flex min-h-14 shrink-0 flex-wrap items-center gap-2 border-b py-2 pl-6 pr-4">
      <title>{`${title} · Afterglow Console`}</title>
      <h1 className="mr-auto font-display text-lg font-extrabold tracking-tight">{title}</h1>
      {controls}
    </header>
  );
}

export function Page({
  children,
  ...headerProps
}: PageHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <div className="flex min-w-0 flex-1 flex-col">
      <PageHeader {...headerProps} />
      <ScrollRegion label={headerProps.title} className="flex flex-1 flex-col">
        {children}
      </ScrollRegion>
    </div>
  );
}
