import { onSnapshot } from 'firebase/firestore';
import { expect, test, vi } from 'vitest';
import { THREAD_PAGE_SIZE } from '@domain/community/comments';
import { watchThread } from '@/services/community/commentThread';

vi.mock('firebase/firestore');
vi.mock('@/platform/appServices', () => ({ appServices: () => ({ firebase: {} }) }));
vi.mock('@/services/connection', () => ({
  createListenerMonitor: () => ({ recordSnapshot: vi.fn(), stop: vi.fn() }),
}));

const createDocument = (index: number) => ({
  id: `comment-${index}`,
  data: () => ({ createdAt: { toDate: () => new Date(index) } }),
});

function emitSnapshot(listenerIndex: number, { docs, removedDocs = [], fromCache = false }) {
  vi.mocked(onSnapshot).mock.calls[listenerIndex][2]({
    docs,
    size: docs.length,
    metadata: { fromCache },
    docChanges: () => [
      ...removedDocs.map((doc) => ({ type: 'removed', doc })),
      ...docs.map((doc) => ({ type: 'added', doc })),
    ],
  });
}

test('a reopened thread omits cached comments that are older than its latest page', () => {
  const cachedDocs = [createDocument(0)];
  const pageDocs = Array.from({ length: THREAD_PAGE_SIZE }, (_, index) =>
    createDocument(200 + index),
  );
  const onChange = vi.fn();
  vi.mocked(onSnapshot).mockReturnValue(vi.fn());
  watchThread('story', onChange);

  emitSnapshot(0, { docs: pageDocs.slice(-1) });
  emitSnapshot(1, { docs: cachedDocs, fromCache: true });
  emitSnapshot(1, { docs: pageDocs, removedDocs: cachedDocs });

  const { comments } = onChange.mock.lastCall![0];
  expect(comments.map(({ id }) => id)).toEqual(pageDocs.map(({ id }) => id));
});
