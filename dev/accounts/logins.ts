import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import type { User } from '@domain/accounts/user';
import { nullIfAbsent } from '../../functions/src/accounts/authUsers';
import { adminApp, database } from '../../functions/src/shared/db';

interface Login extends Pick<User, 'displayName' | 'role'> {
  email: string;
}

/** They sign in like anyone else, with the code that arrives in the inbox. */
export const TEST_LOGINS: Login[] = [
  { email: 'fan@hashmark.test', displayName: 'Section 114', role: 'fan' },
  { email: 'moderator@hashmark.test', displayName: 'Line Judge', role: 'moderator' },
];

/** Makes an account as it stands after a first sign-in, and resolves to its uid. */
export async function createLogin({ email, displayName, role }: Login): Promise<string> {
  const auth = getAuth(adminApp());
  const { uid } = await auth.createUser({ email, emailVerified: true });
  if (role === 'moderator') await auth.setCustomUserClaims(uid, { role });
  await database().doc(`users/${uid}`).create({
    id: uid,
    displayName,
    role,
    suspendedUntil: null,
    adsRemoved: false,
    createdAt: Timestamp.now(),
    termsAcceptedAt: Timestamp.now(),
  });
  return uid;
}

export async function seedLogins(): Promise<void> {
  for (const login of TEST_LOGINS) {
    const existing = await getAuth(adminApp()).getUserByEmail(login.email).catch(nullIfAbsent);
    if (!existing) await createLogin(login);
  }
}
