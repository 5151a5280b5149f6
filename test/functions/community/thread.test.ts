// The app's own thread and posting code, through the web SDK and under the real rules.
import { Timestamp } from 'firebase-admin/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';
import { threadRows, type Comment } from '@domain/community/comments';
import { provideServices, type AppServices } from '@/platform/appServices';
import { sendComment, sendDeletion, sendReport } from '@/services/community/comments';
import { UNLOADED_THREAD, watchThread } from '@/services/community/commentThread';
import { aComment } from '../../support/community/documents';
import { openRules } from '../../support/rules';

vi.mock('@react-native-community/netinfo', () => ({ default: {} }));
vi.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: () => ({ remove() {} }) },
}));

const { seed, as } = await openRules();
provideServices({ firebase: { db: as('owner') } } as AppServices);

const numbers = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

function put(clusterId: string, number: number, status = 'visible') {
  const fields = {
    clusterId,
    status,
    body: `${number}`,
    createdAt: Timestamp.fromMillis(number * 1000),
  };
  return seed(`comments/${clusterId}${number}`, aComment(fields));
}

function open(clusterId: string) {
  let thread = UNLOADED_THREAD;
  const watch = watchThread(clusterId, (next) => (thread = next));
  onTestFinished(watch.stop);
  const shown = () => ({
    ...thread,
    comments: threadRows(thread.comments, [], new Set()).map(({ comment }) => Number(comment.body)),
  });
  return { ...watch, shown };
}

test('a long thread opens on its latest 100, loads earlier ones on request, and all stay live', async () => {
  await Promise.all(numbers(1, 130).map((number) => put('long', number)));
  const { shown, loadEarlier } = open('long');
  await expect
    .poll(shown)
    .toEqual({ status: 'ready', earlier: 'available', comments: numbers(31, 130) });

  await put('long', 131);
  await expect.poll(() => shown().comments).toEqual(numbers(31, 131));

  loadEarlier();
  await expect.poll(shown).toEqual({ status: 'ready', earlier: 'none', comments: numbers(1, 131) });

  const hidden = [5, 30, 31, 80, 131];
  for (const number of hidden) await put('long', number, 'hidden');
  await expect
    .poll(() => shown().comments)
    .toEqual(numbers(1, 131).filter((number) => !hidden.includes(number)));

  for (const number of hidden) await put('long', number);
  await expect.poll(() => shown().comments).toEqual(numbers(1, 131));
});

test('a thread with only a hidden comment opens empty, and shows the next one', async () => {
  await put('quiet', 1, 'hidden');
  const { shown } = open('quiet');
  await expect.poll(shown).toEqual({ status: 'ready', earlier: 'none', comments: [] });
  await put('quiet', 2);
  await expect.poll(() => shown().comments).toEqual([2]);
});

test('a replayed comment is posted once, and stays gone if it was deleted meanwhile', async () => {
  const comment = aComment({
    id: 'mine',
    clusterId: 'replay',
    authorId: 'owner',
    authorName: 'owner',
    body: '1',
  }) as Comment;
  const { shown } = open('replay');
  expect([await sendComment(comment), await sendComment(comment)]).toEqual([true, false]);
  await expect.poll(() => shown().comments).toEqual([1]);

  await sendDeletion('mine');
  expect(await sendComment(comment)).toBe(false);
  await expect.poll(() => shown().comments).toEqual([]);
});

test('a second report by the same fan is recognised, not refused', async () => {
  await put('reported', 1);
  expect(await sendReport('reported1', 'owner', 'spam')).toBe(true);
  expect(await sendReport('reported1', 'owner', 'abuse')).toBe(false);
});
