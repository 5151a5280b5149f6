import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

/** For `catch`: an Auth user who isn't there is an answer, not a failure. */
export function nullIfAbsent(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

/** The uid of the fan who has just proved that the address is theirs. */
export async function claimAddress(auth: Auth, email: string): Promise<string> {
  const user = await auth.getUserByEmail(email).catch(nullIfAbsent);
  if (!user) return (await auth.createUser({ email, emailVerified: true })).uid;

  // Firebase's own sign-up can attach an unproved address. Whoever did that keeps no way in.
  if (!user.emailVerified) {
    const providersToUnlink = user.providerData.map(({ providerId }) => providerId);
    await auth.revokeRefreshTokens(user.uid);
    await auth.updateUser(user.uid, { providersToUnlink });
    await auth.updateUser(user.uid, { email, emailVerified: true });
  }
  return user.uid;
}
