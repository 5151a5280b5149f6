import { decodeBuffer } from 'encoding-sniffer';
import { decodeHTMLStrict } from 'entities';
import { parseDate } from './dates';
import type { FeedBody } from './feedClient';
import { FeedError } from './feedError';
import { isTemplateImage } from './images';
import { readJsonFeed } from './jsonFeed';
import { canonicalUrl, webUrl } from './links';
import { readHtml, stripHeadlineTags, tidy } from './plainText';
import type { RawFeed, RawItem } from './rawFeed';
import { buildSummary } from './summary';
import { readXmlFeed } from './xmlFeed';

const MAX_ITEMS = 200;
/** A feed that is all repeats or bad links is not searched to its end. */
const MAX_ITEMS_TRIED = 5 * MAX_ITEMS;
const MAX_TITLE_LENGTH = 300;
/** Covers the XML declaration, but not a `<meta charset>` in an item's HTML. */
const XML_DECLARATION_BYTES = 80;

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

interface CandidateItem extends FeedItem {
  /** The first image in the item's HTML. Null if the feed declares `imageUrl`. */
  embeddedImageUrl: string | null;
}

/** Parses the bytes of an RSS, Atom or JSON feed into its newest items. Throws a `FeedError`. */
export function parseFeed({ bytes, charset, url }: FeedBody): Feed {
  const text = decodeBuffer(bytes, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
    maxBytes: XML_DECLARATION_BYTES,
  }).trimStart();
  if (!text) throw new FeedError('The feed is empty.');
  const raw = text.startsWith('{') ? readJsonFeed(text) : readXmlFeed(text);
  const items = selectNewestItems(raw, resolveBase(url, [raw.selfLink, raw.siteLink]));
  if (items.length === 0 && raw.items.length > 0) {
    throw new FeedError('No item of the feed has both a headline and a web link.');
  }
  // A string slice retains its parent string; cloning lets `text` be garbage-collected.
  return structuredClone({
    title: tidy(raw.title ?? '', MAX_TITLE_LENGTH),
    items: removeSharedValues(items),
  });
}

function resolveBase(url: string, links: (string | undefined)[] = []): string {
  return links.reduce<string>((base, link) => webUrl(link, base) ?? base, url);
}

/** Links inside CDATA sections are often still entity-escaped. */
function resolveLink(link: string | undefined, base: string): string | null {
  return webUrl(link && decodeHTMLStrict(link), base);
}

function selectNewestItems(feed: RawFeed, base: string): CandidateItem[] {
  const dated = feed.items
    .map((raw) => ({ raw, time: parseFirstDate(raw.dates) }))
    .sort((a, b) => (b.time ?? 0) - (a.time ?? 0))
    .slice(0, MAX_ITEMS_TRIED);

  const items: CandidateItem[] = [];
  const seenKeys = new Set<string>();
  for (const { raw, time } of dated) {
    const item = normaliseItem(raw, time, resolveBase(base, raw.bases));
    if (!item) continue;
    const keys = item.date ? [item.canonicalUrl, item.date + item.title] : [item.canonicalUrl];
    if (keys.some((key) => seenKeys.has(key))) continue;
    keys.forEach((key) => seenKeys.add(key));
    if (items.push(item) === MAX_ITEMS) break;
  }
  return items;
}

function parseFirstDate(dates: RawItem['dates']): number | null {
  for (const date of dates) {
    const time = date && parseDate(date);
    if (time) return time;
  }
  return null;
}

function normaliseItem(raw: RawItem, time: number | null, base: string): CandidateItem | null {
  const url = resolveLink(raw.link, base);
  const title = tidy(raw.titleIsHtml ? stripHeadlineTags(raw.title) : raw.title, MAX_TITLE_LENGTH);
  if (!url || !title) return null;

  const imageUrl = resolveLink(raw.image, base);
  let embeddedImageUrl: string | null = null;
  let summary = '';
  for (const html of [raw.summaryHtml, raw.contentHtml]) {
    if (!html || (summary && (imageUrl || embeddedImageUrl))) continue;
    const { text, picture } = readHtml(html);
    summary ||= buildSummary(html, text);
    if (!imageUrl) embeddedImageUrl ??= webUrl(picture, url);
  }
  return {
    url,
    canonicalUrl: canonicalUrl(url),
    guid: raw.guid ?? null,
    title,
    summary,
    imageUrl,
    embeddedImageUrl,
    date: time === null ? null : new Date(time).toISOString(),
  };
}

/** Clears each GUID that is not unique in `items`, and each embedded template image. */
function removeSharedValues(items: CandidateItem[]): FeedItem[] {
  const guidCounts = countValues(items.map(({ guid }) => guid));
  const imageCounts = countValues(items.map(({ embeddedImageUrl }) => embeddedImageUrl));
  return items.map((item) => {
    const isTemplate = isTemplateImage(imageCounts.get(item.embeddedImageUrl) ?? 0, items.length);
    return {
      url: item.url,
      canonicalUrl: item.canonicalUrl,
      title: item.title,
      summary: item.summary,
      date: item.date,
      guid: guidCounts.get(item.guid) === 1 ? item.guid : null,
      imageUrl: item.imageUrl ?? (isTemplate ? null : item.embeddedImageUrl),
    };
  });
}

function countValues<T>(values: T[]): Map<T, number> {
  const counts = new Map<T, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}
