// Runs the real stores on in-memory storage, with Firebase and the native modules mocked.
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { MemoryBackend } from '../../support/library/memoryBackend';

const mocks = vi.hoisted(() => ({
  disk: undefined as MemoryBackend,
  watchAccount: vi.fn(),
  requestDeletion: vi.fn(),
  sendComment: vi.fn(),
  fetchOwnTag: vi.fn(),
  removeMedia: vi.fn(async (_mediaId) => {}),
}));

vi.mock('expo-image-picker', () => ({}));
vi.mock('@/utils/appVersion', () => ({}));
vi.mock('@/navigation/rootNavigation', () => ({ openSignIn: vi.fn() }));
vi.mock('@/platform/appServices', () => ({
  appServices: () => ({ media: { remove: mocks.removeMedia } }),
}));
vi.mock('firebase/auth', () => ({}));
vi.mock('firebase/firestore', () => ({}));
vi.mock('firebase/functions', () => ({}));
vi.mock('@/services/foreground', () => ({ onForeground: vi.fn() }));
vi.mock('@/services/connection', () => ({ watchConnection: vi.fn(), isOfflineError: vi.fn() }));
vi.mock('@/services/documents', () => ({ watchDocument: vi.fn() }));
vi.mock('@/services/randomId', () => ({ randomId: () => crypto.randomUUID() }));
vi.mock('@/services/library/firestoreServer', () => ({
  firestoreServer: { watch: () => vi.fn() },
}));
vi.mock('@/services/community/comments', () => ({ sendComment: mocks.sendComment }));
vi.mock('@/services/community/tags', () => ({ fetchOwnTag: mocks.fetchOwnTag }));
vi.mock('@/services/storage/backend', () => ({
  get backend() {
    return mocks.disk;
  },
}));
vi.mock('@/services/accountService', async (importOriginal) => ({
  ...(await importOriginal()),
  watchAccount: mocks.watchAccount,
  requestDeletion: mocks.requestDeletion,
  dropCredentials: async () => {},
}));

const disk = (mocks.disk = new MemoryBackend());
const createUser = (id: string) => ({
  id,
  displayName: id,
  role: 'fan',
  suspendedUntil: null,
  adsRemoved: false,
});
const ANN = createUser('uid-ann');
const BOB = createUser('uid-bob');
const ANN_DATA_PATTERN = /uid-ann|Queued|Comment draft|Feedback draft/;
const NO_VISIBLE_DATA = { unsentCount: 0, commentDraft: '', feedbackDraft: '', readCount: 0 };

const flushPromises = () => vi.advanceTimersByTimeAsync(0);
const dumpStorage = () => [...disk.texts.values()].join('\n');

async function importStores() {
  return {
    ...(await import('@/store/startStores')),
    ...(await import('@/store/accountActions')),
    ...(await import('@/store/commentStore')),
    ...(await import('@/store/connectionStore')),
    ...(await import('@/store/draftStore')),
    ...(await import('@/store/feedbackStore')),
    ...(await import('@/store/outboxStore')),
    ...(await import('@/store/sessionStore')),
    ...(await import('@/store/tagStore')),
    ...(await import('@/store/toastStore')),
    ...(await import('@/store/visitStore')),
  };
}

let app: Awaited<ReturnType<typeof importStores>>;

async function launchApp() {
  vi.clearAllTimers();
  vi.resetModules();
  app = await importStores();
  await app.startStores();
  await flushPromises();
}

async function emitAccount(account) {
  mocks.watchAccount.mock.lastCall![0](account);
  await flushPromises();
}

function getVisibleData() {
  return {
    unsentCount: app.unsentCount(),
    commentDraft: app.getDraft('story'),
    feedbackDraft: app.useFeedbackStore.getState().text,
    readCount: app.useVisitStore.getState().readIds.size,
  };
}

beforeEach(async () => {
  vi.useFakeTimers();
  disk.texts.clear();
  await launchApp();
  await emitAccount(ANN);
  app.useConnectionStore.setState({ online: false });
  await app.setDraft('story', 'Queued');
  await app.postDraft('story');
  await app.setDraft('story', 'Comment draft');
  app.editFeedback({ text: 'Feedback draft', screenshotId: 'screenshot' });
  app.markRead('story');
  await flushPromises();
});

afterEach(() => {
  vi.useRealTimers();
  vi.resetAllMocks();
});

describe('after the session expires', () => {
  beforeEach(() => emitAccount('unauthenticated'));

  test('a toast reports the sign-out and offers Sign in', () => {
    expect(app.useToastStore.getState().toast).toMatchObject({
      message: expect.stringContaining('You’ve been signed out'),
      action: { label: 'Sign in' },
    });
  });

  test('no data of the user is visible, before or after a restart', async () => {
    expect(getVisibleData()).toEqual(NO_VISIBLE_DATA);
    await launchApp();
    expect(getVisibleData()).toEqual(NO_VISIBLE_DATA);
  });

  test.each([0, 1, 2])(
    'the same user recovers the queue and the drafts after %i restarts',
    async (restartCount) => {
      for (let index = 0; index < restartCount; index++) {
        await launchApp();
        await emitAccount('unauthenticated');
      }
      app.useConnectionStore.setState({ online: true });
      await emitAccount(ANN);
      expect(mocks.sendComment.mock.calls).toMatchObject([[{ authorId: ANN.id, body: 'Queued' }]]);
      expect(getVisibleData()).toMatchObject({
        commentDraft: 'Comment draft',
        feedbackDraft: 'Feedback draft',
      });
    },
  );

  test('a comment typed while signed out is posted without the retained draft', async () => {
    await app.setDraft('story', 'Typed later');
    app.useConnectionStore.setState({ online: true });
    await emitAccount(ANN);
    await app.postDraft('story');
    await flushPromises();
    expect(mocks.sendComment.mock.lastCall).toMatchObject([{ body: 'Typed later' }]);
    expect(app.getDraft('story')).toBe('Comment draft');
  });

  test('another user’s sign-in deletes the retained data without sending it', async () => {
    app.useConnectionStore.setState({ online: true });
    await emitAccount(BOB);
    expect(getVisibleData()).toEqual(NO_VISIBLE_DATA);
    expect(mocks.sendComment).not.toHaveBeenCalled();
    expect(dumpStorage()).not.toMatch(ANN_DATA_PATTERN);
  });

  test('another user keeps the drafts that they typed before signing in', async () => {
    await app.setDraft('story', 'From Bob');
    app.editFeedback({ text: 'Also from Bob' });
    await emitAccount(BOB);
    await launchApp();
    expect(getVisibleData()).toMatchObject({
      commentDraft: 'From Bob',
      feedbackDraft: 'Also from Bob',
    });
  });

  test('a sign-up that is cancelled at the name step keeps the retained data', async () => {
    await emitAccount('newcomer');
    app.leaveSignIn();
    await launchApp();
    await emitAccount(ANN);
    expect(mocks.sendComment).toHaveBeenCalledOnce();
  });

  test('a failed deletion request is not reported as a success', async () => {
    mocks.requestDeletion.mockRejectedValue(new Error('unauthenticated'));
    expect(await app.deleteAccount()).toEqual(expect.any(String));
  });

  test('a successful deletion request deletes the retained data', async () => {
    mocks.requestDeletion.mockResolvedValue(undefined);
    await app.deleteAccount();
    await flushPromises();
    expect(dumpStorage()).not.toMatch(ANN_DATA_PATTERN);
  });
});

test.each([
  ['a requested sign-out', () => app.signOut()],
  ['a deletion on another device', () => emitAccount('deleted')],
])('%s leaves no data', async (_name, endSession) => {
  await endSession();
  await flushPromises();
  expect(getVisibleData()).toEqual(NO_VISIBLE_DATA);
  expect(dumpStorage()).not.toMatch(ANN_DATA_PATTERN);
  expect(mocks.removeMedia).toHaveBeenCalledWith('screenshot');
});

test('a sign-out that was killed before its wipe shows no data at the next launch', async () => {
  disk.texts.set('hashmark/device/session', '{"id":"session","version":1,"value":null}');
  await launchApp();
  expect(getVisibleData()).toEqual(NO_VISIBLE_DATA);
});

test('a queue without an owner record is not sent as the next user', async () => {
  disk.texts.delete('hashmark/device/session');
  disk.texts.delete('hashmark/personal/owner');
  await launchApp();
  await emitAccount('unauthenticated');
  await emitAccount(BOB);
  expect(mocks.sendComment).not.toHaveBeenCalled();
});

test('a tag is not queued if the user signs out while their previous tag is fetched', async () => {
  mocks.fetchOwnTag.mockImplementation(() => app.signOut().then(() => 'rumor'));
  app.useConnectionStore.setState({ online: true });
  await app.tagStory({ id: 'story', tagCounts: {} }, 'like');
  await flushPromises();
  expect(dumpStorage()).not.toMatch(/like|rumor/);
});
