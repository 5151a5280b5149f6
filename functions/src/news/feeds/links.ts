import { unescape } from 'node:querystring';
import { isWebUrl } from '@domain/urls';

const MAX_URL_LENGTH = 2048;

/** Parameters that say how a reader arrived, never which page is meant. */
// prettier-ignore
const TRACKING_NAMES = new Set([
  'fbclid', 'gclid', 'dclid', 'msclkid', 'yclid', 'igshid', '_ga', '_hsenc', '_hsmi', 'mkt_tok',
  'guccounter', 'ncid', 'cmpid', 'cmp', 'ocid', 'icid', 'ito', 'ftag', 'taid', 'xtor', 'wt_mc',
  'wt.mc_id', 'wprss', 'smid', 'ex_cid', 'ref_src',
]);
const TRACKING_PREFIXES = ['utm_', 'at_', 'ns_', 'mc_', 'mtm_'];
/** These may also select a page, so they count only when their value names a feed. */
const REFERRER_NAMES = new Set(['src', 'source', 'ref', 'from', 'partner', 'emc']);

/** The absolute http(s) address that a link stands for, or null if it is anything else. */
export function webUrl(link: string | undefined, base?: string): string | null {
  const written = link?.trim();
  const url = written && written.length <= MAX_URL_LENGTH ? URL.parse(written, base) : null;
  if (!url || !isWebUrl(url.href) || url.href.length > MAX_URL_LENGTH) return null;
  // "https://outlet.example@elsewhere.example" only poses as the outlet.
  return url.username || url.password ? null : url.href;
}

/** The form in which two addresses of one page are equal. Stored articles are found by it. */
export function canonicalUrl(url: string): string {
  const { host, pathname, searchParams, hash } = new URL(url);
  const path = unescape(pathname).split('/').filter(Boolean).join('/');
  const query = new URLSearchParams([...searchParams].filter((pair) => !isTracking(...pair)));
  query.sort();
  return `${host.replace(/^www\./, '')}/${path}?${query}${hash}`;
}

function isTracking(parameter: string, value: string): boolean {
  const name = parameter.toLowerCase();
  if (REFERRER_NAMES.has(name)) return /^(rss|feed)/i.test(value);
  return TRACKING_NAMES.has(name) || TRACKING_PREFIXES.some((prefix) => name.startsWith(prefix));
}
