import { hash } from 'node:crypto';

/** A short stand-in for some data, fit to be a document id. Stored ids depend on it: never change it. */
export function digest(data: string | Buffer, length = 20): string {
  return hash('sha256', data).slice(0, length);
}
