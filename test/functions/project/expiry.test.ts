// The emulator runs no TTL policy, so these tests check the two conditions that production needs.
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { DAY } from '@domain/time';
import indexFile from '../../../firestore.indexes.json';
import { deleteAccount } from '../../../functions/src/accounts/deleteAccount';
import { unregisterDevice } from '../../../functions/src/push/devices';
import { flagBreaking } from '../../../functions/src/push/flagBreaking';
import { NOW, pushServer } from '../../support/push/server';
import { accountsServer } from '../accounts/accountsServer';

/** Lists the collections that lack a TTL policy, or have a document without a Timestamp for it. */
async function listPermanentCollections(db: Firestore) {
  const collectionIds = [];
  for (const collection of await db.listCollections()) {
    const policy = indexFile.fieldOverrides.find(
      ({ collectionGroup, ttl }) => ttl && collectionGroup === collection.id,
    );
    const { docs } = await collection.get();
    const expires = policy && docs.every((doc) => doc.get(policy.fieldPath) instanceof Timestamp);
    if (!expires) collectionIds.push(collection.id);
  }
  return collectionIds.sort();
}

test('sign-in codes, rate limits and the suspensions of deleted accounts expire', async () => {
  const { db, deps, signIn, request, now } = accountsServer();
  const uid = await signIn();
  await db.doc(`users/${uid}`).update({ suspendedUntil: new Date(now().getTime() + DAY) });
  await deleteAccount(deps, uid, now());
  await signIn();
  await request();

  expect(await listPermanentCollections(db)).toEqual(['users']);
});

test('alerts, alert pages and recipients without a device expire', async () => {
  const { db, sender, register, fanOut } = pushServer();
  await register('phone');
  await fanOut('trade');
  await flagBreaking(db, sender, 'trade', NOW);
  await unregisterDevice(db, 'install-phone', NOW);

  expect(await listPermanentCollections(db)).toEqual(['catalogue', 'clusters']);
});
