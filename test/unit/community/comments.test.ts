import { describe, expect, test } from 'vitest';
import { commentBody, commentFault, threadRows, type Comment } from '@domain/community/comments';

describe('a draft', () => {
  test.each([
    ['', 'empty'],
    [' \n\t ', 'empty'],
    ['\u200b\u2060', 'empty'],
    ['!', null],
    ['🏈', null],
    ['x'.repeat(1000), null],
    [` ${'x'.repeat(1000)}\n`, null],
    ['x'.repeat(1001), 'tooLong'],
    ['what a retard', 'slur'],
  ])('is judged as it would be posted (%#)', (draft, fault) => {
    expect(commentFault(commentBody(draft))).toBe(fault);
  });

  test('keeps its lines and markup as typed, less runs of blank lines', () => {
    expect(commentBody(' <b>One</b>\r\ntwo\n \n\n\n  three ')).toBe('<b>One</b>\ntwo\n\n  three');
  });
});

describe('a thread', () => {
  const at = (id: string, second: number, fields = {}) =>
    ({
      id,
      authorId: 'ann',
      status: 'visible',
      createdAt: new Date(second * 1000).toISOString(),
      ...fields,
    }) as Comment;
  const outline = (...input: Parameters<typeof threadRows>) =>
    threadRows(...input).map(
      ({ comment, unsent }) => `${comment.id} ${unsent ? 'unsent' : comment.status}`,
    );

  test('is oldest first, with unsent comments last whatever the device’s clock says', () => {
    expect(outline([at('b', 9), at('a', 5)], [at('mine', 1)], new Set())).toEqual([
      'a visible',
      'b visible',
      'mine unsent',
    ]);
  });

  test('shows a comment once while it is both queued and posted', () => {
    const posted = [at('mine', 1), at('mine', 2, { status: 'hidden' })];
    expect(outline(posted, [at('mine', 1)], new Set())).toEqual(['mine hidden']);
  });

  test('leaves out blocked users', () => {
    expect(outline([at('a', 1), at('b', 2, { authorId: 'bob' })], [], new Set(['bob']))).toEqual([
      'a visible',
    ]);
  });
});
