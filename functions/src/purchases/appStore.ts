import * as v from 'valibot';
import { REMOVE_ADS_PRODUCT } from '@domain/purchases/receipt';
import { STORE_TIMEOUT_MS, StoreError, type ReceiptVerifier } from './verifier';

const TRANSACTION_NOT_FOUND = 4040010;

interface AppStoreSettings {
  /** Asked in order until one knows the transaction. */
  origins: readonly string[];
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: string;
}

const ReplySchema = v.object({ signedTransactionInfo: v.string() });
const NotFoundSchema = v.object({ errorCode: v.literal(TRANSACTION_NOT_FOUND) });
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

  for (const origin of origins) {
    const response = await fetch(`${origin}/inApps/v1/transactions/${transactionId}`, {
      headers: { authorization: `Bearer ${bearer}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    const reply: unknown = await response.json().catch(() => null);
    // It came from Apple over TLS, so its signature would prove nothing more.
    if (v.is(ReplySchema, reply))
      return v.parse(TransactionSchema, decodeJwt(reply.signedTransactionInfo));
    if (!v.is(NotFoundSchema, reply)) throw new StoreError('The App Store', response.status);
  }
  return null;
}

export function appStoreVerifier(readSettings: () => AppStoreSettings): ReceiptVerifier {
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
