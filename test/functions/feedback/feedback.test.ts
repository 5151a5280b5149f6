import * as v from 'valibot';
import { expect, test, vi } from 'vitest';
import { FeedbackFormSchema } from '@domain/feedback';
import { forgetUser } from '../../../functions/src/feedback/forgetUser';
import { mailFeedback } from '../../../functions/src/feedback/mailFeedback';
import { storeFeedback } from '../../../functions/src/feedback/storeFeedback';
import { isolatedDb } from '../../support/database';

const FORM = { text: 'More film study', contact: null, appVersion: '1.0.0', screenshotId: null };

function desk() {
  const db = isolatedDb();
  const send = vi.fn(async () => {});
  const stored = async () => (await db.collection('feedback').get()).docs.map((doc) => doc.data());
  return {
    db,
    send,
    stored,
    submit: (form, uid = null) =>
      storeFeedback(
        db,
        { uid, deviceId: 'phone', address: 'home' },
        { ...FORM, ...form },
        new Date(),
      ),
    mail: async () =>
      mailFeedback(
        db,
        { mailer: { send }, inbox: () => 'team@hashmark.test' },
        (await stored())[0].id,
        new Date(),
      ),
  };
}

test.each([
  [' \n ', false],
  ['x', true],
  ['x'.repeat(2000), true],
  ['x'.repeat(2001), false],
])('the text holds 1 to 2000 characters (case %#)', (text, accepted) => {
  expect(v.safeParse(FeedbackFormSchema, { ...FORM, text }).success).toBe(accepted);
});

test('feedback is stored once and mailed once, across a resend, an outage and a repeated trigger', async () => {
  const { submit, stored, mail, send } = desk();
  await submit({ contact: 'Fan@Example.com' });
  send.mockRejectedValueOnce(new Error('SMTP is down'));
  await expect(mail()).rejects.toThrow();
  expect(await stored()).toMatchObject([{ text: FORM.text, mailedAt: null }]);

  await mail();
  await submit({ contact: 'Fan@Example.com' });
  await mail();
  expect(await stored()).toHaveLength(1);
  expect(send).toHaveBeenCalledTimes(2);
  expect(send).toHaveBeenLastCalledWith(
    expect.objectContaining({ to: 'team@hashmark.test', replyTo: 'fan@example.com' }),
  );
});

test('a fan’s words reach only the plain-text body', async () => {
  const { submit, mail, send } = desk();
  const text = '<b>Hi</b>\r\nBcc: other@example.com';
  await submit({
    text,
    contact: 'fan@example.com\r\nBcc: other@example.com',
    appVersion: '1\r\nX-Test: 1',
  });
  await mail();
  expect(send.mock.lastCall[0]).toEqual({
    to: 'team@hashmark.test',
    subject: expect.stringMatching(/^Hashmark feedback \w+$/),
    text: expect.stringContaining(text),
  });
});

test('a device may send five in an hour', async () => {
  const { submit } = desk();
  for (const text of '12345') await submit({ text });
  await expect(submit({ text: '6' })).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('deleting an account deletes its feedback alone', async () => {
  const { db, submit, stored } = desk();
  await submit({ text: 'mine' }, 'ann');
  await submit({ text: 'theirs' }, 'bo');
  await forgetUser(db, 'ann');
  expect(await stored()).toMatchObject([{ text: 'theirs' }]);
});
