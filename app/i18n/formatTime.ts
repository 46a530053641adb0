import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from './index';

const MINUTE_MS = 60_000;
const UNAMBIGUOUS_DAY_COUNT = 180;

// Names come from the strings because the first Intl.DateTimeFormat is slow to create.
const MONTH_NAMES = t('time.months').split(' ');
const WEEKDAY_NAMES = t('time.weekdays').split(' ');

/** Formats `time` as "16 January" or "16 Jan", with the year when it is far from `now`. */
export function formatDate(time: number, now: number, length: 'short' | 'long' = 'long'): string {
  const isNear = Math.abs(differenceInCalendarDays(now, time)) < UNAMBIGUOUS_DAY_COUNT;
  const date = new Date(time);
  const month = MONTH_NAMES[date.getMonth()]?.slice(0, length === 'short' ? 3 : undefined);
  return `${date.getDate()} ${month}${isNear ? '' : ` ${date.getFullYear()}`}`;
}

export function formatRelativeTime(time: number, now: number): string {
  const minuteCount = Math.floor((now - time) / MINUTE_MS);
  if (minuteCount < 1) return t('time.justNow');
  if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount });
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  if (dayCount === 1) return t('time.yesterday');
  return dayCount < 7
    ? (WEEKDAY_NAMES[new Date(time).getDay()] ?? '')
    : formatDate(time, now, 'short');
}
