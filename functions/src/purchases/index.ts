import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import * as v from 'valibot';
import { VerifyRequestSchema, type VerifyReply } from '@domain/purchases/receipt';
import { SECOND } from '@domain/time';
import { deviceCaller, InstallSecretSchema, parseRequest } from '../shared/callers';
import { database } from '../shared/db';
import type { UsesSecrets } from '../shared/settings';
import { REFUNDS_JOB, revokeRefunds } from './revokeRefunds';
import type { ReceiptVerifier, RefundLister } from './verifier';
import { verifyPurchase } from './verifyPurchase';

export interface PurchasesServices extends UsesSecrets {
  /** By the name of the store. A receipt from any other is refused. */
  verifiers: ReadonlyMap<string, ReceiptVerifier>;
  /** By the name of the store. Other stores' refunds are detected only on Restore. */
  refundListers: ReadonlyMap<string, RefundLister>;
}

const RequestSchema = v.object({
  ...VerifyRequestSchema.entries,
  installSecret: InstallSecretSchema,
});

export function createPurchasesFunctions({
  secrets = [],
  verifiers,
  refundListers,
}: PurchasesServices): object {
  return {
    verifyPurchase: onCall({ secrets }, async (request): Promise<VerifyReply> => {
      const { installSecret, ...asked } = parseRequest(RequestSchema, request);
      const buyer = deviceCaller(request, installSecret);
      const outcome = await verifyPurchase({ db: database(), verifiers }, buyer, asked, new Date());
      return { outcome, signedIn: buyer.uid !== null };
    }),
    revokeRefunds: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: REFUNDS_JOB.leaseMs / SECOND },
      async () => {
        await revokeRefunds(database(), refundListers, new Date());
      },
    ),
  };
}
