import { escapeUTF8 } from 'entities';
import * as v from 'valibot';
import { FeedError } from './feedError';
import { webUrl } from './links';
import { checkDepth, MAX_FIELD_LENGTH, notAFeed, type RawFeed, type RawItem } from './rawFeed';

/** A value costs far more memory than the two or three bytes that can write it. */
const MAX_VALUES = 300_000;

/** A field of the wrong type counts as missing. */
const Text = v.fallback(
  v.optional(
    v.pipe(
      v.union([v.string(), v.number()]),
      v.transform((value) => String(value).slice(0, MAX_FIELD_LENGTH) || undefined),
    ),
  ),
  undefined,
);

const ItemSchema = v.object({
  id: Text,
  url: Text,
  external_url: Text,
  title: Text,
  summary: Text,
  content_html: Text,
  content_text: Text,
  image: Text,
  banner_image: Text,
  date_published: Text,
  date_modified: Text,
});

const FeedSchema = v.object({
  title: Text,
  feed_url: Text,
  home_page_url: Text,
  items: v.array(v.unknown()),
});

/** Reads JSON Feed 1 and 1.1. */
export function readJsonFeed(json: string): RawFeed {
  checkShape(json);
  const result = v.safeParse(FeedSchema, parseJson(json));
  if (!result.success) throw notAFeed();
  const { title, feed_url, home_page_url, items } = result.output;
  return { title, selfLink: feed_url, siteLink: home_page_url, items: items.flatMap(readItem) };
}

function readItem(value: unknown): RawItem[] {
  const { success, output: item } = v.safeParse(ItemSchema, value);
  if (!success || !item.title) return [];
  return [
    {
      title: item.title,
      link: item.url ?? item.external_url ?? webUrl(item.id) ?? undefined,
      guid: item.id,
      dates: [item.date_published, item.date_modified],
      summaryHtml: item.summary && escapeUTF8(item.summary),
      contentHtml: item.content_html ?? escapeUTF8(item.content_text ?? ''),
      image: item.image ?? item.banner_image,
    },
  ];
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new FeedError('The feed is not valid JSON.');
  }
}

/** Refuses a document that would fill the memory, before `JSON.parse` builds it. */
function checkShape(json: string): void {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '\\') at++;
    else if (character === '"') inString = !inString;
    else if (inString) continue;
    else if (character === '}' || character === ']') depth--;
    else if (character === ',') values++;
    else if (character === '{' || character === '[') {
      values++;
      checkDepth(++depth);
    }
    if (values > MAX_VALUES) throw new FeedError(`The feed has more than ${MAX_VALUES} values.`);
  }
}
