import { onCall } from 'firebase-functions/https';
import * as v from 'valibot';
import { VerifyRequestSchema, type VerifyReply } from '@domain/purchases/receipt';
import { deviceCaller, InstallSecretSchema, parseRequest } from '../shared/callers';
import { database } from '../shared/db';
import type { UsesSecrets } from '../shared/settings';
import type { ReceiptVerifier } from './verifier';
import { verifyPurchase } from './verifyPurchase';

export interface PurchasesServices extends UsesSecrets {
  /** By the name of the store. A receipt from any other is refused. */
  verifiers: ReadonlyMap<string, ReceiptVerifier>;
}

const RequestSchema = v.object({
  ...VerifyRequestSchema.entries,
  installSecret: InstallSecretSchema,
});

export function purchasesFunctions({ secrets = [], verifiers }: PurchasesServices): object {
  return {
    verifyPurchase: onCall({ secrets }, async (request): Promise<VerifyReply> => {
      const { installSecret, ...asked } = parseRequest(RequestSchema, request);
      const buyer = deviceCaller(request, installSecret);
      const outcome = await verifyPurchase({ db: database(), verifiers }, buyer, asked, new Date());
      return { outcome, signedIn: buyer.uid !== null };
    }),
  };
}
