import { appServices } from '@/platform/appServices';

/**
 * The time by the server's clock, to the second: when it issued a token asked for just now. That
 * costs a request, so it is for the rare decisions that a wrong device clock would spoil.
 */
export async function serverTime(): Promise<number> {
  const user = appServices().firebase.auth.currentUser;
  if (!user) throw new Error('Only a signed-in fan can ask the time.');
  return Date.parse((await user.getIdTokenResult(true)).issuedAtTime);
}
