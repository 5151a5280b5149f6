import * as v from 'valibot';
import { REMOVE_ADS_PRODUCT } from '@domain/purchases/receipt';
import { STORE_TIMEOUT_MS, StoreError, type ReceiptVerifier } from './verifier';

const VERDICTS = { 0: 'owned', 1: 'refunded', 2: 'pending' } as const;
/** How Google answers a token that is made up, or is for another product or app. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

interface GooglePlaySettings {
  origin: string;
  packageName: string;
  accessToken(): Promise<string>;
}

const PurchaseSchema = v.object({
  purchaseState: v.picklist([0, 1, 2]),
  acknowledgementState: v.number(),
  productId: v.nullish(v.string(), REMOVE_ADS_PRODUCT),
});

export function googlePlayVerifier(readSettings: () => GooglePlaySettings): ReceiptVerifier {
  return async (token) => {
    const { origin, packageName, accessToken } = readSettings();
    const url = `${origin}/androidpublisher/v3/applications/${packageName}/purchases/products/${REMOVE_ADS_PRODUCT}/tokens/${encodeURIComponent(token)}`;
    const request = {
      headers: { authorization: `Bearer ${await accessToken()}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    };

    const response = await fetch(url, request);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return { verdict: 'invalid' };
    if (!response.ok) throw new StoreError('Google Play', response.status);
    const purchase = v.parse(PurchaseSchema, await response.json());
    if (purchase.productId !== REMOVE_ADS_PRODUCT) return { verdict: 'invalid' };

    const verdict = VERDICTS[purchase.purchaseState];
    // Google refunds a purchase that is not acknowledged within three days.
    if (verdict === 'owned' && purchase.acknowledgementState === 0) {
      const { ok, status } = await fetch(`${url}:acknowledge`, { ...request, method: 'POST' });
      if (!ok) throw new StoreError('Google Play', status);
    }
    return verdict === 'pending' ? { verdict } : { verdict, key: token };
  };
}
