import { beforeEach, expect, test, vi } from 'vitest';
import { sendComment } from '@/services/community/comments';
import { createOnce } from '@/services/community/writeNow';
import { failure } from '../../support/library/simulation';

vi.mock('firebase/firestore', () => ({ serverTimestamp: vi.fn() }));
vi.mock('@/services/community/writeNow', () => ({ createOnce: vi.fn(async () => true) }));
vi.mock('@/services/accountService', () => ({
  fetchUserDocument: async () => new Map([['displayName', 'Current Name']]),
}));

beforeEach(() => {
  vi.mocked(createOnce).mockReset().mockRejectedValueOnce(failure('permission-denied'));
});

test('a comment refused for a stale display name is sent again with the current name', async () => {
  expect(await sendComment({ id: 'comment', authorName: 'Old Name' })).toBe(true);
  expect(createOnce).toHaveBeenLastCalledWith('comments/comment', { authorName: 'Current Name' });
});

test('a comment refused for another reason is not sent again', async () => {
  await expect(sendComment({ id: 'comment', authorName: 'Current Name' })).rejects.toThrow(
    'permission-denied',
  );
  expect(createOnce).toHaveBeenCalledOnce();
});
