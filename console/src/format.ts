import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** For nouns with a regular plural, for example "3 reports". */
export function formatQuantity(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDuration(seconds: number): string {
  if (seconds < secondsInMinute) return `${Math.round(seconds)}s`;
  if (seconds < secondsInHour) return `${Math.round(seconds / secondsInMinute)}m`;
  if (seconds < 2 * secondsInDay) return `${formatNumber(seconds / secondsInHour)}h`;
  return `${formatNumber(seconds / secondsInDay)}d`;
}
