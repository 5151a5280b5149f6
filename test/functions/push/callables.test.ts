import type { CallableRequest } from 'firebase-functions/https';
import { describe, expect, test } from 'vitest';
import { HOUR } from '@domain/time';
import { pushFunctions } from '../../../functions/src/push';
import { handleFlagBreaking, handleUpdateDevice } from '../../../functions/src/push/callables';
import { clusterOf, interestsOf, storeStory } from '../../support/push/fixtures';
import { after, NOW, pushServer } from '../../support/push/server';

const requestOf = (data: unknown, uid?: string) =>
  ({ data, auth: uid && { uid }, rawRequest: { headers: {} } }) as CallableRequest;

describe('flagBreaking', () => {
  async function newsroom() {
    const { db, sender } = pushServer();
    await storeStory(db, clusterOf('acl'));
    await db.doc('users/mod').set({ role: 'moderator' });
    await db.doc('users/fan').set({ role: 'fan' });
    const flag = (uid?: string, clusterId = 'acl') =>
      handleFlagBreaking(db, sender, requestOf({ clusterId }, uid), NOW);
    const state = async () => ({
      breaking: (await db.doc('clusters/acl').get()).get('breaking'),
      alerts: (await db.collection('alerts').get()).size,
    });
    return { db, flag, state };
  }

  test('refuses everyone but a moderator, and any story but a stored one', async () => {
    const { flag, state } = await newsroom();
    await expect(flag()).rejects.toMatchObject({ code: 'unauthenticated' });
    await expect(flag('fan')).rejects.toMatchObject({ code: 'permission-denied' });
    await expect(flag('mod', 'other')).rejects.toMatchObject({ code: 'not-found' });
    await expect(flag('mod', 'acl/x/y')).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(await state()).toEqual({ breaking: false, alerts: 0 });
  });

  test('marks the story and alerts once, however often it is flagged', async () => {
    const { flag, state } = await newsroom();
    expect([await flag('mod'), await flag('mod')]).toEqual(['pushed', 'alreadyPushed']);
    expect(await state()).toEqual({ breaking: true, alerts: 1 });
  });

  test('pushes a story that a first import marked as breaking without a push', async () => {
    const { db, flag } = await newsroom();
    await db.doc('clusters/acl').update({ breaking: true });
    expect(await flag('mod')).toBe('pushed');
  });

  test('with no sender it says so, and nothing that would need one is deployed', async () => {
    const { db, state } = await newsroom();
    const request = requestOf({ clusterId: 'acl' }, 'mod');
    expect(await handleFlagBreaking(db, undefined, request, NOW)).toBe('noSender');
    expect(await state()).toEqual({ breaking: true, alerts: 0 });
    expect(Object.keys(pushFunctions({}))).toEqual(['flagBreaking']);
  });
});

describe('updateDevice', () => {
  const installSecret = 's'.repeat(32);
  const signedOut = { token: 'phone', breaking: true, owner: { interests: interestsOf() } };
  const asAnn = { installSecret, registration: { ...signedOut, owner: { uid: 'ann' } } };

  test('only a fan who is signed in to a living account can attach a device to it', async () => {
    const push = pushServer();
    const attach = (uid?: string) => handleUpdateDevice(push.db, requestOf(asAnn, uid), NOW);
    await expect(attach('ann')).rejects.toMatchObject({ code: 'permission-denied' });
    await push.db.doc('users/ann').set({ role: 'fan' });
    await expect(attach()).rejects.toMatchObject({ code: 'unauthenticated' });
    await expect(attach('bob')).rejects.toMatchObject({ code: 'permission-denied' });
    await push.fanOut('before');
    await attach('ann');
    await push.fanOut('after');
    expect(push.storiesSentTo('phone')).toEqual(['after']);
  });

  test('only its own secret turns a device off', async () => {
    const push = pushServer();
    const update = (data: object) => handleUpdateDevice(push.db, requestOf(data), NOW);
    await update({ installSecret, registration: signedOut });
    await update({ installSecret: 'x'.repeat(32), registration: null });
    await push.fanOut('before');
    await update({ installSecret, registration: null });
    await push.fanOut('after');
    expect(push.storiesSentTo('phone')).toEqual(['before']);
  });

  test('a suspended fan can detach a device when signing out', async () => {
    const push = pushServer();
    await push.db.doc('users/ann').set({ suspendedUntil: after(HOUR) });
    const updateDevice = (registration: object | null) =>
      handleUpdateDevice(push.db, requestOf({ installSecret, registration }, 'ann'), NOW);
    await updateDevice({ ...signedOut, owner: { uid: 'ann' } });
    await push.fanOut('before');
    await updateDevice(null);
    await push.fanOut('after');
    expect(push.storiesSentTo('phone')).toEqual(['before']);
  });

  const oversized = { interests: interestsOf({ notifyTopicIds: Array(9000).fill('topic') }) };
  test.each([
    ['a short secret', { installSecret: 'short', registration: signedOut }],
    ['an empty token', { installSecret, registration: { ...signedOut, token: '' } }],
    ['oversized interests', { installSecret, registration: { ...signedOut, owner: oversized } }],
  ])('refuses %s', async (_case, data) => {
    await expect(handleUpdateDevice(pushServer().db, requestOf(data), NOW)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test.each(['pushInstall', 'pushAddress'])('waits out a spent %s allowance', async (limit) => {
    const { db } = pushServer();
    const update = (now: Date) =>
      handleUpdateDevice(db, requestOf({ installSecret, registration: signedOut }), now);
    await update(NOW);
    const allowances = await db.collection('rateLimits').listDocuments();
    await allowances.find(({ id }) => id.startsWith(limit))!.update({ used: 2000 });
    await expect(update(NOW)).rejects.toMatchObject({ code: 'resource-exhausted' });
    await expect(update(after(HOUR))).resolves.toBeUndefined();
  });
});
