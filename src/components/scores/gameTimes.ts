import type { Game } from '@domain/scores/game';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { scoresStrings as strings } from '@/i18n/en/scores';

const DAY_PARTS = { weekday: 'short', month: 'short', day: 'numeric' } as const;
const localDay = new Intl.DateTimeFormat(undefined, DAY_PARTS);
const easternDay = new Intl.DateTimeFormat(undefined, {
  ...DAY_PARTS,
  timeZone: 'America/New_York',
});
const localTime = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const paddedTime = new Intl.DateTimeFormat(undefined, { hour: '2-digit', minute: '2-digit' });

/** An undecided kickoff is midnight Eastern, which further west would be the day before. */
export function kickoffDay({ kickoff, kickoffTbd }: Game): string {
  return (kickoffTbd ? easternDay : localDay).format(new Date(kickoff));
}

export function kickoffTime({ kickoff, kickoffTbd }: Game): string {
  return kickoffTbd ? strings.undecided : localTime.format(new Date(kickoff));
}

export function countdown({ kickoff, kickoffTbd }: Game, now: number): string | null {
  if (kickoffTbd) return strings.awaitingTime;
  const left = Date.parse(kickoff) - now;
  if (left >= 2 * DAY) return strings.kickoffIn(Math.round(left / DAY), 'day');
  if (left >= 2 * HOUR) return strings.kickoffIn(Math.round(left / HOUR), 'hour');
  return left > 0 ? strings.kickoffIn(Math.ceil(left / MINUTE), 'minute') : null;
}

/** "Updated hh:mm", with the day if that was not today. */
export function updatedLabel(updatedAt: string, now: number): string {
  const date = new Date(updatedAt);
  const time = paddedTime.format(date);
  const today = date.toDateString() === new Date(now).toDateString();
  return strings.updated(today ? time : `${time}, ${localDay.format(date)}`);
}
