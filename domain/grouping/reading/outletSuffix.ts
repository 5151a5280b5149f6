import { wordsOf } from '../../text';
import { OUTLET_WORDS } from '../vocabulary/commonWords';
import { wordSet } from '../vocabulary/phrases';

const MAX_OUTLET_WORDS = 6;
const LAST_SEPARATOR = /^(.+) [-–—|] (.+)$/;
const DOMAIN = /\w\.(?:com|net|org|co|tv)\b/;
const LOWER_CASE_WORD = /(?:^|\s)(?!(?:the|of|and|to|on)\s)\p{Ll}/u;
/** Call letters and run-together names: "KXYZ 9", "HarborLive". */
const BRAND = /^(?:\p{Lu}{3,}\d*(?:\s|$)|\p{Lu}\p{Ll}{2,}\p{Lu}\p{L}+$)/u;
const QUOTED_SHOW = /^'[^']+'$/;
const SERIES_PART = /\b(?:week|day|part|round|\w+day (?:injury )?report)\b/i;

const outletWords = wordSet(OUTLET_WORDS);

function isOutlet(ending: string, knownOutlets: ReadonlySet<string>): boolean {
  const words = wordsOf(ending);
  if (knownOutlets.has(words.join(' '))) return true;
  if (words.length > MAX_OUTLET_WORDS) return false;
  if (DOMAIN.test(ending)) return true;
  if (LOWER_CASE_WORD.test(ending) || SERIES_PART.test(ending)) return false;
  return (
    BRAND.test(ending) || QUOTED_SHOW.test(ending) || words.some((word) => outletWords.has(word))
  );
}

/** Drops endings such as " - Port Alder Courier". `knownOutlets` holds folded names. */
export function withoutOutletSuffix(title: string, knownOutlets: ReadonlySet<string>): string {
  const [, rest, ending] = LAST_SEPARATOR.exec(title) ?? [];
  return rest && ending && isOutlet(ending, knownOutlets)
    ? withoutOutletSuffix(rest, knownOutlets)
    : title;
}
