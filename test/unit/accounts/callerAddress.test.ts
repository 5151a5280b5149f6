import type { CallableRequest } from 'firebase-functions/https';
import { expect, test } from 'vitest';
import { getCallerAddress } from '../../../functions/src/shared/callers';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2::1', '2001:db8:1:2::'],
  ['2001:DB8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  [undefined, 'direct'],
])('X-Forwarded-For %j is rate-limited as %s', (header, expected) => {
  const request = { rawRequest: { headers: { 'x-forwarded-for': header } } };
  expect(getCallerAddress(request as unknown as CallableRequest)).toBe(expected);
});
