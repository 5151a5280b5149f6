import { escapeUTF8 } from 'entities';
import { isWebUrl } from '@domain/urls';
import { FeedError } from './feedError';
import { isDecorationUrl } from './images';
import type { RawFeed, RawItem } from './rawFeed';
import { scanXml, type XmlField } from './xmlScanner';

/** When it was published, or failing that when it last changed. */
const DATE_FIELDS = ['pubdate', 'published', 'issued', 'dc:date', 'updated', 'modified'];

/** Reads RSS 0.9 to 2.0 and Atom. Real feeds mix their elements, so one reader knows them all. */
export function readXmlFeed(xml: string): RawFeed {
  const items: RawItem[] = [];
  const { channel, complete } = scanXml(xml, (fields, bases) => {
    const title = fieldOf(fields, 'title', 'dc:title', 'media:title');
    if (title) items.push(readItem(title, fields, bases));
  });
  if (!complete && items.length === 0) throw new FeedError('The feed is cut short.');
  return {
    title: textOf(channel, 'title'),
    selfLink: linksOf(channel, 'self')[0]?.attributes.href,
    siteLink: pageLinkOf(channel),
    items,
  };
}

function readItem(title: XmlField, fields: XmlField[], bases: string[]): RawItem {
  return {
    title: title.text,
    titleIsHtml: title.attributes.type !== 'text',
    link: pageLinkOf(fields) ?? permalinkOf(fields),
    guid: textOf(fields, 'guid', 'id'),
    dates: DATE_FIELDS.map((name) => textOf(fields, name)),
    summaryHtml: htmlOf(fields, 'description', 'summary'),
    contentHtml: htmlOf(fields, 'content:encoded', 'content', 'media:description'),
    image: findImageUrl(fields),
    bases,
  };
}

/** The first of the named fields that is not blank. */
function fieldOf(fields: XmlField[], ...names: string[]): XmlField | undefined {
  for (const wanted of names) {
    const field = fields.find(({ name, text }) => name === wanted && text);
    if (field) return field;
  }
  return undefined;
}

function textOf(fields: XmlField[], ...names: string[]): string | undefined {
  return fieldOf(fields, ...names)?.text;
}

function htmlOf(fields: XmlField[], ...names: string[]): string | undefined {
  const field = fieldOf(fields, ...names);
  return field?.attributes.type === 'text' ? escapeUTF8(field.text) : field?.text;
}

function linksOf(fields: XmlField[], relation: string): XmlField[] {
  return fields.filter(
    ({ name, attributes: { href, rel = 'alternate' } }) =>
      name === 'link' && href && rel === relation,
  );
}

function pageLinkOf(fields: XmlField[]): string | undefined {
  const alternates = linksOf(fields, 'alternate');
  const page = alternates.find(({ attributes: { type = 'html' } }) => type.includes('html'));
  return textOf(fields, 'link') ?? (page ?? alternates[0])?.attributes.href;
}

function permalinkOf(fields: XmlField[]): string | undefined {
  const guid = fieldOf(fields, 'guid', 'id');
  const claim = guid?.attributes.ispermalink?.toLowerCase();
  return guid && (claim ? claim === 'true' : isWebUrl(guid.text)) ? guid.text : undefined;
}

function named(fields: XmlField[], wanted: string): XmlField[] {
  return fields.filter(({ name }) => name === wanted);
}

function findImageUrl(fields: XmlField[]): string | undefined {
  const candidates = [
    ...named(fields, 'media:content').filter(isImage).sort(widestFirst),
    ...named(fields, 'media:thumbnail').sort(widestFirst),
    ...[...named(fields, 'enclosure'), ...linksOf(fields, 'enclosure')].filter(isImage),
    ...named(fields, 'itunes:image'),
    ...named(fields, 'image').filter(({ text }) => isWebUrl(text)),
  ];
  return candidates
    .map(({ attributes, text }) => attributes.url ?? attributes.href ?? text)
    .find((url) => url && !isDecorationUrl(url));
}

function isImage({ attributes: { medium, type, url, href } }: XmlField): boolean {
  const address = url ?? href;
  const kind = medium || type;
  if (!address) return false;
  return kind ? kind.startsWith('image') : !/\.(mp[34]|m3u8|m4[av]|mov|pdf)\b/i.test(address);
}

function widestFirst(a: XmlField, b: XmlField): number {
  return (Number(b.attributes.width) || 0) - (Number(a.attributes.width) || 0);
}
