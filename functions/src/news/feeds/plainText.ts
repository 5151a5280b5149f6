import { decodeHTMLStrict } from 'entities';
import { Parser, type Handler } from 'htmlparser2';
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

/** Counters, share buttons and emoji, which feeds send as images. */
const NOT_PICTURES = [
  /^data:/i,
  /\/(~r|~ff|emoji|smilies)\//i,
  /(gravatar\.com|doubleclick\.net)\//i,
  /\/(facebook|twitter|email|share|rss|pixel|spacer)\.(gif|png)/i,
];
const MIN_PICTURE_SIDE = 50;
/** The parser slows with depth, and no summary lies deeper than this. */
const MAX_HTML_DEPTH = 100;

/** Removes the markup that headlines carry. Other angle brackets, as in "<3" or "<name>", are text. */
export function stripHeadlineTags(title: string): string {
  return title.includes('<') ? title.replace(BREAKING_TAG, ' ').replace(INLINE_TAG, '') : title;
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

/** The text and the first picture of a piece of HTML. */
export function readHtml(html: string): { text: string; picture?: string } {
  const reader = new HtmlReader();
  reader.parser.end(html.slice(0, MAX_FIELD_LENGTH));
  return reader;
}

class HtmlReader implements Partial<Handler> {
  readonly parser = new Parser(this);
  text = '';
  picture?: string;
  private depth = 0;
  private skipping = 0;

  onopentag(tag: string, attributes: Record<string, string>): void {
    if (tag === 'img' && isPicture(attributes)) this.picture ??= attributes.src;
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

function isPicture({ src, width, height }: Record<string, string>): boolean {
  const isTiny = [width, height].some((side) => parseInt(side ?? '', 10) < MIN_PICTURE_SIDE);
  return !!src && !isTiny && !NOT_PICTURES.some((form) => form.test(src));
}
