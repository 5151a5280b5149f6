import type { Game } from '@domain/scores/game';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { scoresStrings as strings } from '@/i18n/en/scores';

// A cached `Intl.DateTimeFormat` would keep the old time zone after the device's changes.
const DAY_FORMAT = { weekday: 'short', month: 'short', day: 'numeric' } as const;
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;

/** With `kickoffTbd`, `kickoff` is midnight Eastern, which is the previous date further west. */
export function formatKickoffDay({ kickoff, kickoffTbd }: Game): string {
  const timeZone = kickoffTbd ? 'America/New_York' : undefined;
  return new Date(kickoff).toLocaleDateString(undefined, { ...DAY_FORMAT, timeZone });
}

export function formatKickoffTime({ kickoff, kickoffTbd }: Game): string {
  if (kickoffTbd) return strings.undecided;
  return new Date(kickoff).toLocaleTimeString(undefined, TIME_FORMAT);
}

export function countdown({ kickoff, kickoffTbd }: Game, now: number): string | null {
  if (kickoffTbd) return strings.awaitingTime;
  const left = Date.parse(kickoff) - now;
  if (left >= 2 * DAY) return strings.kickoffIn(Math.round(left / DAY), 'day');
  if (left >= 2 * HOUR) return strings.kickoffIn(Math.round(left / HOUR), 'hour');
  return left > 0 ? strings.kickoffIn(Math.ceil(left / MINUTE), 'minute') : null;
}

/** "Updated hh:mm", with the day if that was not today. */
export function formatUpdatedLabel(updatedAt: string, now: number): string {
  const date = new Date(updatedAt);
  const time = date.toLocaleTimeString(undefined, { ...TIME_FORMAT, hour: '2-digit' });
  const isToday = date.toDateString() === new Date(now).toDateString();
  return strings.updated(
    isToday ? time : `${time}, ${date.toLocaleDateString(undefined, DAY_FORMAT)}`,
  );
}
