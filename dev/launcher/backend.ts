import { existsSync } from 'node:fs';
import path from 'node:path';
import devConfig from '../../firebase.dev.json';
import { ALL_EMULATORS, FRUGAL_JVM, startEmulators } from '../backend/emulators';
import { bundleFunctions } from '../backend/functionsBundle';
import { fromRoot } from '../backend/paths';
import type { Service } from '../backend/service';
import { DEV_PORTS } from '../ports';
import { emulatorNotices } from './emulatorNotices';
import type { Network } from './network';
import { keepSaving, type StoredData } from './storedData';

/** Starts the emulators on the stored data. They take up edits to functions and rules. */
export async function startDevBackend(data: StoredData, network: Network): Promise<Service> {
  const functionsDirectory = fromRoot(devConfig.functions.source);
  const bundler = await bundleFunctions(functionsDirectory);
  await bundler.watch();

  const noticeOf = emulatorNotices();
  const emulators = await startEmulators({
    emulators: ALL_EMULATORS,
    ports: DEV_PORTS,
    host: network.listenOn,
    directory: data.directory,
    functionsDirectory,
    logFile: path.join(data.directory, 'emulators.log'),
    args: existsSync(data.snapshot) ? ['--import', data.snapshot] : [],
    env: FRUGAL_JVM,
    onLine: (line) => {
      const notice = noticeOf(line);
      if (notice) console.log(notice);
    },
  });
  keepSaving(data);
  return emulators;
}
