import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { getLanguage, i18n } from '../i18n/instance';

type DateInput = Date | string | number;

const DATE_LOCALES = { en: enUS, fr };
const MAX_RELATIVE_DAYS = 6;

function formatWithPattern(date: DateInput, pattern: string): string {
  return format(date, pattern, { locale: DATE_LOCALES[getLanguage()] });
}

/** "3:05 PM" */
export function formatTime(date: DateInput): string {
  return formatWithPattern(date, 'p');
}

/** "Mar 4, 2026" */
export function formatDate(date: DateInput): string {
  return formatWithPattern(date, 'PP');
}

/** "Mar 4", with the year when it differs from the year of `now`. */
export function formatShortDate(date: DateInput, now: DateInput = Date.now()): string {
  if (!isSameYear(date, now)) return formatDate(date);
  return formatWithPattern(date, i18n.t('format.monthDayPattern'));
}

/** "Today", "Yesterday", "Tomorrow" or a short date. */
export function formatDay(date: DateInput, now: DateInput = Date.now()): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return i18n.t('format.today');
  if (dayOffset === -1) return i18n.t('format.yesterday');
  if (dayOffset === 1) return i18n.t('format.tomorrow');
  return formatShortDate(date, now);
}

/** "Tomorrow at 3:05 PM" */
export function formatDateTime(date: DateInput, now: DateInput = Date.now()): string {
  return i18n.t('format.dayAndTime', { day: formatDay(date, now), time: formatTime(date) });
}

/** The age of a past event: "now", "5m", "3h", "2d", then a short date. */
export function formatRelativeTime(date: DateInput, now: DateInput = Date.now()): string {
  const minutes = differenceInMinutes(now, date);
  const hours = Math.floor(minutes / minutesInHour);
  const days = Math.floor(minutes / minutesInDay);
  if (minutes < 1) return i18n.t('format.now');
  if (hours < 1) return i18n.t('format.minutes', { value: minutes });
  if (days < 1) return i18n.t('format.hours', { value: hours });
  if (days <= MAX_RELATIVE_DAYS) return i18n.t('format.days', { value: days });
  return formatShortDate(date, now);
}
