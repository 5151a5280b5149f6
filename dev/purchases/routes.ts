import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import type { Receipt, ReceiptVerdict } from '@domain/purchases/receipt';
import type { BuyResult } from '@/platform/Billing';
import type { StandInContext } from '../web/context';
import { openReceiptStore } from './receiptStore';

const CONTROLS = {
  'next/pending': 'Leave the next payment pending',
  'next/cancelled': 'Cancel the next purchase',
  'next/failed': 'Fail the next purchase',
  settle: 'Pay every pending purchase',
  refund: 'Refund every purchase',
};

/** A fake app store with one customer, and a control page that sets purchase outcomes. */
export function createPurchasesRouter({ dataDirectory }: StandInContext): Router {
  const { verdicts, setVerdict } = openReceiptStore(dataDirectory);
  let next = 'purchased';

  const createReceipt = (token: string): Receipt => ({ store: 'local', token });
  const replaceVerdicts = (from: ReceiptVerdict, to: ReceiptVerdict): void =>
    verdicts.forEach((verdict, token) => verdict === from && setVerdict(token, to));

  function buyProduct(): BuyResult | { status: 'failed' } {
    const status = next;
    next = 'purchased';
    if (status === 'cancelled' || status === 'failed') return { status };
    const token = randomUUID();
    setVerdict(token, status === 'pending' ? 'pending' : 'owned');
    return status === 'pending'
      ? { status }
      : { status: 'purchased', receipt: createReceipt(token) };
  }

  const buttons = Object.entries(CONTROLS).map(
    ([path, label]) =>
      `<p><button onclick="fetch('/purchases/${path}', { method: 'POST' }).then(() => (result.value = 'Done: ${label}'))">${label}</button>`,
  );

  return Router()
    .get('/', (_, reply) =>
      reply.send(
        `<!doctype html><title>Local store</title><h1>Local store</h1>${buttons.join('')}<p><output id="result"></output>`,
      ),
    )
    .post('/buy', (_, reply) => reply.json(buyProduct()))
    .post('/restore', (_, reply) => {
      const [token] = [...verdicts].findLast(([, verdict]) => verdict === 'owned') ?? [];
      reply.json(token ? createReceipt(token) : null);
    })
    .get('/receipts/:token', ({ params }, reply) =>
      reply.json(verdicts.get(params.token) ?? 'invalid'),
    )
    .post('/next/:status', ({ params }, reply) => reply.json((next = params.status)))
    .post('/settle', (_, reply) => reply.json(replaceVerdicts('pending', 'owned') ?? null))
    .post('/refund', (_, reply) => reply.json(replaceVerdicts('owned', 'refunded') ?? null));
}
