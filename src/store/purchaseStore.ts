import { create } from 'zustand';
import { MINUTE } from '@domain/time';
import { appServices } from '@/platform/appServices';
import { onForeground } from '@/services/foreground';
import {
  purchaseFlow,
  type DevicePurchase,
  type FlowResult,
  type PurchaseFlow,
} from '@/services/purchases/purchaseFlow';
import { storedPurchase, verifyPurchase } from '@/services/purchases/purchaseRecords';
import { onReconnect } from './connectionStore';
import { useSessionStore } from './sessionStore';

const RETRY_MS = 5 * MINUTE;

interface PurchaseState {
  purchase: DevicePurchase | null;
  busy: 'buy' | 'restore' | null;
  /** How the last attempt ended. */
  result: FlowResult | null;
}

export const usePurchaseStore = create<PurchaseState>(() => ({
  purchase: null,
  busy: null,
  result: null,
}));

let lastStep: Promise<void> = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

function keep(purchase: DevicePurchase | null): Promise<boolean> {
  usePurchaseStore.setState({ purchase });
  return purchase ? storedPurchase.write(purchase) : storedPurchase.remove();
}

/** One at a time: coming back from the payment sheet must not resume the purchase in progress. */
function takeStep(step: (flow: PurchaseFlow) => Promise<FlowResult | null>): Promise<void> {
  const { billing } = appServices();
  if (!billing) return lastStep;
  const current = (): DevicePurchase | null => usePurchaseStore.getState().purchase;
  lastStep = lastStep.then(async () => {
    const result = await step(purchaseFlow({ billing, verify: verifyPurchase, current, keep }));
    if (result) usePurchaseStore.setState({ result });
    clearTimeout(retry);
    if (current() && current()?.stage !== 'owned') retry = setTimeout(resume, RETRY_MS);
  });
  return lastStep;
}

function resume(): void {
  const { status } = useSessionStore.getState();
  if (status !== 'loading') void takeStep((flow) => flow.resume(status === 'signedIn'));
}

export async function startPurchases(): Promise<void> {
  usePurchaseStore.setState({ purchase: (await storedPurchase.read()) ?? null });
  useSessionStore.subscribe(({ status }, before) => status !== before.status && resume());
  onReconnect(resume);
  onForeground(resume);
  resume();
}

export async function attemptPurchase(action: 'buy' | 'restore'): Promise<void> {
  usePurchaseStore.setState({ busy: action, result: null });
  await takeStep((flow) => flow[action]());
  usePurchaseStore.setState({ busy: null });
}

export function forgetPurchaseResult(): void {
  usePurchaseStore.setState({ result: null });
}

export function sellsAdRemoval(): boolean {
  return appServices().billing !== undefined;
}

export function useAdsRemoved(): boolean {
  const onAccount = useSessionStore(({ user }) => user?.adsRemoved === true);
  return usePurchaseStore(({ purchase }) => purchase?.stage === 'owned') || onAccount;
}

export function useAdsShown(): boolean {
  // A fan who has paid must not glimpse an ad while their account loads.
  const known = useSessionStore(({ status }) => status !== 'loading');
  return !useAdsRemoved() && known && appServices().AdSlot !== undefined;
}
