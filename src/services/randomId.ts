import { getRandomValues } from 'expo-crypto';

/** Random bytes as hexadecimal. Unlike `randomUUID`, it works on a page served without TLS. */
export function randomId(bytes: number = 12): string {
  const values = getRandomValues(new Uint8Array(bytes));
  return Array.from(values, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
