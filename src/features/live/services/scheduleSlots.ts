import { MAX_SCHEDULE_DAYS } from '@afterglow/contract/live';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

const SLOT_MINUTES = 30;
const MIN_LEAD_MINUTES = 5;

export function listTimeSlots(day: Date, now: Date): Date[] {
  const interval = { start: startOfDay(day), end: endOfDay(day) };
  const earliestTime = addMinutes(now, MIN_LEAD_MINUTES);
  return eachMinuteOfInterval(interval, { step: SLOT_MINUTES }).filter(
    slot => slot >= earliestTime,
  );
}

export function listScheduleDays(now: Date): Date[] {
  const days = Array.from({ length: MAX_SCHEDULE_DAYS }, (_, offset) =>
    addDays(startOfDay(now), offset),
  );
  return listTimeSlots(now, now).length > 0 ? days : days.slice(1);
}
