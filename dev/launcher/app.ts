import path from 'node:path';
import { fromRoot } from '../backend/paths';
import { startService, type Service } from '../backend/service';
import { DEV_PORTS, LOOPBACK } from '../ports';
import type { Network } from './network';
import type { StoredData } from './storedData';

// Expo's progress, and what React Native logs at every start.
const ROUTINE =
  /^\s*$|^Waiting on|^Logs for your|Bundled \d|[▓░]|React DevTools|Running application|"rootTag"|^Development-level|^Performance opt/;

/** Starts Expo's server on the dev entry, and passes on what the app and the bundler report. */
export async function startApp(data: StoredData, { host }: Network): Promise<Service> {
  let started = false;
  const expo = await startService({
    name: 'Expo',
    command: 'expo',
    args: [
      'start',
      '--go',
      '--port',
      String(DEV_PORTS.app),
      host === LOOPBACK ? '--localhost' : '--lan',
    ],
    cwd: fromRoot('dev'),
    env: {
      EXPO_PUBLIC_DEV_HOST: host,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      DEV_DATA_ID: String(data.startedAt.getTime()),
    },
    logFile: path.join(data.directory, 'app.log'),
    readyLine: /^Waiting on/,
    onLine: (line) => started && !ROUTINE.test(line) && console.log(line),
  });
  started = true;
  await buildWebBundle();
  return expo;
}

/** Metro builds on demand, which would leave the first visitor at a blank page for a minute. */
async function buildWebBundle(): Promise<void> {
  const download = async (url: string): Promise<string> =>
    (await fetch(new URL(url, `http://${LOOPBACK}:${DEV_PORTS.app}`))).text();
  const page = await download('/');
  await Promise.all(
    [...page.matchAll(/<script src="(.+?)"/g)].map(([, url = '']) => download(url)),
  );
}
