import { afterEach, expect, test, vi } from 'vitest';

const FAN = { id: 'fan', displayName: 'Fan', role: 'fan', suspendedUntil: null, adsRemoved: false };
const never = () => new Promise<never>(() => {});

const { service, openSignIn } = vi.hoisted(() => ({
  openSignIn: vi.fn(),
  service: {
    storedUser: { read: vi.fn(), write: vi.fn(async (_user) => true), remove: vi.fn() },
    dropCredentials: vi.fn(async () => {}),
    watchAccount: vi.fn(),
  },
}));
vi.mock('@/services/accountService', () => service);
vi.mock('@/navigation/rootNavigation', () => ({ openSignIn }));

afterEach(() => {
  vi.useRealTimers();
  vi.resetAllMocks();
});

/** Starts the app afresh on what the device has stored. */
async function launch(stored) {
  vi.resetModules();
  const session = await import('@/store/sessionStore');
  vi.useFakeTimers();
  service.storedUser.read.mockResolvedValue(stored);
  await session.startSession();
  await vi.advanceTimersByTimeAsync(0);
  return {
    ...session,
    state: session.useSessionStore.getState,
    async serverSays(account) {
      service.watchAccount.mock.lastCall![0](account);
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

test('the stored fan is signed in before Firebase answers, and then follows the server', async () => {
  const { state, serverSays } = await launch(FAN);
  expect(state()).toMatchObject({ status: 'signedIn', user: FAN });

  await serverSays({ ...FAN });
  expect(state().user).toBe(FAN);

  await serverSays({ ...FAN, adsRemoved: true });
  expect(state().user?.adsRemoved).toBe(true);
  expect(service.storedUser.write.mock.calls).toEqual([[{ ...FAN, adsRemoved: true }]]);
});

test('a sign-out that never reached Firebase is finished at the next start', async () => {
  service.dropCredentials.mockImplementation(never);
  const { state, serverSays } = await launch(null);
  await serverSays(FAN);
  expect(state().status).toBe('signedOut');
  expect(service.dropCredentials).toHaveBeenCalledOnce();
});

test('a signed-out launch makes no storage write for startup reads to wait on', async () => {
  await launch(null);
  expect(service.storedUser.write).not.toHaveBeenCalled();
});

test('a copy that is lost, or cannot be written, signs nobody out', async () => {
  service.storedUser.write.mockResolvedValue(false);
  const { state, serverSays } = await launch(undefined);
  expect(state().status).toBe('loading');
  await serverSays(FAN);
  expect(state().status).toBe('signedIn');
  expect(service.dropCredentials).not.toHaveBeenCalled();
  expect(service.storedUser.remove).toHaveBeenCalledOnce();
});

test('the action that needed sign-in goes ahead once, when the newcomer has a name', async () => {
  const { state, serverSays, requireSignIn, leaveSignIn } = await launch(null);
  const taps = Promise.all([requireSignIn('To post.'), requireSignIn('To post.')]);
  expect(openSignIn).toHaveBeenCalled();

  await serverSays('newcomer');
  expect(state()).toMatchObject({ status: 'signedOut', user: null, needsName: true });
  await serverSays(FAN);
  leaveSignIn();
  expect(await taps).toEqual([false, true]);

  openSignIn.mockClear();
  expect(await requireSignIn('To tag.')).toBe(true);
  expect(openSignIn).not.toHaveBeenCalled();
});

test('closing before choosing a name leaves no half-made session behind', async () => {
  const { state, serverSays, requireSignIn, leaveSignIn } = await launch(undefined);
  const asked = requireSignIn('To post.');
  await serverSays('newcomer');
  leaveSignIn();
  expect(await asked).toBe(false);
  expect(state().needsName).toBe(false);
  expect(service.dropCredentials).toHaveBeenCalledOnce();
});

test.each([
  ['unauthenticated', 'expired'],
  ['deleted', 'deleted'],
])('an account reported as %s ends the session as %s', async (account, endReason) => {
  const { state, serverSays } = await launch(FAN);
  await serverSays(account);
  expect(state()).toMatchObject({ status: 'signedOut', user: null, endReason });
});

test('the Firebase Auth event that follows a requested sign-out is not an expiry', async () => {
  const { state, serverSays, signOut } = await launch(FAN);
  await signOut();
  await vi.advanceTimersByTimeAsync(0);
  await serverSays('unauthenticated');
  expect(state().endReason).toBe('requested');
});
