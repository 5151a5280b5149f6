import fc from 'fast-check';
import { expect, test } from 'vitest';
import { retag, type TagChange } from '@domain/community/tagChange';
import { TAG_TYPES } from '@domain/tags';

test('after any taps, the counts are the other fans’ and one for the last tag', () => {
  const others = { like: 3, must_read: 0, rumor: 1, biased: 0, outdated: 7 };
  const untagged: TagChange = { clusterId: 'story', type: null, counts: others };
  fc.assert(
    fc.property(fc.array(fc.constantFrom(null, ...TAG_TYPES)), (taps) => {
      const last = taps.at(-1);
      expect(taps.reduce(retag, untagged).counts).toEqual({
        ...others,
        ...(last && { [last]: others[last] + 1 }),
      });
    }),
    { seed: 9 },
  );
});

test('removing a tag from counts too old to include it leaves none, not fewer', () => {
  expect(retag({ clusterId: 'story', type: 'rumor', counts: {} }, null).counts).toEqual({
    rumor: 0,
  });
});
