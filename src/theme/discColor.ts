import type { Colors } from './colors';

/** A ground for white letters that is the same each time for the same name. */
export function discColor(name: string, { discs }: Colors): string {
  const seed = [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  return discs[seed % discs.length] ?? discs[0];
}
