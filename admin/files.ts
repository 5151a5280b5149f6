import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { decodeBuffer } from 'encoding-sniffer';

const MEGABYTE = 1024 * 1024;

const FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a directory',
  EACCES: 'permission was denied',
};

export async function readBytes(path: string, maxBytes: number): Promise<Buffer> {
  const bytes = await buffer(createReadStream(path, { end: maxBytes })).catch(
    ({ code = '', message }: NodeJS.ErrnoException) => {
      throw new Error(`Can't read ${resolve(path)}: ${FAULTS[code] ?? message}.`);
    },
  );
  if (bytes.length > maxBytes) throw new Error(`${path} is larger than ${maxBytes / MEGABYTE} MB.`);
  return bytes;
}

/** Reads a UTF-8 file, or a UTF-16 file with a byte order mark. Invalid bytes become U+FFFD. */
export async function readText(path: string, maxMegabytes: number = 1): Promise<string> {
  const bytes = await readBytes(path, maxMegabytes * MEGABYTE);
  return decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
}
