import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE } from '@domain/time';
import { beforeExit } from '../backend/command';
import { fromRoot } from '../backend/paths';
import { DEV_PORTS, LOOPBACK } from '../ports';
import type { Network } from './network';
import type { LaunchOptions } from './options';

// Bounds what a power cut or a killed process can lose.
const SAVE_EVERY_MS = MINUTE;

export interface StoredData {
  /** Holds the snapshot and this run's logs. */
  directory: string;
  /** The emulators' export of accounts and documents, absent before the first save. */
  snapshot: string;
  startedAt: Date;
}

function folderName({ team }: LaunchOptions, { host }: Network): string {
  if (team)
    return `${path.parse(team).name}-${hash('sha256', path.relative(fromRoot(), team)).slice(0, 6)}`;
  // The demo's articles are known by links that name the host, so each host has its own.
  return host === LOOPBACK ? 'demo' : `demo-at-${host}`;
}

export async function openStoredData(
  options: LaunchOptions,
  network: Network,
): Promise<StoredData> {
  const directory = fromRoot('.data', folderName(options, network));
  if (options.fresh) await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });

  const snapshot = path.join(directory, 'snapshot');
  const startFile = path.join(directory, 'started-at');
  if (!existsSync(snapshot)) await writeFile(startFile, new Date().toISOString());
  return { directory, snapshot, startedAt: new Date(await readFile(startFile, 'utf8')) };
}

/** Call it only once the emulators are up, or a half-loaded state could replace the snapshot. */
export function keepSaving({ snapshot }: StoredData): void {
  let lastSave = Promise.resolve();
  const save = (): Promise<void> =>
    (lastSave = lastSave
      .then(() => exportSnapshot(snapshot))
      .catch((error: Error) => console.error(`The data could not be saved: ${error.message}`)));
  const timer = setInterval(save, SAVE_EVERY_MS);
  beforeExit(() => {
    clearInterval(timer);
    return save();
  });
}

async function exportSnapshot(snapshot: string): Promise<void> {
  const response = await fetch(`http://${LOOPBACK}:${DEV_PORTS.hub}/_admin/export`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ path: snapshot }),
  });
  if (!response.ok) throw new Error(await response.text());
}
