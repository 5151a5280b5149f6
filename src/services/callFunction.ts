import { httpsCallable } from 'firebase/functions';
import { SECOND } from '@domain/time';
import { appServices } from '@/platform/appServices';
import { checkConnection, isOfflineError } from './connection';

// Long enough for a cold start, so slowness here says nothing about the connection.
const CALL_TIMEOUT_MS = 30 * SECOND;

export async function callFunction<Reply = void>(name: string, data?: object): Promise<Reply> {
  const { functions } = appServices().firebase;
  const call = httpsCallable<object | undefined, Reply>(functions, name, {
    timeout: CALL_TIMEOUT_MS,
  });
  try {
    return (await call(data)).data;
  } catch (error) {
    if (isOfflineError(error)) checkConnection();
    throw error;
  }
}
