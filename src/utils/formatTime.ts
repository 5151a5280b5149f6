import { DAY, HOUR, MINUTE } from '@domain/time';
import { commonStrings } from '@/i18n/en/common';

const dayThisYear = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const dayAnyYear = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});

/** "5m ago" within a week, then the date. A time ahead of the device's clock is "Just now". */
export function timeAgo(time: string | number, now: number): string {
  const date = new Date(time);
  const age = now - date.getTime();
  if (age < MINUTE) return commonStrings.justNow;
  if (age < HOUR) return commonStrings.minutesAgo(Math.floor(age / MINUTE));
  if (age < DAY) return commonStrings.hoursAgo(Math.floor(age / HOUR));
  if (age < 7 * DAY) return commonStrings.daysAgo(Math.floor(age / DAY));
  const thisYear = date.getFullYear() === new Date(now).getFullYear();
  return (thisYear ? dayThisYear : dayAnyYear).format(date);
}
