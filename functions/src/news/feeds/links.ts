import normalizeUrl from 'normalize-url';
import { isWebUrl } from '@domain/urls';

const MAX_URL_LENGTH = 2048;

/** Parameters that say how a reader arrived, never which page is meant. */
const TRACKING_PARAMETERS = [
  /^(utm|at|ns|mc|mtm|pk)_/i,
  /^(fbclid|gclid|dclid|msclkid|yclid|igshid|_ga|_hsenc|_hsmi|mkt_tok|guccounter)$/i,
  /^(ncid|cmpid|cmp|ocid|icid|ito|ftag|taid|xtor|wt_mc|wt\.mc_id|wprss|smid|ex_cid|ref_src)$/i,
];

/** The absolute http(s) address that a link stands for, or null if it is anything else. */
export function webUrl(link: string | undefined, base?: string): string | null {
  const written = link?.trim();
  const url = written && written.length <= MAX_URL_LENGTH ? URL.parse(written, base) : null;
  if (!url || !isWebUrl(url.href) || url.href.length > MAX_URL_LENGTH) return null;
  // "https://outlet.example@elsewhere.example" only poses as the outlet.
  return url.username || url.password ? null : url.href;
}

/** The form in which two addresses of one page are equal. It is a key, and may not open. */
export function canonicalUrl(url: string): string {
  return normalizeUrl(url, { stripProtocol: true, removeQueryParameters: TRACKING_PARAMETERS });
}
