import { FeedError } from './feedError';

/** An item as its feed writes it. A field that the feed lacks is undefined. */
export interface RawItem {
  title: string;
  titleIsHtml?: boolean;
  link?: string;
  guid?: string;
  /** Date fields in order of preference. */
  dates: (string | undefined)[];
  summaryHtml?: string;
  contentHtml?: string;
  image?: string;
  /** The `xml:base` values in force, outermost first. */
  bases?: string[];
}

export interface RawFeed {
  title?: string;
  selfLink?: string;
  siteLink?: string;
  items: RawItem[];
}

/** Only the start of a field is ever shown, so no more than this is read. */
export const MAX_FIELD_LENGTH = 16_000;

const MAX_DEPTH = 256;

export function checkDepth(depth: number): void {
  if (depth > MAX_DEPTH) throw new FeedError(`The feed is nested more than ${MAX_DEPTH} deep.`);
}

export function notAFeed(): FeedError {
  return new FeedError('This is not an RSS, Atom or JSON feed.');
}
