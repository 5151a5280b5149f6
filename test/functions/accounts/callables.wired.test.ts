import { decodeJwt } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { createFan, mailTo } from '../../support/accounts';
import { call, wipe, wiredAuth, wiredDb } from '../../support/wired';

beforeEach(wipe);

const refusal = (calling) =>
  calling.then(
    () => 'accepted',
    (error) => error.code,
  );

test('anyone may ask for a code and trade it for a token, however they type', async () => {
  expect(await refusal(call('requestCode', { email: 'fan' }))).toBe('invalid-argument');
  expect(await call('requestCode', { email: ' Fan@Example.com ' })).toBeNull();
  const [mail] = await mailTo('fan@example.com');
  const code = mail.text.match(/\d{6}/)![0];
  expect(mail.subject).toBe(`${code} is your Hashmark code`);

  const email = 'FAN@example.com';
  expect(await refusal(call('verifyCode', { email }))).toBe('invalid-argument');
  const pasted = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
  const { token } = await call<{ token: string }>('verifyCode', { email, code: pasted });
  expect(decodeJwt(token).uid).toBe((await wiredAuth().getUserByEmail('fan@example.com')).uid);
});

test('only a signed-in newcomer who accepts the terms completes a profile', async () => {
  const user = wiredDb().doc('users/new');
  await user.set({ displayName: null, role: 'fan' });
  const profile = { displayName: 'Rookie', acceptsTerms: true, uid: 'new', role: 'moderator' };
  const complete = (data, uid?) => refusal(call('completeProfile', data, { uid }));

  expect(await complete(profile)).toBe('unauthenticated');
  expect(await complete(profile, 'deleted')).toBe('unauthenticated');
  expect(await complete({ ...profile, acceptsTerms: false }, 'new')).toBe('invalid-argument');
  expect(await complete(profile, 'new')).toBe('accepted');
  expect((await user.get()).data()).toMatchObject({ displayName: 'Rookie', role: 'fan' });
});

test('a caller deletes only their own account, whose data is then erased', async () => {
  const [fan, moderator] = [await createFan(), await createFan('Line Judge', 'moderator')];
  await wiredDb().doc(`users/${moderator.uid}/follows/injuries`).set({ removed: true });

  expect(await refusal(call('deleteAccount', { uid: fan.uid }))).toBe('unauthenticated');
  await call('deleteAccount', { uid: fan.uid }, { uid: moderator.uid });

  expect((await wiredAuth().listUsers()).users.map(({ uid }) => uid)).toEqual([fan.uid]);
  const remaining = async () =>
    (await wiredDb().collection('users').listDocuments()).map(({ id }) => id);
  await expect.poll(remaining).toEqual([fan.uid]);
});
