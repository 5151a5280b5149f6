import { expect, test } from 'vitest';
import { refreshAccountInterests } from '../../../functions/src/push/accountInterests';
import { unregisterDevice } from '../../../functions/src/push/devices';
import { forgetUser } from '../../../functions/src/push/forgetUser';
import { NOW, pushServer } from '../../support/push/server';

const about = (topicId: string) => ({ breaking: false, topicIds: [topicId] });

/** Ann is notified of injuries, and Bob of the draft. */
async function twoAccounts() {
  const push = pushServer();
  await push.db.doc('users/ann/follows/injuries').set({ removed: false, notify: true });
  await push.db.doc('users/bob/follows/draft').set({ removed: false, notify: true });
  return push;
}

test('an account is notified only of live follows with notify on', async () => {
  const push = await twoAccounts();
  await push.db.doc('users/ann/follows/draft').set({ removed: false, notify: false });
  await push.db.doc('users/ann/follows/okafor').set({ removed: true });
  await push.db.doc('users/ann/mutes/topic:injuries').set({ removed: true });
  await push.register('phone', { uid: 'ann' });
  for (const id of ['injuries', 'draft', 'okafor']) await push.fanOut(id, about(id));
  expect(push.storiesSentTo('phone')).toEqual(['injuries']);
});

test('a device belongs to the account that registered it last', async () => {
  const push = await twoAccounts();
  await push.register('phone', { uid: 'ann' });
  await push.register('phone', { uid: 'bob' });
  await push.fanOut('for-ann', about('injuries'));
  await push.fanOut('for-bob', about('draft'));
  await push.fanOut('for-all');
  expect(push.storiesSentTo('phone')).toEqual(['for-bob', 'for-all']);
});

test('signing out detaches the device, even if its token changed meanwhile', async () => {
  const push = await twoAccounts();
  await push.register('phone', { uid: 'ann' });
  await push.register('tablet', { uid: 'ann' });
  await push.register('phone', { token: 'renewed' });
  await push.fanOut('for-ann', about('injuries'));
  expect(push.tokens()).toEqual(['tablet']);
  await push.fanOut('for-all');
  expect(push.tokens()).toEqual(['renewed', 'tablet', 'tablet']);
});

test('a reinstall that keeps its token is not pushed twice, nor as its last account', async () => {
  const push = await twoAccounts();
  await push.register('first-install', { uid: 'ann', token: 'phone' });
  await push.register('second-install', { token: 'phone' });
  await push.fanOut('for-ann', about('injuries'));
  await push.fanOut('for-all');
  expect(push.storiesSentTo('phone')).toEqual(['for-all']);
});

test('the master switch silences one device and leaves the others', async () => {
  const push = await twoAccounts();
  await push.register('phone', { uid: 'ann' });
  await push.register('tablet', { uid: 'ann' });
  await unregisterDevice(push.db, 'install-phone', NOW);
  await push.fanOut('sudden', { topicIds: ['injuries'] });
  expect(push.tokens()).toEqual(['tablet']);
});

test('nothing is kept of a deleted account, whatever its triggers do afterwards', async () => {
  const push = await twoAccounts();
  await push.register('phone', { uid: 'ann' });
  await forgetUser(push.db, 'ann');
  await refreshAccountInterests(push.db, 'ann', NOW);
  await forgetUser(push.db, 'ann');
  expect((await push.db.collection('recipients').get()).size).toBe(0);
});
