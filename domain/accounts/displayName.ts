import { containsSlur } from '../community/language';
import { wordsOf } from '../text';

export const MIN_NAME_LENGTH = 3;
export const MAX_NAME_LENGTH = 20;

/** Reserved anywhere in a name. */
export const STAFF_STEMS = ['administrator', 'hashmark', 'moderator'];
/** Reserved only as whole words, because names such as Stafford contain them. */
export const STAFF_WORDS = ['admin', 'admins', 'mod', 'mods', 'official', 'staff'];

export type NameFault = 'tooShort' | 'tooLong' | 'noLetters' | 'prohibited';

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

export function imitatesStaff(name: string): boolean {
  const words = wordsOf(name.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[\d.]/g, ' '));
  const letters = words.join('');
  return (
    STAFF_WORDS.some((word) => words.includes(word)) ||
    STAFF_STEMS.some((stem) => letters.includes(stem))
  );
}

/** What is wrong with a tidied name, if anything. */
export function nameFault(name: string): NameFault | null {
  if (name.length < MIN_NAME_LENGTH) return 'tooShort';
  if (name.length > MAX_NAME_LENGTH) return 'tooLong';
  if (!/[\p{L}\p{N}]/u.test(name)) return 'noLetters';
  return containsSlur(name) || imitatesStaff(name) ? 'prohibited' : null;
}
