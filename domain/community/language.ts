import { wordsOf } from '../text';

// Swearing is part of football talk, so only slurs are listed. A word that is also a common
// surname or an everyday word is left to reports.

/** Slurs wherever they stand, even inside a longer word such as a display name. */
export const SLUR_STEMS = [
  'chingchong',
  'faggot',
  'jigaboo',
  'nigger',
  'porchmonkey',
  'raghead',
  'towelhead',
  'wetback',
  'zipperhead',
];

/** Slurs only as words of their own, since innocent words and names contain them. */
export const SLUR_WORDS = [
  ...['beaner', 'chink', 'fag', 'gook', 'kike', 'nigga', 'retard', 'shemale', 'spic'].flatMap(
    (word) => [word, `${word}s`],
  ),
  'dyke',
  'niggaz',
  'retarded',
  'trannies',
  'tranny',
];

/** Names and sayings that hold one of the above. */
export const INNOCENT_PHRASES = [
  ...['the', 'his', 'her', 'its', 'our', 'their', 'that', 'this'].flatMap((whose) => [
    `chink in ${whose} armo`,
    `chinks in ${whose} armo`,
  ]),
  'snigger',
  'spic and span',
  'van dyke',
];

const INNOCENT = new RegExp(`\\b(?:${INNOCENT_PHRASES.join('|')})`, 'g');

/** Whether a text plainly spells out a slur, whatever its case, accents or punctuation. */
export function containsSlur(text: string): boolean {
  return wordsOf(text)
    .join(' ')
    .replace(INNOCENT, '-')
    .split(' ')
    .some((word) => SLUR_WORDS.includes(word) || SLUR_STEMS.some((stem) => word.includes(stem)));
}
