import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { CATALOGUE_PATH, type Catalogue } from '@domain/news/catalogue';
import { catalogueAfter } from '@domain/news/teamFile';
import { byId } from '../../functions/src/news/collections';

/** Stores a team file in one commit, writing only the documents that differ. */
export function loadTeam(db: Firestore, teamFile: Catalogue): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const ref = db.doc(CATALOGUE_PATH);
    const before = (await transaction.get(ref)).data() as Catalogue | undefined;
    const after = catalogueAfter(before, teamFile);
    if (isDeepStrictEqual(before, after)) return;

    transaction.set(ref, after);
    for (const collection of ['sources', 'topics'] as const) {
      const stored = byId<{ id: string }>(before?.[collection] ?? []);
      for (const entry of after[collection]) {
        if (!isDeepStrictEqual(entry, stored.get(entry.id))) {
          transaction.set(db.doc(`${collection}/${entry.id}`), entry);
        }
      }
    }
  });
}
