import path from 'node:path';

/** The absolute path of something in the checkout. */
export function fromRoot(...parts: string[]): string {
  return path.resolve(__dirname, '../..', ...parts);
}
