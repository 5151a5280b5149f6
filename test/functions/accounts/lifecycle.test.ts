import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, test, vi } from 'vitest';
import { DAY } from '@domain/time';
import { completeProfile } from '../../../functions/src/accounts/completeProfile';
import { deleteAccount } from '../../../functions/src/accounts/deleteAccount';
import { eraseAccount } from '../../../functions/src/accounts/eraseAccount';
import { accountRecipient } from '../../../functions/src/push/recipient';
import { accountsServer, EMAIL } from './accountsServer';

describe.concurrent('signing in', () => {
  test('for the first time makes a fan, who then takes a name and accepts the terms once', async () => {
    const { db, signIn, user, now } = accountsServer();
    const uid = await signIn();
    const createdAt = Timestamp.fromDate(now());
    const fan = { id: uid, role: 'fan', suspendedUntil: null, adsRemoved: false, createdAt };
    expect(await user(uid)).toEqual({ ...fan, displayName: null });

    for (const name of ['Al', 'x'.repeat(21), 'w3tb4ck', 'H4shmark St4ff']) {
      await expect(completeProfile(db, uid, name, now())).rejects.toThrow('not allowed');
    }
    await completeProfile(db, uid, ' Section  114 ', now());
    await completeProfile(db, uid, 'Second Name', new Date());
    expect(await user(uid)).toEqual({
      ...fan,
      displayName: 'Section 114',
      termsAcceptedAt: createdAt,
    });
  });

  test('again finds the account as it was, and puts no role in the token', async () => {
    const { db, signIn, request, verify, user } = accountsServer();
    const uid = await signIn();
    const earned = { displayName: 'Line Judge', role: 'moderator', adsRemoved: true };
    await db.doc(`users/${uid}`).update(earned);

    const token = await verify(await request());
    expect([token.uid, token.claims]).toEqual([uid, undefined]);
    expect(await user(uid)).toMatchObject(earned);
  });

  test('removes a password that someone set on the address without proving it', async () => {
    const { auth, signIn } = accountsServer();
    await auth.createUser({ email: EMAIL, password: 'set by a stranger' });
    const user = await auth.getUser(await signIn());
    expect(user).toMatchObject({ email: EMAIL, emailVerified: true, passwordHash: undefined });
  });
});

describe.concurrent('deleting an account', () => {
  test('is no way out of a suspension, however often it is tried', async () => {
    const { db, deps, signIn, user, now } = accountsServer();
    const suspendedUntil = Timestamp.fromMillis(now().getTime() + 7 * DAY);
    let uid = await signIn();
    await db.doc(`users/${uid}`).update({ suspendedUntil, role: 'moderator' });

    for (const name of ['Second Life', 'Third Life']) {
      const deleted = uid;
      await deleteAccount(deps, deleted, now());
      await deleteAccount(deps, deleted, now());
      uid = await signIn();
      await completeProfile(db, uid, name, now());
      expect(uid).not.toBe(deleted);
      expect(await user(uid)).toMatchObject({ displayName: name, role: 'fan', suspendedUntil });
    }
  });

  test('does not restore a suspension that was lifted after an earlier deletion', async () => {
    const { db, deps, signIn, user, now } = accountsServer();
    for (const suspendedUntil of [Timestamp.fromMillis(now().getTime() + 7 * DAY), null]) {
      const uid = await signIn();
      await db.doc(`users/${uid}`).update({ suspendedUntil });
      await deleteAccount(deps, uid, now());
    }
    expect(await user(await signIn())).toMatchObject({ suspendedUntil: null });
  });

  test('keeps no trace of a suspension that is over', async () => {
    const { db, deps, signIn, now } = accountsServer();
    const uid = await signIn();
    await db.doc(`users/${uid}`).update({ suspendedUntil: now() });
    await deleteAccount(deps, uid, now());
    expect((await db.collection('suspensions').get()).size).toBe(0);
    await expect(completeProfile(db, uid, 'Ghost', now())).rejects.toThrow('no longer exists');
  });

  test('finishes after dying at each step, and touches nobody else', async () => {
    const { db, auth, deps, signIn, now } = accountsServer();
    const [uid, other] = [await signIn(), await signIn('other@example.com')];
    const lists = ['follows', 'savedStories', 'sourceBlocks', 'userBlocks', 'mutes'];
    const batch = db.batch();
    for (const id of [uid, other]) {
      for (const list of lists) batch.set(db.doc(`users/${id}/${list}/item`), {});
      batch.set(db.doc(`comments/${id}`), { authorId: id, authorName: 'Fan', body: 'Hail' });
      batch.set(db.doc(`feedback/${id}`), { userId: id });
      batch.set(db.doc(`purchases/${id}`), { userId: id });
      batch.set(accountRecipient(db, id), { userId: id });
    }
    await batch.commit();

    vi.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('died'));
    await expect(deleteAccount(deps, uid, now())).rejects.toThrow('died');
    vi.spyOn(db, 'recursiveDelete').mockRejectedValueOnce(new Error('died'));
    await expect(eraseAccount(db, auth, uid)).rejects.toThrow('died');
    await eraseAccount(db, auth, uid);
    await eraseAccount(db, auth, uid);

    expect((await auth.listUsers()).users.map((user) => user.uid)).toEqual([other]);
    expect((await db.collection('users').listDocuments()).map(({ id }) => id)).toEqual([other]);
    expect(await db.doc(`users/${other}`).listCollections()).toHaveLength(lists.length);
    for (const name of ['feedback', 'purchases', 'recipients']) {
      const { docs } = await db.collection(name).get();
      expect(docs.map((doc) => doc.get('userId'))).toEqual([other]);
    }
    const [blanked, kept] = await db.getAll(db.doc(`comments/${uid}`), db.doc(`comments/${other}`));
    expect(blanked.data()).toEqual({ authorId: '', authorName: '', body: '', status: 'deleted' });
    expect(kept.get('body')).toBe('Hail');
  });
});
