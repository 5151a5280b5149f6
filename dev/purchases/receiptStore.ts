import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { ReceiptVerdict } from '@domain/purchases/receipt';

interface ReceiptStore {
  /** Keyed by receipt token, in purchase order. */
  verdicts: ReadonlyMap<string, ReceiptVerdict>;
  setVerdict: (token: string, verdict: ReceiptVerdict) => void;
}

/** Persists receipts in `dataDirectory` if it is given, and otherwise keeps them in memory. */
export function openReceiptStore(dataDirectory?: string): ReceiptStore {
  const file = dataDirectory && path.join(dataDirectory, 'receipts.json');
  const storedEntries = file && existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];
  const verdicts = new Map<string, ReceiptVerdict>(storedEntries);

  function setVerdict(token: string, verdict: ReceiptVerdict): void {
    verdicts.set(token, verdict);
    if (file) writeFileSync(file, JSON.stringify([...verdicts]));
  }

  return { verdicts, setVerdict };
}
