import type { VerifyReply, VerifyRequest } from '@domain/purchases/receipt';
import { callFunction } from '../callFunction';
import { installSecret } from '../installSecret';
import { storedValue } from '../storage/storedValue';
import { DevicePurchaseSchema } from './purchaseFlow';

export const storedPurchase = storedValue({
  name: 'purchase',
  schema: DevicePurchaseSchema,
  kind: 'device',
});

export async function verifyPurchase(request: VerifyRequest): Promise<VerifyReply> {
  return callFunction('verifyPurchase', { ...request, installSecret: await installSecret() });
}
