import * as v from 'valibot';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An instant as `Date.toISOString()` writes it, so that text order is time order. */
export const IsoTimeSchema = v.pipe(v.string(), v.isoTimestamp());
