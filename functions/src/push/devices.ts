import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import type { Registration } from '@domain/push/registration';
import { digestId } from '../shared/callers';
import { readAccountInterests } from './accountInterests';
import {
  accountRecipient,
  installRecipient,
  storedRecipient,
  type Device,
  type Recipient,
} from './recipient';

/** Past this, the device that registered longest ago gives way. */
const MAX_DEVICES = 20;

/** A device is known by its install and by its token, since a reinstall can keep the token. */
type DeviceIdentity = Pick<Device, 'installId'> & Partial<Pick<Device, 'token'>>;

/** Gives a device to its owner, and takes it from whoever had it before. */
export function registerDevice(
  db: Firestore,
  installId: string,
  { token, breaking, owner }: Registration,
  now: Date,
): Promise<void> {
  const device = { installId, token, breaking };
  const signedOut = installRecipient(db, installId);
  const target = 'uid' in owner ? accountRecipient(db, owner.uid) : signedOut;

  return db.runTransaction(async (transaction) => {
    const holders = await findHolders(db, transaction, device);
    const snapshot = holders.find(({ id }) => id === target.id) ?? (await transaction.get(target));
    const current = snapshot.data() as Recipient | undefined;
    const beforeSignIn = holders.find(({ id }) => id === signedOut.id)?.data() as
      Recipient | undefined;

    // Triggers keep an account's interests current for as long as it has a recipient.
    const interests =
      'uid' in owner
        ? (current?.interests ?? (await readAccountInterests(db, transaction, owner.uid)))
        : owner.interests;
    const devices = [...without(current?.devices ?? [], device), device].slice(-MAX_DEVICES);
    const ledger = { ...beforeSignIn?.ledger, ...current?.ledger };

    for (const holder of holders) {
      if (holder.id !== target.id) detach(transaction, holder, device, now);
    }
    transaction.set(target, storedRecipient({ devices, interests, ledger }, now));
  });
}

export function unregisterDevice(db: Firestore, installId: string, now: Date): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const holders = await findHolders(db, transaction, { installId });
    for (const holder of holders) detach(transaction, holder, { installId }, now);
  });
}

async function findHolders(
  db: Firestore,
  transaction: Transaction,
  { installId, token }: DeviceIdentity,
): Promise<DocumentSnapshot[]> {
  const keys = token ? [installId, digestId(token)] : [installId];
  const query = db.collection('recipients').where('deviceKeys', 'array-contains-any', keys);
  return (await transaction.get(query)).docs;
}

function detach(
  transaction: Transaction,
  holder: DocumentSnapshot,
  device: DeviceIdentity,
  now: Date,
): void {
  const recipient = holder.data() as Recipient;
  const devices = without(recipient.devices, device);
  transaction.set(holder.ref, storedRecipient({ ...recipient, devices }, now));
}

function without(devices: Device[], { installId, token }: DeviceIdentity): Device[] {
  return devices.filter((device) => device.installId !== installId && device.token !== token);
}
