import * as v from 'valibot';
import { REMOVE_ADS_PRODUCT } from '@domain/purchases/receipt';
import { STORE_TIMEOUT_MS, StoreError, type ReceiptVerifier } from './verifier';

const TRANSACTION_NOT_FOUND = 4040010;
const INVALID_TRANSACTION_ID = 4000006;
const HTTP_UNAUTHORIZED = 401;

interface AppStoreSettings {
  /** Asked in order until one knows the transaction. */
  origins: readonly string[];
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: string;
}

const ReplySchema = v.object({ signedTransactionInfo: v.string() });
const NotFoundSchema = v.object({
  errorCode: v.picklist([TRANSACTION_NOT_FOUND, INVALID_TRANSACTION_ID]),
});
const TransactionSchema = v.object({
  bundleId: v.string(),
  productId: v.string(),
  originalTransactionId: v.string(),
  revocationDate: v.optional(v.number()),
});

async function findTransaction(
  { origins, bundleId, issuerId, keyId, privateKey }: AppStoreSettings,
  transactionId: string,
): Promise<v.InferOutput<typeof TransactionSchema> | null> {
  // Loaded here, so that the other functions start sooner.
  const { decodeJwt, importPKCS8, SignJWT } = await import('jose');
  const bearer = await new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));

  let authorizationError: StoreError | undefined;
  for (const origin of origins) {
    const response = await fetch(`${origin}/inApps/v1/transactions/${transactionId}`, {
      headers: { authorization: `Bearer ${bearer}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    const reply: unknown = await response.json().catch(() => null);
    // The response came from Apple over TLS, so the JWS signature needs no verification.
    if (v.is(ReplySchema, reply)) {
      return v.parse(TransactionSchema, decodeJwt(reply.signedTransactionInfo));
    }
    if (v.is(NotFoundSchema, reply)) continue;

    const error = new StoreError('The App Store', response.status);
    if (response.status !== HTTP_UNAUTHORIZED) throw error;
    // Production returns 401 until the app's first release, so the sandbox must still be queried.
    authorizationError = error;
  }
  if (authorizationError) throw authorizationError;
  return null;
}

export function createAppStoreVerifier(readSettings: () => AppStoreSettings): ReceiptVerifier {
  return async (transactionId) => {
    const settings = readSettings();
    const transaction = /^\d{1,20}$/.test(transactionId)
      ? await findTransaction(settings, transactionId)
      : null;
    if (
      transaction?.bundleId !== settings.bundleId ||
      transaction.productId !== REMOVE_ADS_PRODUCT
    ) {
      return { verdict: 'invalid' };
    }
    return {
      verdict: transaction.revocationDate === undefined ? 'owned' : 'refunded',
      key: transaction.originalTransactionId,
    };
  };
}
