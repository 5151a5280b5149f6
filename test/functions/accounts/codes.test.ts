import { describe, expect, test, vi } from 'vitest';
import { HOUR, MINUTE } from '@domain/time';
import { MailError } from '../../../functions/src/shared/mailer';
import { accountsServer, EMAIL } from './accountsServer';

const logError = vi.hoisted(() => vi.fn());
vi.mock('firebase-functions/logger', () => ({ error: logError }));

const wrong = (code) => (code === '000000' ? '111111' : '000000');
const outcome = (attempt) =>
  attempt.then(
    () => 'accepted',
    (error) => error.details?.reason ?? error.code,
  );

describe.concurrent('a code', () => {
  test('works once, even when it is sent twice at the same moment', async () => {
    const { request, verify } = accountsServer();
    const code = await request();
    const outcomes = await Promise.all([outcome(verify(code)), outcome(verify(code))]);
    expect(outcomes.sort()).toEqual(['accepted', 'expiredCode']);
  });

  test.each([
    [10 * MINUTE - 1, 'accepted'],
    [10 * MINUTE, 'expiredCode'],
  ])('after %i ms is %s', async (age, expected) => {
    const { request, verify, wait } = accountsServer();
    const code = await request();
    wait(age);
    expect(await outcome(verify(code))).toBe(expected);
  });

  test('opens only its own address, and only until the next is sent', async () => {
    const { request, verify } = accountsServer();
    const [first, second] = [await request(), await request()];
    expect(await outcome(verify(second, 'other@example.com'))).toBe('expiredCode');
    expect(await outcome(verify(first))).toBe('wrongCode');
    expect(await outcome(verify(second))).toBe('accepted');
  });

  test('is stored with an expiry, unreadably, and is useless without the key', async () => {
    const { db, deps, request, verify, now } = accountsServer();
    const code = await request();
    const [record] = (await db.collection('signInCodes').get()).docs;
    expect(JSON.stringify([record.id, record.data()])).not.toMatch(new RegExp(`\\b${code}\\b|@`));
    expect(record.get('expiresAt').toMillis()).toBe(now().getTime() + 15 * MINUTE);

    deps.hashKey = 'another key';
    expect(await outcome(verify(code))).toBe('expiredCode');
  });
});

describe.concurrent('wrong tries', () => {
  test('four leave the right code working', async () => {
    const { request, verify } = accountsServer();
    const code = await request();
    for (const triesLeft of [4, 3, 2, 1]) {
      await expect(verify(wrong(code))).rejects.toMatchObject({ details: { triesLeft } });
    }
    expect(await outcome(verify(code))).toBe('accepted');
  });

  test('five lock that address for 15 minutes, even with a resend between them', async () => {
    const { request, verify, wait, signIn } = accountsServer();
    const first = await request();
    for (let tries = 0; tries < 4; tries++) await outcome(verify(wrong(first)));
    const second = await request();
    expect(await outcome(verify(wrong(second)))).toBe('locked');
    expect(await outcome(verify(second))).toBe('locked');
    expect(await outcome(signIn('other@example.com'))).toBe('accepted');

    wait(15 * MINUTE - 1);
    const details = { reason: 'locked', retryAfterSeconds: 1 };
    await expect(request()).rejects.toMatchObject({ details });
    await expect(verify(wrong(second))).rejects.toMatchObject({ details });

    wait(1);
    const third = await request();
    await expect(verify(wrong(third))).rejects.toMatchObject({ details: { triesLeft: 4 } });
    expect(await outcome(verify(third))).toBe('accepted');
  });

  test('sent in parallel are each counted', async () => {
    const { request, verify } = accountsServer();
    const code = await request();
    const outcomes = await Promise.all(
      Array.from({ length: 7 }, () => outcome(verify(wrong(code)))),
    );
    expect(outcomes.sort()).toEqual([...Array(3).fill('locked'), ...Array(4).fill('wrongCode')]);
    expect(await outcome(verify(code))).toBe('locked');
  });
});

describe.concurrent('requests', () => {
  test('for one address stop at six an hour, whoever asks', async () => {
    const { request, mailer, wait } = accountsServer();
    for (let count = 0; count < 6; count++) await request(EMAIL, `caller ${count}`);
    expect(await outcome(request())).toBe('resource-exhausted');
    expect(mailer.send).toHaveBeenCalledTimes(6);
    wait(HOUR);
    expect(await outcome(request())).toBe('accepted');
  });

  test('from one caller stop at a hundred an hour, whatever the address', async () => {
    const { db, request } = accountsServer();
    await request();
    const limits = await db.collection('rateLimits').listDocuments();
    await limits.find(({ id }) => id.startsWith('codesFromCaller'))!.update({ used: 99 });

    expect(await outcome(request('a@example.com'))).toBe('accepted');
    expect(await outcome(request('b@example.com'))).toBe('resource-exhausted');
    expect(await outcome(request('b@example.com', 'another caller'))).toBe('accepted');
  });

  test('while mail is down cost no allowance and leave the last code working', async () => {
    const { request, verify, mailer } = accountsServer();
    const code = await request();
    mailer.send.mockRejectedValue(new MailError({ code: 'ESOCKET' }));
    for (let count = 0; count < 7; count++) expect(await outcome(request())).toBe('mailDown');
    expect(logError).toHaveBeenCalledTimes(7);
    expect(JSON.stringify(logError.mock.calls)).not.toMatch(/\d{6}|@/);

    expect(await outcome(verify(code))).toBe('accepted');
    mailer.send.mockResolvedValue();
    expect(await outcome(request())).toBe('accepted');
  });

  test('for a mailbox that does not exist say so', async () => {
    const { request, mailer } = accountsServer();
    mailer.send.mockRejectedValue(new MailError({ command: 'RCPT TO', response: '550 5.1.1 No' }));
    expect(await outcome(request())).toBe('badAddress');
  });

  test('and wrong codes get the same replies with an account as without', async () => {
    const { request, verify, signIn, mailer } = accountsServer();
    await signIn();
    async function replies(email) {
      const unasked = await verify('000000', email).catch((error) => error.toJSON());
      const code = await request(email);
      const mistaken = await verify(wrong(code), email).catch((error) => error.toJSON());
      return { unasked, mistaken, mail: mailer.send.mock.lastCall![0].text.replace(code, '') };
    }
    expect(await replies(EMAIL)).toEqual(await replies('stranger@example.com'));
  });
});
