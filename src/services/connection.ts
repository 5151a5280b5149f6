import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { MINUTE, SECOND } from '@domain/time';
import { appServices } from '@/platform/appServices';
import { onForeground, setForegroundTimeout } from './foreground';
import { withTimeout } from './withTimeout';

/** A request this slow shows the app as offline, though it may still succeed. */
const SLOW_REQUEST_MS = 4 * SECOND;
const REQUEST_TIMEOUT_MS = 12 * SECOND;
const FIRST_SNAPSHOT_TIMEOUT_MS = 2 * SECOND;
const FIRST_PROBE_MS = SECOND;
const SLOWEST_PROBE_MS = 10 * SECOND;
/** After this long in the background, the OS may have closed Firestore's socket without an event. */
const STALE_STREAM_MS = MINUTE;

/** This document need not exist. It must have no listener, or the SDK would answer from memory. */
const PROBE_PATH = 'status/connectionProbe';

const NO_ANSWER_CODES = new Set([
  'unavailable',
  'deadline-exceeded',
  'functions/internal',
  'functions/deadline-exceeded',
  'auth/network-request-failed',
]);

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
  nextProbe ??= setTimeout(() => void restartNetwork(), probeDelay);
}

// Firestore keeps a hung stream, and backs off for up to a minute, unless its network is cycled.
async function restartNetwork(): Promise<void> {
  cancelProbe();
  probeDelay = Math.min(probeDelay * 2, SLOWEST_PROBE_MS);
  const { db } = appServices().firebase;
  // The SDK queues both calls in order, so no query can run between them and fail as offline.
  await Promise.all([disableNetwork(db), enableNetwork(db)]);
  await sendProbe();
}

let check: Promise<void> | undefined;

/** After a sign of trouble, finds out whether the backend answers, unless that is in hand. */
export function checkConnection(): void {
  if (!online) return;
  check ??= sendProbe().finally(() => (check = undefined));
}

interface ListenerMonitor {
  recordSnapshot(metadata: SnapshotMetadata): void;
  stop(): void;
}

/**
 * Checks the connection if a listener's first server snapshot is late, as on a hung stream, or if
 * it later falls back to the cache. An initial snapshot from the cache is normal.
 */
export function createListenerMonitor(): ListenerMonitor {
  const cancelCheck = setForegroundTimeout(checkConnection, FIRST_SNAPSHOT_TIMEOUT_MS);
  let hasServerSnapshot = false;
  return {
    recordSnapshot({ fromCache }) {
      if (!fromCache) {
        hasServerSnapshot = true;
        cancelCheck();
      } else if (hasServerSnapshot) {
        checkConnection();
      }
    },
    stop: cancelCheck,
  };
}

async function sendProbe(): Promise<void> {
  const probeDocument = doc(appServices().firebase.db, PROBE_PATH);
  await reachBackend(getDocFromServer(probeDocument)).catch(() => undefined);
}

/** Applies a timeout to a Firestore `request`, and updates the online state from its outcome. */
export async function reachBackend<T>(request: Promise<T>): Promise<T> {
  const cancelSlowTimer = setForegroundTimeout(() => report(false), SLOW_REQUEST_MS);
  try {
    const result = await withTimeout(request, REQUEST_TIMEOUT_MS);
    markOnline();
    return result;
  } catch (error) {
    if (isOfflineError(error)) markOffline();
    else markOnline();
    throw error;
  } finally {
    cancelSlowTimer();
  }
}

/** On React Native the Firestore SDK observes neither network changes nor the app's state. */
export function watchConnection(onChange: (online: boolean) => void): void {
  listener = onChange;
  // Our own backend is the only reachability test that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let previousState: NetInfoState | undefined;
  NetInfo.addEventListener((state) => {
    const hasNetworkChanged =
      previousState && (previousState.isConnected === false || previousState.type !== state.type);
    if (state.isConnected === false) markOffline();
    else if (hasNetworkChanged) void restartNetwork();
    if (state.isConnected !== null) previousState = state;
  });
  onForeground((awayMs) => {
    if (!online || awayMs >= STALE_STREAM_MS) void restartNetwork();
  });
}
