import { differenceInDays, differenceInMinutes, format, formatDistanceStrict } from 'date-fns';
import type { ReactElement } from 'react';

const MAX_RELATIVE_DAYS = 7;

function formatAge(value: string): string {
  const now = new Date();
  if (differenceInMinutes(now, value) === 0) return 'just now';
  if (Math.abs(differenceInDays(now, value)) >= MAX_RELATIVE_DAYS) return format(value, 'PP');
  return formatDistanceStrict(value, now, { addSuffix: true });
}

export function Timestamp({ value, isExact }: { value: string; isExact?: boolean }): ReactElement {
  const exactText = format(value, 'PP, HH:mm:ss');
  return (
    <time dateTime={value} title={exactText} className="whitespace-nowrap">
      {isExact ? exactText : formatAge(value)}
    </time>
  );
}
