import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {
  REMOVE_ADS_PRODUCT,
  type PurchaseOutcome,
  type Receipt,
  type VerifyRequest,
} from '@domain/purchases/receipt';
import { HOUR } from '@domain/time';
import type { DeviceCaller } from '../shared/callers';
import { spendAllowance, type RateLimit } from '../shared/rateLimit';
import { SettingError } from '../shared/settings';
import { changePurchase, getPurchaseId, purchasesOf, receiptOf, type Purchase } from './ledger';
import { describeStoreError, type ReceiptVerifier, type StoreAnswer } from './verifier';

const PER_DEVICE: RateLimit = { name: 'purchaseDevice', max: 30, windowMs: HOUR };
const PER_ADDRESS: RateLimit = { name: 'purchaseAddress', max: 300, windowMs: HOUR };

interface PurchaseDeps {
  db: Firestore;
  verifiers: ReadonlyMap<string, ReceiptVerifier>;
}

async function queryStore(
  { verifiers }: PurchaseDeps,
  { store, token }: Receipt,
): Promise<StoreAnswer> {
  try {
    return (await verifiers.get(store)?.(token)) ?? { verdict: 'invalid' };
  } catch (error) {
    logger.error('receipt not checked', { store, reason: describeStoreError(error) });
    throw new HttpsError(
      error instanceof SettingError ? 'failed-precondition' : 'unavailable',
      'The receipt could not be checked.',
    );
  }
}

async function checkReceipt(
  deps: PurchaseDeps,
  buyer: DeviceCaller,
  receipt: Receipt,
  takeOver: boolean,
  now: Date,
): Promise<PurchaseOutcome> {
  const answer = await queryStore(deps, receipt);
  if (!('key' in answer)) return answer.verdict;

  const id = getPurchaseId(receipt.store, answer.key);
  if (answer.verdict === 'refunded') {
    await changePurchase(deps.db, id, () => null);
    return 'refunded';
  }
  const holder = await changePurchase(deps.db, id, (current) => ({
    userId: takeOver ? (buyer.uid ?? current) : (current ?? buyer.uid),
    deviceId: buyer.deviceId,
    productId: REMOVE_ADS_PRODUCT,
    store: receipt.store,
    receipt: receipt.token,
    verifiedAt: now.toISOString(),
  }));
  return buyer.uid === null || holder === buyer.uid ? 'owned' : 'otherAccount';
}

/**
 * Verifies each stored purchase of `uid` again and deletes the refunded ones. An `invalid` verdict
 * deletes nothing: for a receipt that was verified before, it indicates a changed setting.
 */
async function recheckAccount(deps: PurchaseDeps, uid: string): Promise<PurchaseOutcome> {
  const { docs } = await purchasesOf(deps.db, uid).get();
  if (docs.length === 0) return 'none';
  const verdicts = await Promise.all(
    docs.map(async (purchase) => {
      const { verdict } = await queryStore(deps, receiptOf(purchase.data() as Purchase));
      if (verdict === 'refunded') await changePurchase(deps.db, purchase.id, () => null);
      return verdict;
    }),
  );
  return verdicts.every((verdict) => verdict === 'refunded') ? 'refunded' : 'owned';
}

export async function verifyPurchase(
  deps: PurchaseDeps,
  buyer: DeviceCaller,
  { receipt, takeOver }: VerifyRequest,
  now: Date,
): Promise<PurchaseOutcome> {
  await spendAllowance(deps.db, PER_ADDRESS, buyer.address, now);
  await spendAllowance(deps.db, PER_DEVICE, buyer.deviceId, now);

  const outcome = receipt ? await checkReceipt(deps, buyer, receipt, takeOver, now) : 'none';
  if (buyer.uid === null || outcome === 'owned' || outcome === 'pending') return outcome;
  const standing = await recheckAccount(deps, buyer.uid);
  return standing === 'none' ? outcome : standing;
}
