import * as v from 'valibot';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { HOUR, SECOND } from '@domain/time';

const { appStateListeners, AppState, NetInfo, firestore, callable } = vi.hoisted(() => {
  const appStateListeners = new Set<(state: string) => void>();
  return {
    appStateListeners,
    AppState: {
      currentState: 'active',
      addEventListener(_event, listener) {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
      },
    },
    NetInfo: { configure: vi.fn(), addEventListener: vi.fn() },
    firestore: {
      doc: (_db, path) => path,
      disableNetwork: vi.fn(async () => {}),
      enableNetwork: vi.fn(async () => {}),
      getDocFromServer: vi.fn(async () => ({})),
      onSnapshot: vi.fn(() => () => {}),
      runTransaction: vi.fn(),
    },
    callable: vi.fn(),
  };
});
vi.mock('react-native', () => ({ AppState }));
vi.mock('@react-native-community/netinfo', () => ({ default: NetInfo }));
vi.mock('firebase/firestore', () => firestore);
vi.mock('firebase/functions', () => ({ httpsCallable: () => callable }));
vi.mock('@/platform/appServices', () => ({ appServices: () => ({ firebase: {} }) }));

const WIFI = { type: 'wifi', isConnected: true };

const advanceTime = (durationMs: number) => vi.advanceTimersByTimeAsync(durationMs);
const createPendingPromise = () => new Promise<never>(() => {});
const resolveAfter = (delayMs: number, value: unknown) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));
const emitNetworkState = (state) => NetInfo.addEventListener.mock.lastCall![0](state);

function setAppState(state: string) {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

async function suspendApp(durationMs: number) {
  setAppState('background');
  await advanceTime(durationMs);
  setAppState('active');
}

let connection: typeof import('@/services/connection');
let onlineChanges: boolean[];

beforeEach(async () => {
  vi.resetModules();
  vi.useFakeTimers();
  appStateListeners.clear();
  onlineChanges = [];
  connection = await import('@/services/connection');
  connection.watchConnection((online) => onlineChanges.push(online));
  emitNetworkState(WIFI);
});

afterEach(() => {
  vi.useRealTimers();
  vi.resetAllMocks();
});

describe('a request that is pending while the app is suspended', () => {
  test('succeeds on resume, and the app stays online', async () => {
    const request = connection.reachBackend(resolveAfter(HOUR + SECOND, 'response'));
    await suspendApp(HOUR);
    await advanceTime(SECOND);
    expect(await request).toBe('response');
    expect(onlineChanges).toEqual([]);
  });

  test('succeeds on resume if it is a callable', async () => {
    const { callFunction } = await import('@/services/callFunction');
    callable.mockReturnValue(resolveAfter(HOUR + SECOND, { data: 'response' }));
    const request = callFunction('requestCode');
    await suspendApp(HOUR);
    await advanceTime(SECOND);
    expect(await request).toBe('response');
  });

  test('times out after 12 s in the foreground', async () => {
    const errorCode = connection.reachBackend(createPendingPromise()).catch(connection.errorCode);
    await suspendApp(HOUR);
    await advanceTime(12 * SECOND);
    expect(await errorCode).toBe('deadline-exceeded');
  });
});

describe('the Firestore network', () => {
  test('is re-enabled after a long suspension before any query can run', async () => {
    setAppState('background');
    await advanceTime(HOUR);
    setAppState('active');
    expect(firestore.enableNetwork).toHaveBeenCalledAfter(firestore.disableNetwork);
  });

  test('is not restarted after a brief app switch', async () => {
    await suspendApp(10 * SECOND);
    expect(firestore.disableNetwork).not.toHaveBeenCalled();
  });

  test('is restarted only when the network type changes', () => {
    emitNetworkState(WIFI);
    emitNetworkState({ type: 'cellular', isConnected: true });
    expect(firestore.disableNetwork).toHaveBeenCalledOnce();
  });
});

describe('a document listener', () => {
  beforeEach(async () => {
    const { watchDocument } = await import('@/services/documents');
    watchDocument('status/scores', v.unknown(), () => {});
  });

  test('on a hung stream sets the app offline within 6 s', async () => {
    firestore.getDocFromServer.mockImplementation(createPendingPromise);
    await advanceTime(6 * SECOND);
    expect(onlineChanges).toEqual([false]);
  });

  test('that receives a cached and then a server snapshot causes no extra read', async () => {
    const onNext = firestore.onSnapshot.mock.lastCall![2];
    onNext({ metadata: { fromCache: true } });
    onNext({ metadata: { fromCache: false }, exists: () => false });
    await advanceTime(HOUR);
    expect(firestore.getDocFromServer).not.toHaveBeenCalled();
  });
});

test('a slow write does not reject while its commit can still be applied', async () => {
  const { writeNow } = await import('@/services/community/writeNow');
  firestore.runTransaction.mockReturnValue(resolveAfter(14 * SECOND, 'committed'));
  const write = writeNow('tags/story_fan', vi.fn());
  await advanceTime(14 * SECOND);
  expect(await write).toBe('committed');
});

test('a create that is replayed after a lost response does not write again', async () => {
  const { createOnce } = await import('@/services/community/writeNow');
  const transaction = { get: async () => ({ exists: () => true }), set: vi.fn() };
  firestore.runTransaction.mockImplementation((_db, update) => update(transaction));
  expect(await createOnce('comments/first', { body: 'Hello' })).toBe(false);
  expect(transaction.set).not.toHaveBeenCalled();
});
