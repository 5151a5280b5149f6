import { expect, test } from 'vitest';
import { nameFault } from '@domain/accounts/displayName';
import { isProhibitedName } from '../../../functions/src/community/screening';

test.each([
  'Moderator',
  'Hashmark Team',
  'hash_mark',
  'M o d e r a t o r',
  'AdminBob',
  'admin.bob',
  'Sam [MOD]',
  'staff99',
  'Ｏｆｆｉｃｉａｌ',
])('the app and the server reject the name %j', (name) => {
  expect(nameFault(name)).not.toBeNull();
  expect(isProhibitedName(name)).toBe(true);
});

test.each(['M0d3rator', 'M\u043ederator', '4dmin', 'St4ff Sam', '0fficial'])(
  'the server rejects the disguised name %j',
  (name) => {
    expect(isProhibitedName(name)).toBe(true);
  },
);

test.each(['Stafford9', 'Badminton', 'Modesto Mike', 'Flagstaff', 'Unofficial', 'Moody', 'Mood'])(
  'the app and the server accept the name %j',
  (name) => {
    expect(nameFault(name)).toBeNull();
    expect(isProhibitedName(name)).toBe(false);
  },
);
