import { beforeAll, beforeEach, expect, test } from 'vitest';
import { meterAdmin } from '../../../bench/support/meter/adminMeter';
import { clearLedger, ledgerTotal, openLedger } from '../../../bench/support/meter/ledger';
import { WebTraffic } from '../../../bench/support/meter/webTraffic';
import { isolatedDb } from '../../support/database';

beforeAll(openLedger);
beforeEach(clearLedger);

test('firebase-admin is charged as Firestore bills', async () => {
  meterAdmin();
  const db = isolatedDb();
  const costOf = async (work: () => Promise<unknown>) => {
    clearLedger();
    await work();
    return ledgerTotal();
  };
  const writeFive = () => {
    const writer = db.bulkWriter();
    for (const id of 'abcde') void writer.set(db.doc(`things/${id}`), {});
    return writer.close();
  };
  const readThenDelete = () =>
    db.runTransaction(async (transaction) => {
      transaction.delete((await transaction.get(db.doc('things/a'))).ref);
    });

  expect(await costOf(writeFive)).toEqual({ reads: 0, writes: 5 });
  expect((await costOf(() => db.collection('things').get())).reads).toBe(5);
  expect((await costOf(() => db.collection('things').count().get())).reads).toBe(1);
  expect((await costOf(() => db.collection('nothing').get())).reads).toBe(1);
  expect((await costOf(() => db.doc('nothing/here').get())).reads).toBe(1);
  expect(await costOf(readThenDelete)).toEqual({ reads: 1, writes: 1 });
});

test('a listener pays once for each version of a document, however its replies are cut', () => {
  const traffic = new WebTraffic();
  const frame = (name: string, updateTime: string) => {
    const change = { documentChange: { document: { name, updateTime }, targetIds: [2] } };
    const json = JSON.stringify([[1, [change]]]);
    return `${json.length}\n${json}`;
  };
  traffic.sent('/Listen/channel', 'count=1&req0___data__={"addTarget":{"targetId":2}}');
  expect(ledgerTotal().reads).toBe(1);

  const replies = frame('a', '1') + frame('b', '1') + frame('a', '1') + frame('b', '2');
  [...replies].reduce((unread, next) => traffic.received('/Listen/channel', unread + next, false));
  expect(ledgerTotal().reads).toBe(3);
});

test("a device's write also pays for what the rules look up", () => {
  const writes = [{ update: { name: 'p/documents/reports/r' } }, { verify: 'p/documents/tags/t' }];
  new WebTraffic().sent('/documents:commit', JSON.stringify({ writes }));
  expect(ledgerTotal()).toEqual({ reads: 2, writes: 1 });
});
