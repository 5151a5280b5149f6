import { existsSync } from 'node:fs';
import path from 'node:path';
import devConfig from '../../firebase.dev.json';
import { restoreSessions } from '../accounts/restoreSessions';
import { ALL_EMULATORS, FRUGAL_JVM, startEmulators } from '../backend/emulators';
import { bundleFunctions } from '../backend/functionsBundle';
import { fromRoot } from '../backend/paths';
import type { Service } from '../backend/service';
import { DEV_PORTS, LOOPBACK } from '../ports';
import { emulatorNotices } from './emulatorNotices';
import type { Network } from './network';
import { keepSaving, type StoredData } from './storedData';

/** Starts the emulators on the stored data. They reload on edits to functions and rules. */
export async function startDevBackend(data: StoredData, network: Network): Promise<Service> {
  const functionsDirectory = fromRoot(devConfig.functions.source);
  const bundler = await bundleFunctions(functionsDirectory);
  await bundler.watch();

  const hasSnapshot = existsSync(data.snapshot);
  const getNotice = emulatorNotices();
  const emulators = await startEmulators({
    emulators: ALL_EMULATORS,
    ports: DEV_PORTS,
    host: network.listenOn,
    directory: data.directory,
    functionsDirectory,
    logFile: path.join(data.directory, 'emulators.log'),
    args: hasSnapshot ? ['--import', data.snapshot] : [],
    env: FRUGAL_JVM,
    onLine: (line) => {
      const notice = getNotice(line);
      if (notice) console.log(notice);
    },
  });
  if (hasSnapshot) await restoreSessions(data.snapshot, `http://${LOOPBACK}:${DEV_PORTS.auth}`);
  keepSaving(data);
  return emulators;
}
