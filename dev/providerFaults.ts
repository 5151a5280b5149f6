import type { Response } from 'express';

const FAULTS = {
  timeout: () => undefined,
  error: (response) => response.status(500).send('Internal Server Error'),
  html: (response) => response.send('<!doctype html><title>Down for maintenance</title>'),
  quota: (response) =>
    response.status(403).json({ error: { code: 403, errors: [{ reason: 'quotaExceeded' }] } }),
} satisfies Record<string, (response: Response) => unknown>;

export type ProviderFault = keyof typeof FAULTS;

/** Answers as a provider does on a bad day. */
export function failWith(fault: ProviderFault, response: Response): void {
  FAULTS[fault](response);
}
