import { decodeHTMLStrict } from 'entities';
import { Parser, type Handler } from 'htmlparser2';
import { isThumbnailCandidate } from './images';
import { MAX_FIELD_LENGTH } from './rawFeed';

/** Elements that sit within a line, so that no space belongs around them. */
const INLINE = 'a abbr b cite code em font i mark q s small span strong sub sup u'.split(' ');
/** Elements whose text is no part of the story. */
const NOT_PROSE = 'script style noscript iframe svg figcaption template button'.split(' ');

const INLINE_TAG = new RegExp(`</?(?:${INLINE.join('|')})(?:\\s[^<>=]*=[^<>]*)?>`, 'gi');
const BREAKING_TAG = /<\/?(?:br|p|div|img|h[1-6])(?:\s[^<>]*)?\/?>|<(script|style)\b[^<]*<\/\1>/gi;
/** Soft hyphens, zero-width spaces and the controls that reverse a line's direction. */
const INVISIBLE = /[\u00ad\u200b\u202a-\u202e\u2066-\u2069\p{Cs}]/gu;
const UNTIDY_SPACE = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;

/** HTML that the feed escaped twice starts with an escaped tag. */
const ESCAPED_HTML = /^&lt;(p|div|a|img|figure)\b/i;
/** A CDATA section that the feed escaped, so that the XML parser returned it as text. */
const CDATA_SECTION = /^<!\[CDATA\[(.*)\]\]>$/s;
/** The parser slows with depth, and no summary lies deeper than this. */
const MAX_HTML_DEPTH = 100;

/** Removes the markup that headlines carry. Other angle brackets, as in "<3" or "<name>", are text. */
export function stripHeadlineTags(title: string): string {
  if (!title.includes('<')) return title;
  return title.replace(CDATA_SECTION, '$1').replace(BREAKING_TAG, ' ').replace(INLINE_TAG, '');
}

/** One line of readable text, cut at a word if it is too long. */
export function tidy(text: string, maxLength: number): string {
  // Many feeds escape their text once or twice too often.
  const line = decodeHTMLStrict(decodeHTMLStrict(text.slice(0, MAX_FIELD_LENGTH)))
    .replace(INVISIBLE, '')
    .replace(UNTIDY_SPACE, ' ')
    .trim();
  if (line.length <= maxLength) return line;
  const lastSpace = line.lastIndexOf(' ', maxLength - 1);
  const start = line.slice(0, lastSpace > maxLength / 2 ? lastSpace : maxLength - 1);
  return `${start.replace(/[.,;:\p{Cs}]$/u, '')}…`;
}

/** Extracts the text and the first thumbnail URL from an HTML fragment. */
export function readHtml(html: string): { text: string; picture?: string } {
  const reader = new HtmlReader();
  const fragment = html.replace(CDATA_SECTION, '$1').slice(0, MAX_FIELD_LENGTH);
  reader.parser.end(ESCAPED_HTML.test(fragment) ? decodeHTMLStrict(fragment) : fragment);
  return reader;
}

class HtmlReader implements Partial<Handler> {
  readonly parser = new Parser(this);
  text = '';
  picture?: string;
  private depth = 0;
  private skipping = 0;

  onopentag(tag: string, attributes: Record<string, string>): void {
    if (tag === 'img' && isThumbnailCandidate(attributes)) this.picture ??= attributes.src;
    this.pass(tag, 1);
  }

  onclosetag(tag: string): void {
    this.pass(tag, -1);
  }

  ontext(piece: string): void {
    if (this.skipping <= 0) this.text += piece;
  }

  private pass(tag: string, step: number): void {
    this.depth += step;
    if (this.depth > MAX_HTML_DEPTH) this.parser.pause();
    if (NOT_PROSE.includes(tag)) this.skipping += step;
    if (!INLINE.includes(tag)) this.text += ' ';
  }
}
