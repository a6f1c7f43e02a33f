import { getLanguage, i18n } from '../i18n/instance';

/** "12,480" */
export function formatNumber(value: number): string {
  return value.toLocaleString(getLanguage());
}

/** "999", "12.4K", "3M", rounded down. Hermes on iOS ignores Intl's compact notation. */
export function formatCount(count: number): string {
  if (count < 1_000) return formatNumber(count);
  const isMillions = count >= 1_000_000;
  const tenths = Math.floor(count / (isMillions ? 100_000 : 100));
  const value = formatNumber(tenths < 1_000 ? tenths / 10 : Math.floor(tenths / 10));
  return i18n.t(isMillions ? 'format.millions' : 'format.thousands', { value });
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "0:07", "12:30", "1:02:03" */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSeconds));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
