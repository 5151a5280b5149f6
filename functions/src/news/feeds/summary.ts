import { tidy } from './plainText';

const MAX_SUMMARY_LENGTH = 280;

/** Text that publishing platforms append to every item. */
const FOOTER_PATTERNS = [
  /\bThe post .{1,300} (appeared first|first appeared) on .{1,100}$/s,
  /\b(Continue [Rr]eading|Read [Mm]ore)\b[^.]{0,60}[.\s]*$/,
  /\bsubmitted by .{1,100}\[link\].{1,40}comments?\]\s*$/s,
];

/** Aggregators describe an item with a list of links, whose headlines would add false topics. */
const LINK_LIST_PATTERN = /^<ol>\s*<li>\s*<a\s/i;

/** Builds an item's summary from its `html` and that HTML's `text`. Returns '' if it has no prose. */
export function buildSummary(html: string, text: string): string {
  if (html === 'null' || LINK_LIST_PATTERN.test(html)) return '';
  const prose = FOOTER_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ''), text);
  return tidy(prose, MAX_SUMMARY_LENGTH);
}
