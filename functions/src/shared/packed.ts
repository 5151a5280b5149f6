import { gunzipSync, gzipSync } from 'node:zlib';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

/**
 * A job's own copy of what it has published, as one compressed field. Comparing with it costs one
 * read, where comparing with the published documents would cost one each.
 */
export function pack(value: unknown): { packed: Buffer } {
  return { packed: gzipSync(JSON.stringify(value)) };
}

export function unpack<T>(snapshot: DocumentSnapshot | undefined): T | undefined {
  const packed = snapshot?.get('packed') as Buffer | undefined;
  return packed && (JSON.parse(gunzipSync(packed).toString()) as T);
}
