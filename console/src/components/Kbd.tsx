import type { ReactElement } from 'react';

export function Kbd({ children }: { children: string }): ReactElement {
  return (
    <kbd className="inline-block min-w-5 rounded border border-glass-strong bg-glass px-1 text-center font-sans text-[0.6875rem] font-medium capitalize leading-[1.125rem]">
      {children}
    </kbd>
  );
}
