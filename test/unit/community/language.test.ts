import { describe, expect, test } from 'vitest';
import { containsSlur, SLUR_STEMS, SLUR_WORDS } from '@domain/community/language';
import { looksLikeSlur } from '../../../functions/src/community/screening';

const INNOCENT = [
  'Van Dyke, Dykes, Fagan, Fagot and Coons all made the roster',
  'Gay, Dickson, Butt, Cumby, Cox and Hancock are inactive',
  'Spicer and Niang had an auspicious start',
  'First Nigerian starter, born near the Niger',
  'That is the one chink in our armor',
  'Found the chinks in their armour',
  'The locker room was spic-and-span',
  'They sniggered at the pick',
  'Flame retardant gloves? What a fucking awful call, ref is an ass',
  'A wet back field, 3rd & 6 at the 49',
  'Only 600k guaranteed, or 600K with the bonus!',
  '',
];

const PLAIN = [
  'you FAGGOT',
  'what a retard!',
  '“kikes”',
  'xXniggerXx',
  'fággot',
  'f.a.g',
  'ｆａｇ',
  'Van Dyke is a dyke',
  'big_fag_99',
];
const DISGUISED = [
  'f4gg0t',
  'n1gg3r',
  'faaaaggot',
  'r3tard',
  'you r3tard!',
  'tr4nny',
  'f\u0430g',
  'fa\u200bggot',
  '$pic',
];

describe('the composer', () => {
  test.each([...SLUR_STEMS, ...SLUR_WORDS, ...PLAIN])('refuses slur %#', (text) => {
    expect(containsSlur(text)).toBe(true);
  });

  test.each(INNOCENT)('accepts "%s"', (text) => {
    expect(containsSlur(text)).toBe(false);
  });
});

describe('the server', () => {
  test.each([...PLAIN, ...DISGUISED])('sees through spelling %#', (text) => {
    expect(looksLikeSlur(text)).toBe(true);
  });

  test.each(INNOCENT)('accepts "%s"', (text) => {
    expect(looksLikeSlur(text)).toBe(false);
  });
});
