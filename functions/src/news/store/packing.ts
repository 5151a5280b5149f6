import { gunzipSync, gzipSync } from 'node:zlib';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** A value as one compressed field, which is far smaller and quicker than as Firestore's maps. */
export function pack(value: unknown): { packed: Buffer } {
  return { packed: gzipSync(JSON.stringify(value)) };
}

export function unpack<T>(snapshot: DocumentSnapshot | undefined): T | undefined {
  const packed: Buffer | undefined = snapshot?.get('packed');
  return packed && JSON.parse(gunzipSync(packed).toString());
}
