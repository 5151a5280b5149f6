import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { decodeBuffer } from 'encoding-sniffer';

const MEGABYTE = 1024 * 1024;

const FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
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

/** Reads a file as editors and spreadsheets save it: UTF-8, UTF-16 with its mark, or Windows-1252. */
export async function readText(path: string): Promise<string> {
  const bytes = await readBytes(path, MEGABYTE);
  return decodeBuffer(bytes, { userEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252' });
}
