import * as v from 'valibot';
import { REMOVE_ADS_PRODUCT } from '@domain/purchases/receipt';
import { parseGoogleErrorReason } from '../shared/googleApi';
import { SettingError } from '../shared/settings';
import { STORE_TIMEOUT_MS, StoreError, type ReceiptVerifier } from './verifier';

const VERDICTS = { 0: 'owned', 1: 'refunded', 2: 'pending' } as const;
/** HTTP statuses for a token that is forged, or belongs to another product or app. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

export interface GooglePlaySettings {
  origin: string;
  packageName: string;
  getAccessToken(): Promise<string>;
}

const PurchaseSchema = v.object({
  purchaseState: v.picklist([0, 1, 2]),
  acknowledgementState: v.number(),
  productId: v.nullish(v.string(), REMOVE_ADS_PRODUCT),
});

const VoidedPageSchema = v.object({
  voidedPurchases: v.optional(v.array(v.object({ purchaseToken: v.string() })), []),
  tokenPagination: v.optional(v.object({ nextPageToken: v.optional(v.string()) })),
});

/** Requests `path` under the app's `purchases` resource. Resolves to the JSON body, or null. */
async function requestPurchasesApi(
  { origin, packageName, getAccessToken }: GooglePlaySettings,
  method: 'GET' | 'POST',
  path: string,
): Promise<unknown> {
  const url = `${origin}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
  const response = await fetch(url, {
    method,
    headers: { authorization: `Bearer ${await getAccessToken()}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  const body: unknown = await response.json().catch(() => null);
  if (response.ok) return body;

  const reason = parseGoogleErrorReason(body);
  // An unknown package has status 404 like an unknown token, but says nothing about the receipt.
  if (reason === 'applicationNotFound') {
    throw new SettingError('The setting GOOGLE_PLAY_PACKAGE matches no app on Google Play.');
  }
  throw new StoreError('Google Play', response.status, reason);
}

/** Resolves to null if Google Play does not recognise the token in `path`. */
async function findPurchase(
  settings: GooglePlaySettings,
  path: string,
): Promise<v.InferOutput<typeof PurchaseSchema> | null> {
  try {
    return v.parse(PurchaseSchema, await requestPurchasesApi(settings, 'GET', path));
  } catch (error) {
    if (error instanceof StoreError && UNKNOWN_TOKEN_STATUSES.includes(error.status)) return null;
    throw error;
  }
}

export function createGooglePlayVerifier(readSettings: () => GooglePlaySettings): ReceiptVerifier {
  return async (token) => {
    const settings = readSettings();
    const path = `products/${REMOVE_ADS_PRODUCT}/tokens/${encodeURIComponent(token)}`;
    const purchase = await findPurchase(settings, path);
    if (purchase?.productId !== REMOVE_ADS_PRODUCT) return { verdict: 'invalid' };

    const verdict = VERDICTS[purchase.purchaseState];
    // Google refunds a purchase that is not acknowledged within three days.
    if (verdict === 'owned' && purchase.acknowledgementState === 0) {
      await requestPurchasesApi(settings, 'POST', `${path}:acknowledge`);
    }
    return verdict === 'pending' ? { verdict } : { verdict, key: token };
  };
}

/** Lists the tokens of the purchases that were refunded or charged back in the last 30 days. */
export async function listVoidedTokens(settings: GooglePlaySettings): Promise<string[]> {
  const tokens: string[] = [];
  let pageToken: string | undefined;
  do {
    const query = pageToken ? `?token=${encodeURIComponent(pageToken)}` : '';
    const body = await requestPurchasesApi(settings, 'GET', `voidedpurchases${query}`);
    const page = v.parse(VoidedPageSchema, body);
    tokens.push(...page.voidedPurchases.map(({ purchaseToken }) => purchaseToken));
    pageToken = page.tokenPagination?.nextPageToken;
  } while (pageToken);
  return tokens;
}
