import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import type { FlagOutcome, PushSender } from '@domain/push/message';
import { RegistrationSchema } from '@domain/push/registration';
import { HOUR } from '@domain/time';
import {
  getCallerAddress,
  digestId,
  InstallSecretSchema,
  parseRequest,
  requireModerator,
  requireUid,
} from '../shared/callers';
import { spendAllowance } from '../shared/rateLimit';
import { flagBreaking } from './flagBreaking';
import { registerDevice, unregisterDevice } from './devices';

const PER_INSTALL = { name: 'pushInstall', max: 200, windowMs: HOUR };
// A mobile carrier or a stadium puts many fans behind one address.
const PER_ADDRESS = { name: 'pushAddress', max: 2000, windowMs: HOUR };

const UpdateDeviceSchema = v.object({
  installSecret: InstallSecretSchema,
  /** Null turns the device's notifications off. */
  registration: v.nullable(RegistrationSchema),
});

const FlagSchema = v.object({ clusterId: v.pipe(v.string(), v.regex(/^[\w-]{1,200}$/)) });

export async function handleUpdateDevice(
  db: Firestore,
  request: CallableRequest,
  now: Date,
): Promise<void> {
  const { installSecret, registration } = parseRequest(UpdateDeviceSchema, request);
  if (registration && 'uid' in registration.owner) {
    await requireAccount(db, request, registration.owner.uid);
  }
  await spendAllowance(db, PER_ADDRESS, getCallerAddress(request), now);
  await spendAllowance(db, PER_INSTALL, installSecret, now);

  const installId = digestId(installSecret);
  if (registration) await registerDevice(db, installId, registration, now);
  else await unregisterDevice(db, installId, now);
}

export async function handleFlagBreaking(
  db: Firestore,
  sender: PushSender | undefined,
  request: CallableRequest,
  now: Date,
): Promise<FlagOutcome> {
  const moderatorId = await requireModerator(db, request);
  const { clusterId } = parseRequest(FlagSchema, request);
  const outcome = await flagBreaking(db, sender, clusterId, now);
  logger.info('story flagged as breaking', { moderatorId, clusterId, outcome });
  return outcome;
}

/** A deleted account's token stays valid for up to an hour. */
async function requireAccount(db: Firestore, request: CallableRequest, uid: string): Promise<void> {
  if (uid !== requireUid(request) || !(await db.doc(`users/${uid}`).get()).exists) {
    throw new HttpsError('permission-denied', 'That is not your account.');
  }
}
