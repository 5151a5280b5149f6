import { fold } from '@domain/text';
import { HOUR, MINUTE } from '@domain/time';

/** Anything earlier is a placeholder, such as 1970 or year 1. */
const EARLIEST_YEAR = 1990;

/** How each month's name begins. Servers write it in their own language, against the standard. */
const MONTHS = [
  ['jan', 'ene', 'gen'],
  ['feb', 'fev'],
  ['mar', 'mrz', 'mrt'],
  ['apr', 'abr', 'avr'],
  ['may', 'mai', 'mag', 'mei'],
  ['jun', 'juin', 'giu'],
  ['jul', 'juil', 'lug'],
  ['aug', 'ago', 'aou'],
  ['sep', 'set'],
  ['oct', 'okt', 'out', 'ott'],
  ['nov'],
  ['dec', 'dez', 'dic'],
];

/** Hours ahead of UTC. */
// prettier-ignore
const FIXED_ZONES: Record<string, number> = {
  EST: -5, EDT: -4, CST: -6, CDT: -5, MST: -7, MDT: -6, PST: -8, PDT: -7,
  AKST: -9, AKDT: -8, HST: -10, BST: 1, CET: 1, CEST: 2, EET: 2, EEST: 3,
  MSK: 3, JST: 9, KST: 9, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13,
};

/** Zones whose offset depends on the season. */
const SEASONAL_ZONES: Record<string, string> = {
  ET: 'America/New_York',
  CT: 'America/Chicago',
  MT: 'America/Denver',
  PT: 'America/Los_Angeles',
};

const DAY_FORMS = [
  /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)/,
  /\b(?<day>\d\d?)(?:st|nd|rd|th|\.)?[\s-]+(?<month>\p{L}{3,})[.,]?[\s-]+(?<year>\d{4}|\d\d)(?![\d:])/u,
  /(?<month>\p{L}{3,})\.?\s+(?<day>\d\d?)(?:st|nd|rd|th)?,?\s+(?<year>\d{4})/u,
];
const CLOCK = /(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\b\.?)?(.*)/is;
const OFFSET = /([+-])(\d\d?):?(\d\d)?(?!\d)/;
/** The asctime format, which has the year last: "Tue Oct 13 09:00:00 EDT 2026". */
const ASCTIME = /^\w{3} (\w{3} +\d\d?) (\d\d:.*) (\d{4})$/;
const MAX_DATE_LENGTH = 100;

/**
 * Parses a feed's date into epoch milliseconds, to the second. Returns null if it is invalid or ambiguous.
 * `Date.parse` reads "Week 1" as 2001 and a time without a zone as local, and rejects "ET".
 */
export function parseDate(written: string | undefined): number | null {
  const text = written?.trim().slice(0, MAX_DATE_LENGTH).replace(ASCTIME, '$1 $3 $2') ?? '';
  for (const form of DAY_FORMS) {
    const match = form.exec(text);
    const midnight = match?.groups ? midnightOf(match.groups) : null;
    if (match && midnight !== null) {
      return addTimeOfDay(midnight, text.slice(match.index + match[0].length));
    }
  }
  return null;
}

function midnightOf({ year = '', month = '', day = '' }: Record<string, string>): number | null {
  const fullYear = Number(year.length === 2 ? (year < '70' ? '20' : '19') + year : year);
  const monthIndex = /\d/.test(month) ? Number(month) - 1 : monthNamed(fold(month));
  const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
  return fullYear >= EARLIEST_YEAR && date.getUTCMonth() === monthIndex ? date.getTime() : null;
}

function monthNamed(name: string): number {
  return MONTHS.findIndex((starts) => starts.some((start) => name.startsWith(start)));
}

/** Adds the time and zone written in `clock` to `midnight`. Returns null if a field is out of range. */
function addTimeOfDay(midnight: number, clock: string): number | null {
  const [, hours = 0, minutes = 0, seconds = 0, half, zone = ''] = CLOCK.exec(clock) ?? [];
  if (Number(hours) > 24 || Number(minutes) > 59 || Number(seconds) > 60) return null;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const localTime = new Date(midnight).setUTCHours(hour, Number(minutes), Number(seconds));
  return localTime - offsetOf(zone, localTime);
}

function offsetOf(zone: string, around: number): number {
  const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? [];
  if (sign) return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
  const name = zone.toUpperCase().match(/[A-Z]+/)?.[0] ?? '';
  const timeZone = SEASONAL_ZONES[name];
  if (timeZone) return offsetOf(offsetFormat(timeZone).format(around), around);
  return (FIXED_ZONES[name] ?? 0) * HOUR;
}

const offsetFormats: Record<string, Intl.DateTimeFormat> = {};

function offsetFormat(timeZone: string): Intl.DateTimeFormat {
  offsetFormats[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return offsetFormats[timeZone];
}
