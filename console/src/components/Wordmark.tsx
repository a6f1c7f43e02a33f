import type { ReactElement } from 'react';
import { LOGO_SVG } from '../../../src/shared/theme';

export const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;

export function Wordmark({ textClassName }: { textClassName?: string }): ReactElement {
  return (
    <span className="flex items-center gap-2 font-display text-base font-extrabold tracking-tight">
      <img src={LOGO_URL} alt="" className="size-6 max-w-none" />
      <span className={textClassName}>
        Afterglow <span className="font-bold text-muted">Console</span>
      </span>
    </span>
  );
}
