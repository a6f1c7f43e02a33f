import { TZDate } from '@date-fns/tz';
import { DAY_MS } from '../../clock';
import type { QuotaDay, QuotaRow } from './quota.queries';

// Not computed in SQL, because PostgreSQL may lack or misread a zone name that Intl accepts.
function getNextMidnight(timeMs: number, timeZone: string): string {
  const local = new TZDate(timeMs, timeZone);
  const midnight = new TZDate(local.getFullYear(), local.getMonth(), local.getDate() + 1, timeZone);
  return new Date(midnight.getTime()).toISOString();
}

/**
 * A day ends at midnight in the account's time zone. After a change of zone it also lasts at least
 * 24 hours from the previous reset, so that no sequence of changes shortens a day.
 */
export function getCurrentDay(
  { accountTimeZone, timeZone, resetsAt }: QuotaRow,
  now: Date,
): QuotaDay {
  let earliestEndMs = now.getTime();
  if (timeZone !== null && resetsAt !== null) {
    if (new Date(resetsAt) > now) return { timeZone, resetsAt };
    if (timeZone !== accountTimeZone) {
      earliestEndMs = Math.max(earliestEndMs, Date.parse(resetsAt) + DAY_MS - 1);
    }
  }
  return { timeZone: accountTimeZone, resetsAt: getNextMidnight(earliestEndMs, accountTimeZone) };
}
