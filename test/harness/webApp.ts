import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { exportApp } from '../../dev/backend/exportApp';
import { fromRoot } from '../../dev/backend/paths';
import type { Ports } from '../../dev/ports';
import { listen } from '../../dev/web/listen';

// Expo exports only into its own project's folder.
const OUTPUT = fromRoot('dev/dist');
const STAMP = path.join(OUTPUT, 'inputs.sha256');
const INPUTS = [
  'src',
  'domain',
  'dev',
  'App.tsx',
  'app.json',
  'babel.config.js',
  'package-lock.json',
];
const NOT_IN_THE_APP =
  /^dev\/(\.expo|dist|node_modules|backend|functions|launcher|news|web|\w+\/routes\.ts)$/;

function filesUnder(input: string): string[] {
  if (NOT_IN_THE_APP.test(input)) return [];
  if (statSync(fromRoot(input)).isFile()) return [input];
  return readdirSync(fromRoot(input)).flatMap((name) => filesUnder(`${input}/${name}`));
}

function digestOfInputs(): string {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(fromRoot(file)));
  }
  return hash.digest('hex');
}

/** Exports the app's dev entry for the web, unless the last export came from the same files. */
export async function exportWebApp(): Promise<void> {
  const digest = digestOfInputs();
  if (existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === digest) return;
  await exportApp(fromRoot('dev'), OUTPUT, ['--platform', 'web']);
  await writeFile(STAMP, digest);
}

/** Serves the export. Each link gets the one page, which tells the app this run's ports. */
export async function serveWebApp(ports: Ports): Promise<void> {
  const page = (await readFile(path.join(OUTPUT, 'index.html'), 'utf8')).replace(
    '</head>',
    `<script>globalThis.testPorts ??= ${JSON.stringify(ports)}</script></head>`,
  );
  const server = express()
    .use(express.static(OUTPUT, { index: false, dotfiles: 'allow', maxAge: '1h' }))
    .use((_request, response) => response.send(page));
  await listen(server, ports.app);
}
