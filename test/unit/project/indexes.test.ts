// The emulator runs any query, so a missing index would first show in production.
import { describe, expect, test } from 'vitest';
import indexFile from '../../../firestore.indexes.json';
import { compositeServes, isCovered } from '../../support/indexes/coverage';
import { findQueries } from '../../support/indexes/findQueries';
import { shippedSource } from '../../support/shippedSource';

describe('firestore.indexes.json', () => {
  const queries = shippedSource().flatMap(findQueries);

  test('covers every query that the code makes', () => {
    expect(queries.filter((query) => !isCovered(indexFile, query))).toEqual([]);
  });

  test('has no composite index that no query uses', () => {
    const isUsed = (index) => queries.some((query) => compositeServes(index, query));
    expect(indexFile.indexes.filter((index) => !isUsed(index))).toEqual([]);
  });
});

describe('the index check', () => {
  const file = {
    indexes: [
      {
        collectionGroup: 'posts',
        fields: [
          { fieldPath: 'a', order: 'ASCENDING' },
          { fieldPath: 'b', arrayConfig: 'CONTAINS' },
          { fieldPath: 'at', order: 'DESCENDING' },
        ],
      },
    ],
    fieldOverrides: [{ collectionGroup: 'posts', fieldPath: 'body', indexes: [] }],
  };
  const queriesIn = (text: string) => findQueries({ path: 'example.ts', text });
  const both = `where('b', 'array-contains', 1), where('a', '==', 1)`;

  test.each([
    [true, `db.collection('posts').where('a', '==', 1).where('c', 'in', x).get()`],
    [true, `db.collection('posts').where('at', '>', 1).where('at', '<', 2).orderBy('at')`],
    [true, `query(collection(db, 'posts'), orderBy('at', 'desc'), orderBy(documentId(), 'desc'))`],
    [true, `query(collection(db, 'posts'), ${both}, orderBy('at', 'desc'))`],
    [true, `query(collection(db, 'posts'), ${both}, orderBy('at'), limitToLast(5))`],
    [false, `query(collection(db, 'posts'), ${both}, orderBy('at'))`],
    [false, `query(collection(db, 'others'), ${both}, orderBy('at', 'desc'))`],
    [false, `query(collection(db, name), ${both}, orderBy('at', 'desc'))`],
    [false, `query(collection(db, 'posts'), orderBy('at', 'desc'), orderBy(documentId()))`],
    [false, `query(collection(db, 'posts'), orderBy(documentId(), 'desc'))`],
    [false, `db.collection('posts').where('a', '==', 1).where('at', '>', 1)`],
    [false, `db.collection('posts').where('body.title', '==', 1)`],
    [false, `db.collection(name).orderBy('body')`],
  ])('finds covered to be %s for %s', (covered, text) => {
    expect(queriesIn(text).map((query) => isCovered(file, query))).toEqual([covered]);
  });

  test.each([
    `posts.where('a', '==', 1)`,
    `query(posts(), orderBy('at'))`,
    `const clauses = [where('a', '==', 1)]`,
    `query(collection(db, 'posts'), ...(mine ? [where('a', '==', 1)] : []))`,
    `db.collection('posts').where(field, '==', 1)`,
    `db.collectionGroup('posts').get()`,
  ])('refuses to guess at %s', (text) => {
    expect(() => queriesIn(text)).toThrow('example.ts:1');
  });
});
