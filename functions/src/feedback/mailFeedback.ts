import type { Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { EmailSchema } from '@domain/accounts/signIn';
import type { Feedback } from '@domain/feedback';
import type { Mail, Mailer } from '../shared/mailer';

export interface FeedbackMail {
  mailer: Mailer;
  /** The address that feedback is mailed to. */
  inbox: () => string;
}

/** Plain text only. Of the fan's words, only a valid e-mail address ever reaches a header. */
function mailOf(
  { id, text, contact, appVersion, userId, screenshotId }: Feedback,
  to: string,
): Mail {
  const address = v.safeParse(EmailSchema, /\s/.test(contact ?? '') ? null : contact);
  const facts = [
    `Contact: ${contact || 'none'}`,
    `App version: ${appVersion}`,
    `Account: ${userId ?? 'signed out'}`,
    `Screenshot: ${screenshotId ? 'in the feedback inbox' : 'none'}`,
  ];
  return {
    to,
    replyTo: address.success ? address.output : undefined,
    subject: `Hashmark feedback ${id.slice(0, 8)}`,
    text: [...facts, '', text].join('\n'),
  };
}

/** Rejects while the mail server is down, so that the trigger is tried again. */
export async function mailFeedback(
  db: Firestore,
  { mailer, inbox }: FeedbackMail,
  id: string,
  now: Date,
): Promise<void> {
  const ref = db.doc(`feedback/${id}`);
  const feedback = (await ref.get()).data() as Feedback | undefined;
  if (!feedback || feedback.mailedAt) return;
  await mailer.send(mailOf(feedback, inbox()));
  await ref.update({ mailedAt: now.toISOString() });
}
