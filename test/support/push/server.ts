import type { Delivery, DeliveryOutcome, PushSender } from '../../../domain/push/message';
import type { Interests } from '../../../domain/push/registration';
import { registerDevice } from '../../../functions/src/push/devices';
import { planPages } from '../../../functions/src/push/pages';
import { installRecipient, storedRecipient } from '../../../functions/src/push/recipient';
import { sendPage } from '../../../functions/src/push/sendPage';
import { alertDocument, type AlertCause } from '../../../functions/src/shared/alerts';
import { isolatedDb } from '../database';
import { clusterOf, interestsOf, storeStory } from './fixtures';

export const NOW = new Date('2026-11-01T13:00:00Z');
export const after = (ms: number) => new Date(NOW.getTime() + ms);

interface DeviceOptions extends Partial<Interests> {
  uid?: string;
  token?: string;
  breaking?: boolean;
}

/** The push logic on a database of its own, with the caller playing the triggers. */
export function pushServer(db = isolatedDb()) {
  const sent: Delivery[] = [];
  const outcomes = new Map<string, DeliveryOutcome>();
  const sender: PushSender = {
    send: async (deliveries) => {
      sent.push(...deliveries.filter(({ token }) => !outcomes.has(token)));
      return deliveries.map(({ token }) => outcomes.get(token) ?? 'sent');
    },
  };

  /** A device's token is its name unless another is given. */
  function register(name: string, options: DeviceOptions = {}) {
    const { uid, token = name, breaking = true, ...interests } = options;
    const owner = uid ? { uid } : { interests: interestsOf(interests) };
    return registerDevice(db, `install-${name}`, { token, breaking, owner }, NOW);
  }

  /** Signed-out fans with breaking news on, whose tokens are `fan-0`, `fan-1` and so on. */
  async function registerCrowd(size: number) {
    const writer = db.bulkWriter({ throttling: false });
    for (let index = 0; index < size; index++) {
      const device = { installId: `install-${index}`, token: `fan-${index}`, breaking: true };
      const recipient = { devices: [device], interests: interestsOf(), ledger: {} };
      void writer.set(installRecipient(db, device.installId), storedRecipient(recipient, NOW));
      if (index % 1000 === 999) await writer.flush();
    }
    await writer.close();
  }

  /** Plans a story's alert, a breaking one unless `cause` differs, and resolves to its pages. */
  async function plan(clusterId: string, cause: Partial<AlertCause> = {}, now = NOW) {
    await storeStory(db, clusterOf(clusterId));
    const alert = alertDocument(db, { clusterId, breaking: true, topicIds: [], ...cause }, now);
    await planPages(db, alert.ref.id, alert.data, now);
    const pages = await db.collection('alertPages').where('alertId', '==', alert.ref.id).get();
    return pages.docs.map(({ id }) => id);
  }

  async function fanOut(clusterId: string, cause: Partial<AlertCause> = {}, now = NOW) {
    const pageIds = await plan(clusterId, cause, now);
    await Promise.all(pageIds.map((id) => sendPage(db, sender, id, now)));
  }

  const tokens = () => sent.map(({ token }) => token).sort();
  const storiesSentTo = (to: string) =>
    sent.filter(({ token }) => token === to).map(({ message }) => message.clusterId);

  return {
    db,
    sender,
    sent,
    outcomes,
    register,
    registerCrowd,
    plan,
    fanOut,
    tokens,
    storiesSentTo,
  };
}
