import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { CATALOGUE_PATH, type Catalogue } from '@domain/news/catalogue';
import type { Cluster } from '@domain/news/cluster';
import { admitPush } from '@domain/push/cap';
import type { DeliveryOutcome, PushSender } from '@domain/push/message';
import { SECOND } from '@domain/time';
import { isTooLate } from '../shared/alerts';
import { deliveriesFor, type AlertStory, type DeviceDelivery } from './deliveries';
import { readRecipients, type AlertPage } from './pages';
import { storedRecipient, type Recipient } from './recipient';
import { reviseRecipients } from './reviseRecipients';

export const PAGE_TIMEOUT_SECONDS = 120;

/**
 * Pushes an alert to one page of its audience. It rejects unless the page is finished, so that
 * Cloud Functions runs it again, and a later run sends only what is still owed.
 */
export async function sendPage(
  db: Firestore,
  sender: PushSender,
  pageId: string,
  now: Date,
): Promise<void> {
  const ref = db.doc(`alertPages/${pageId}`);
  const page = await leasePage(ref, now);
  if (!page) return;

  let progress: Partial<AlertPage> = {};
  try {
    const [story, recipients] = await Promise.all([readStory(db, page), readRecipients(db, page)]);
    const deliveries = story ? await admitDeliveries(db, page, story, recipients, now) : [];
    const { sent, dead, failed } = await send(sender, deliveries);
    progress =
      failed.length > 0
        ? { reached: [...page.reached, ...sent.map(({ installId }) => installId)] }
        : { done: true };
    await dropDevices(db, recipients, new Set(dead.map(({ token }) => token)), now);
    logger.info('push page sent', { pageId, sent: sent.length, dead: dead.length });
    if (failed.length > 0) throw new Error(`${failed.length} pushes failed on page ${pageId}.`);
  } finally {
    await ref.update({ ...progress, leasedUntil: null });
  }
}

/** Resolves to null if there is nothing left to do. */
async function leasePage(ref: DocumentReference, now: Date): Promise<AlertPage | null> {
  const snapshot = await ref.get();
  const page = snapshot.data() as AlertPage | undefined;
  if (!page || page.done || isTooLate(page, now)) return null;
  // Its holder may have died, so this run must not count as a success.
  if (page.leasedUntil && page.leasedUntil > now.toISOString()) {
    throw new Error(`Another run holds page ${ref.id}.`);
  }
  const leasedUntil = new Date(now.getTime() + PAGE_TIMEOUT_SECONDS * SECOND).toISOString();
  await ref.update({ leasedUntil }, { lastUpdateTime: snapshot.updateTime });
  return page;
}

async function readStory(db: Firestore, page: AlertPage): Promise<AlertStory | null> {
  const stored = await db.getAll(db.doc(`clusters/${page.clusterId}`), db.doc(CATALOGUE_PATH));
  const [cluster, catalogue] = stored.map((snapshot) => snapshot.data()) as [Cluster?, Catalogue?];
  return cluster && catalogue ? { id: page.alertId, cause: page, cluster, catalogue } : null;
}

/** Enters the push in each ledger that has room before sending, so that no race passes the cap. */
async function admitDeliveries(
  db: Firestore,
  page: AlertPage,
  story: AlertStory,
  recipients: DocumentSnapshot[],
  now: Date,
): Promise<DeviceDelivery[]> {
  const reached = new Set(page.reached);
  const owedTo = (recipient: Recipient): DeviceDelivery[] =>
    deliveriesFor(recipient, story).filter(({ installId }) => !reached.has(installId));

  const admit = (recipient: Recipient): Partial<Recipient> | null => {
    const ledger = admitPush(recipient.ledger, story.id, now.getTime());
    return ledger && owedTo(recipient).length > 0 ? { ledger } : null;
  };
  return (await reviseRecipients(db, recipients, admit)).flatMap(owedTo);
}

async function send(
  sender: PushSender,
  deliveries: DeviceDelivery[],
): Promise<Record<DeliveryOutcome, DeviceDelivery[]>> {
  const byOutcome: Record<DeliveryOutcome, DeviceDelivery[]> = { sent: [], dead: [], failed: [] };
  if (deliveries.length === 0) return byOutcome;
  const outcomes = await sender.send(deliveries.map(({ token, message }) => ({ token, message })));
  deliveries.forEach((delivery, index) => byOutcome[outcomes[index] ?? 'failed'].push(delivery));
  return byOutcome;
}

async function dropDevices(
  db: Firestore,
  recipients: DocumentSnapshot[],
  deadTokens: Set<string>,
  now: Date,
): Promise<void> {
  if (deadTokens.size === 0) return;
  const drop = (recipient: Recipient): Recipient | null => {
    const devices = recipient.devices.filter(({ token }) => !deadTokens.has(token));
    if (devices.length === recipient.devices.length) return null;
    return storedRecipient({ ...recipient, devices }, now);
  };
  await reviseRecipients(db, recipients, drop);
}
