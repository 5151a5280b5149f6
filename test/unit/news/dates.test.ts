import { expect, test } from 'vitest';
import { parseDate } from '../../../functions/src/news/feeds/dates';

test.each([
  ['Tue, 13 Oct 2026 15:32:31 GMT', '2026-10-13T15:32:31Z'],
  ['Thu, 07 Dec 17 10:00:29 -0800', '2017-12-07T18:00:29Z'],
  ['Mon, 7 Sep 2026 8:50:00 PM PDT', '2026-09-08T03:50:00Z'],
  ['Mon, 07 Sep 2026 12:05 AM +05:30', '2026-09-06T18:35:00Z'],
  ['Tuesday, 13-Oct-26 15:32:31 CEST', '2026-10-13T13:32:31Z'],
  ['October 13th, 2026 at 9:00 a.m. ET', '2026-10-13T13:00:00Z'],
  ['Dec. 13, 2026 9:00 ET', '2026-12-13T14:00:00Z'],
  ['Tue Oct 13 2026 09:00:00 GMT-0400 (Eastern Daylight Time)', '2026-10-13T13:00:00Z'],
  ['mar, 15 déc. 2026 00:38:15 +0100', '2026-12-14T23:38:15Z'],
  ['2026-10-13T09:00:00.123456-04:00', '2026-10-13T13:00:00Z'],
  ['2026/1/10 14:33:00', '2026-01-10T14:33:00Z'],
  ['Tue Oct 13 09:00:00 EDT 2026', '2026-10-13T13:00:00Z'],
  ['2026-10-13', '2026-10-13T00:00:00Z'],
])('%s is %s', (written, instant) => {
  expect(parseDate(written)).toBe(Date.parse(instant));
});

test.each([
  '',
  'Week 1',
  '01/02/2026',
  '2026-02-30',
  '2026-10-13T99:99:00Z',
  '13 Foo 2026',
  'Thu, 01 Jan 1970 00:00:00 GMT',
])('%j is no date', (written) => {
  expect(parseDate(written)).toBeNull();
});
