import { containsSlur } from '../community/language';

export const MIN_NAME_LENGTH = 3;
export const MAX_NAME_LENGTH = 20;

export type NameFault = 'tooShort' | 'tooLong' | 'noLetters' | 'slur';

// Control and format characters, and the Hangul fillers, which count as letters but draw nothing.
const INVISIBLE = /[\p{Cc}\p{Cf}\p{Co}\p{Cs}\u115f\u1160\u3164\uffa0]/gu;

/** The name as it is stored: nothing invisible, and single spaces between words. */
export function tidyName(typed: string): string {
  return typed
    .split(/\s/)
    .map((word) => word.replace(INVISIBLE, ''))
    .filter(Boolean)
    .join(' ')
    .normalize('NFC');
}

/** What is wrong with a tidied name, if anything. */
export function nameFault(name: string): NameFault | null {
  if (name.length < MIN_NAME_LENGTH) return 'tooShort';
  if (name.length > MAX_NAME_LENGTH) return 'tooLong';
  if (!/[\p{L}\p{N}]/u.test(name)) return 'noLetters';
  return containsSlur(name) ? 'slur' : null;
}
