import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';
import { NEWS_STATUS_PATH } from '@domain/news/status';
import { SECOND } from '@domain/time';
import { appServices } from '@/platform/appServices';

/** A request this slow shows the app as offline, though it may still succeed. */
const HANG_MS = 4 * SECOND;
const GIVE_UP_MS = 12 * SECOND;
const FIRST_PROBE_MS = SECOND;
const SLOWEST_PROBE_MS = 10 * SECOND;

const NO_ANSWER_CODES = new Set([
  'unavailable',
  'deadline-exceeded',
  'functions/internal',
  'functions/deadline-exceeded',
  'auth/network-request-failed',
]);

class NoAnswerError extends Error {
  readonly code = 'deadline-exceeded';
}

/** The `code` of a Firebase error, such as `permission-denied` or `functions/not-found`. */
export function errorCode(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code ?? 'unknown');
}

/** Whether a request failed for want of an answer, and so may or may not have arrived. */
export function isOfflineError(error: unknown): boolean {
  return NO_ANSWER_CODES.has(errorCode(error));
}

let online = true;
let listener: ((online: boolean) => void) | undefined;
let nextProbe: ReturnType<typeof setTimeout> | undefined;
let probeDelay = FIRST_PROBE_MS;

function report(next: boolean): void {
  if (next === online) return;
  online = next;
  listener?.(next);
}

function cancelProbe(): void {
  clearTimeout(nextProbe);
  nextProbe = undefined;
}

function markOnline(): void {
  cancelProbe();
  probeDelay = FIRST_PROBE_MS;
  report(true);
}

function markOffline(): void {
  if (!listener) return;
  report(false);
  nextProbe ??= setTimeout(() => void reconnect(), probeDelay);
}

// Firestore keeps a hung stream, and backs off for up to a minute, unless its network is cycled.
async function reconnect(): Promise<void> {
  cancelProbe();
  probeDelay = Math.min(probeDelay * 2, SLOWEST_PROBE_MS);
  const { db } = appServices().firebase;
  await disableNetwork(db);
  await enableNetwork(db);
  await probe();
}

let check: Promise<void> | undefined;

/** After a sign of trouble, finds out whether the backend answers, unless that is in hand. */
export function checkConnection(): void {
  if (!online) return;
  check ??= probe().finally(() => (check = undefined));
}

async function probe(): Promise<void> {
  const status = doc(appServices().firebase.db, NEWS_STATUS_PATH);
  await reachBackend(getDocFromServer(status)).catch(() => undefined);
}

/** Bounds a Firestore request in time, and learns from its outcome whether we are online. */
export async function reachBackend<T>(request: Promise<T>): Promise<T> {
  const timers = [setTimeout(() => report(false), HANG_MS)];
  const giveUp = new Promise<never>((_, reject) => {
    timers.push(setTimeout(() => reject(new NoAnswerError('No answer.')), GIVE_UP_MS));
  });
  try {
    const result = await Promise.race([request, giveUp]);
    markOnline();
    return result;
  } catch (error) {
    if (isOfflineError(error)) markOffline();
    else markOnline();
    throw error;
  } finally {
    timers.forEach(clearTimeout);
  }
}

export function watchConnection(onChange: (online: boolean) => void): void {
  listener = onChange;
  // Our own backend is the only reachability test that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let hadNetwork = true;
  NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    if (!hasNetwork) markOffline();
    else if (!hadNetwork) void reconnect();
    hadNetwork = hasNetwork;
  });
}
