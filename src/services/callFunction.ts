import { httpsCallable } from 'firebase/functions';
import { DAY, SECOND } from '@domain/time';
import { appServices } from '@/platform/appServices';
import { checkConnection, isOfflineError } from './connection';
import { withTimeout } from './withTimeout';

// Long enough for a cold start, so slowness here says nothing about the connection.
const CALL_TIMEOUT_MS = 30 * SECOND;

// The SDK's own timeout cannot be disabled, and counts the time that the app is suspended.
const SDK_TIMEOUT_MS = DAY;

export async function callFunction<Reply = void>(name: string, data?: object): Promise<Reply> {
  const { functions } = appServices().firebase;
  const call = httpsCallable<object | undefined, Reply>(functions, name, {
    timeout: SDK_TIMEOUT_MS,
  });
  try {
    return (await withTimeout(call(data), CALL_TIMEOUT_MS)).data;
  } catch (error) {
    if (isOfflineError(error)) checkConnection();
    throw error;
  }
}
