import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import type { Receipt, ReceiptVerdict } from '@domain/purchases/receipt';
import type { BuyResult } from '@/platform/Billing';
import type { StandInContext } from '../web/context';

const CONTROLS = {
  'next/pending': 'Leave the next payment pending',
  'next/cancelled': 'Cancel the next purchase',
  'next/failed': 'Fail the next purchase',
  settle: 'Pay every pending purchase',
  refund: 'Refund every purchase',
};

/** A pretend app store with one customer, and a page of buttons that steer it. */
export function purchasesRoutes(_context: StandInContext): Router {
  const verdicts = new Map<string, ReceiptVerdict>();
  let next = 'purchased';

  const receiptOf = (token: string): Receipt => ({ store: 'local', token });
  const turn = (from: ReceiptVerdict, to: ReceiptVerdict): void =>
    verdicts.forEach((verdict, token) => verdict === from && verdicts.set(token, to));

  function buy(): BuyResult | { status: 'failed' } {
    const status = next;
    next = 'purchased';
    if (status === 'cancelled' || status === 'failed') return { status };
    const token = randomUUID();
    verdicts.set(token, status === 'pending' ? 'pending' : 'owned');
    return status === 'pending' ? { status } : { status: 'purchased', receipt: receiptOf(token) };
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
    .post('/buy', (_, reply) => reply.json(buy()))
    .post('/restore', (_, reply) => {
      const [token] = [...verdicts].findLast(([, verdict]) => verdict === 'owned') ?? [];
      reply.json(token ? receiptOf(token) : null);
    })
    .get('/receipts/:token', ({ params }, reply) =>
      reply.json(verdicts.get(params.token) ?? 'invalid'),
    )
    .post('/next/:status', ({ params }, reply) => reply.json((next = params.status)))
    .post('/settle', (_, reply) => reply.json(turn('pending', 'owned') ?? null))
    .post('/refund', (_, reply) => reply.json(turn('owned', 'refunded') ?? null));
}
