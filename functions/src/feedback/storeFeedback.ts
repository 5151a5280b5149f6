import type { Firestore } from 'firebase-admin/firestore';
import type { Feedback, FeedbackForm } from '@domain/feedback';
import { HOUR } from '@domain/time';
import { digestId, type DeviceCaller } from '../shared/callers';
import { spendAllowance, type RateLimit } from '../shared/rateLimit';

const PER_DEVICE: RateLimit = { name: 'feedbackDevice', max: 5, windowMs: HOUR };
const PER_ADDRESS: RateLimit = { name: 'feedbackAddress', max: 30, windowMs: HOUR };

export async function storeFeedback(
  db: Firestore,
  sender: DeviceCaller,
  form: FeedbackForm,
  now: Date,
): Promise<void> {
  await spendAllowance(db, PER_ADDRESS, sender.address, now);
  await spendAllowance(db, PER_DEVICE, sender.deviceId, now);

  // Sending again after a lost reply stores nothing new.
  const ref = db.doc(`feedback/${digestId(JSON.stringify([sender.deviceId, form]))}`);
  const feedback: Feedback = {
    ...form,
    id: ref.id,
    userId: sender.uid,
    createdAt: now.toISOString(),
    mailedAt: null,
  };
  await db.runTransaction(async (transaction) => {
    if (!(await transaction.get(ref)).exists) transaction.create(ref, feedback);
  });
}
