import { randomUUID } from 'node:crypto';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  SetOptions,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';
import pMap from 'p-map';

const PARALLEL_COMMITS = 4;

/** A batch or a transaction. */
export interface Writer {
  create(ref: DocumentReference, data: DocumentData): unknown;
  set(ref: DocumentReference, data: DocumentData, options?: SetOptions): unknown;
  update(ref: DocumentReference, data: DocumentData): unknown;
}

/** Writes that stand or fall together. */
export type Commit = (writer: Writer) => void;

/**
 * Lets only one of two overlapping polls write. Every commit depends on one document being as this
 * poll last saw it, so a poll that has been overtaken fails rather than act on what it read before.
 */
export class Fence {
  private constructor(
    private readonly ref: DocumentReference,
    private version: Timestamp | undefined,
  ) {}

  static async raise(snapshot: DocumentSnapshot): Promise<Fence> {
    const fence = new Fence(snapshot.ref, snapshot.updateTime);
    // A poll that is part-way through its commits must be stopped before this one reads the news.
    if (snapshot.get('unfinished')) await fence.commit(snapshot.ref.firestore.batch(), {});
    return fence;
  }

  get isUnwritten(): boolean {
    return !this.version;
  }

  /** Commits a batch together with some fields of the fence's document. */
  async commit(batch: WriteBatch, fields: object): Promise<void> {
    // Firestore keeps a document's update time when a write changes nothing.
    const data = { unfinished: false, ...fields, commitId: randomUUID() };
    if (this.version) batch.update(this.ref, data, { lastUpdateTime: this.version });
    else batch.create(this.ref, data);
    this.version = (await batch.commit()).at(-1)?.writeTime;
  }

  async commitInParallel(first: WriteBatch, others: Commit[]): Promise<void> {
    await this.commit(first, { unfinished: true });
    const run = (commit: Commit): Promise<void> =>
      this.ref.firestore.runTransaction(async (transaction) => {
        const [seen] = await transaction.getAll(this.ref, { fieldMask: ['commitId'] });
        if (seen?.updateTime?.valueOf() !== this.version?.valueOf()) {
          throw new Error('A later poll took over from this one.');
        }
        commit(transaction);
      });
    await pMap(others, run, { concurrency: PARALLEL_COMMITS });
  }
}
