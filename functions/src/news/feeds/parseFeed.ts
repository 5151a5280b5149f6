import { isAscii, isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import { parseDate } from './dates';
import type { FeedBody } from './feedClient';
import { FeedError } from './feedError';
import { readJsonFeed } from './jsonFeed';
import { canonicalUrl, webUrl } from './links';
import { readHtml, stripHeadlineTags, tidy } from './plainText';
import type { RawFeed, RawItem } from './rawFeed';
import { readXmlFeed } from './xmlFeed';

const MAX_ITEMS = 200;
/** A feed that is all repeats or bad links is not searched to its end. */
const MAX_ITEMS_TRIED = 5 * MAX_ITEMS;
const MAX_TITLE_LENGTH = 300;
const MAX_SUMMARY_LENGTH = 280;
/** WordPress, which most fan sites run, ends every summary with this. */
const FEED_FOOTER = /\sThe post .{1,300} (appeared first|first appeared) on .{1,100}$/s;

/** What is kept of an item: plain text and web addresses. */
export interface FeedItem {
  url: string;
  canonicalUrl: string;
  /** Null if the feed gives none, or gives the same one to several items. */
  guid: string | null;
  title: string;
  summary: string;
  imageUrl: string | null;
  /** The time that the feed states, which may be in the future. */
  date: string | null;
}

export interface Feed {
  title: string;
  /** Newest first, each once. */
  items: FeedItem[];
}

/** Turns the bytes of an RSS, Atom or JSON feed into its newest items. Throws a `FeedError`. */
export function parseFeed(body: FeedBody): Feed {
  const text = decode(body).trimStart();
  if (!text) throw new FeedError('The feed is empty.');
  const raw = text.startsWith('{') ? readJsonFeed(text) : readXmlFeed(text);
  const items = newestItems(raw, resolveBase(body.url, [raw.selfLink, raw.siteLink]));
  if (items.length === 0 && raw.items.length > 0) {
    throw new FeedError('No item of the feed has both a headline and a web link.');
  }
  // A slice of a string keeps the whole string alive; a copy lets the feed's text be freed.
  return structuredClone({
    title: tidy(raw.title ?? '', MAX_TITLE_LENGTH),
    items: withoutSharedGuids(items),
  });
}

function decode({ bytes, charset }: FeedBody): string {
  // Labels are often wrong, while other encodings' accents are almost never valid UTF-8.
  const label = isUtf8(bytes) && !isAscii(bytes) ? 'utf-8' : charset;
  return decodeBuffer(bytes, { transportLayerEncodingLabel: label });
}

function resolveBase(url: string, links: (string | undefined)[] = []): string {
  return links.reduce<string>((base, link) => webUrl(link, base) ?? base, url);
}

function newestItems(feed: RawFeed, base: string): FeedItem[] {
  const dated = feed.items
    .map((raw) => ({ raw, time: parseDate(raw.date) }))
    .sort((a, b) => (b.time ?? 0) - (a.time ?? 0))
    .slice(0, MAX_ITEMS_TRIED);

  const items: FeedItem[] = [];
  const seen = new Set<string>();
  for (const { raw, time } of dated) {
    const item = normalise(raw, time, resolveBase(base, raw.bases));
    if (!item) continue;
    const keys = item.date ? [item.canonicalUrl, item.date + item.title] : [item.canonicalUrl];
    if (keys.some((key) => seen.has(key))) continue;
    keys.forEach((key) => seen.add(key));
    if (items.push(item) === MAX_ITEMS) break;
  }
  return items;
}

function normalise(raw: RawItem, time: number | null, base: string): FeedItem | null {
  const url = webUrl(raw.link, base);
  const title = tidy(raw.titleIsHtml ? stripHeadlineTags(raw.title) : raw.title, MAX_TITLE_LENGTH);
  if (!url || !title) return null;

  let summary = '';
  let imageUrl = webUrl(raw.image, base);
  for (const html of [raw.summaryHtml, raw.contentHtml]) {
    if (!html || (summary && imageUrl)) continue;
    const { text, picture } = readHtml(html);
    summary ||= tidy(text.replace(FEED_FOOTER, ''), MAX_SUMMARY_LENGTH);
    imageUrl ??= webUrl(picture, url);
  }
  const date = time === null ? null : new Date(time).toISOString();
  const guid = raw.guid ?? null;
  return { url, canonicalUrl: canonicalUrl(url), guid, title, summary, imageUrl, date };
}

function withoutSharedGuids(items: FeedItem[]): FeedItem[] {
  const uses = new Map<string | null, number>();
  for (const { guid } of items) uses.set(guid, (uses.get(guid) ?? 0) + 1);
  return items.map((item) => (uses.get(item.guid) === 1 ? item : { ...item, guid: null }));
}
