import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openReceiptStore } from '../../../dev/purchases/receiptStore';

test('the stand-in store keeps its receipts across a restart', () => {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'hashmark-receipts-'));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true }));

  openReceiptStore(dataDirectory).setVerdict('token', 'owned');
  expect(openReceiptStore(dataDirectory).verdicts.get('token')).toBe('owned');
});
