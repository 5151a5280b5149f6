import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';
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
const NOT_A_PICTURE = /^data:|\/~f?[fr]\/|\/emoji\/|\/smilies\/|gravatar\.com|doubleclick\.net/i;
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
  let text = '';
  let picture: string | undefined;
  let depth = 0;
  let skipping = 0;
  const pass = (tag: string, step: number): void => {
    depth += step;
    if (depth > MAX_HTML_DEPTH) parser.pause();
    if (NOT_PROSE.includes(tag)) skipping += step;
    if (!INLINE.includes(tag)) text += ' ';
  };
  const parser = new Parser({
    onopentag(tag, attributes) {
      if (tag === 'img' && isPicture(attributes)) picture ??= attributes.src;
      pass(tag, 1);
    },
    onclosetag: (tag) => pass(tag, -1),
    ontext(piece) {
      if (skipping <= 0) text += piece;
    },
  });
  parser.end(html.slice(0, MAX_FIELD_LENGTH));
  return { text, picture };
}

function isPicture({ src, width, height }: Record<string, string>): boolean {
  const isTiny = [width, height].some((side) => parseInt(side ?? '', 10) < MIN_PICTURE_SIDE);
  return !!src && !isTiny && !NOT_A_PICTURE.test(src);
}
