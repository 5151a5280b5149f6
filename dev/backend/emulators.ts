import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import devConfig from '../../firebase.dev.json';
import { LOOPBACK, PROJECT_ID, type Ports } from '../ports';
import { beforeExit } from './command';
import { backendEnv } from './environment';
import { fromRoot } from './paths';
import { startService, type Service } from './service';

export type EmulatorName = 'auth' | 'firestore' | 'functions';

export const ALL_EMULATORS: EmulatorName[] = ['auth', 'firestore', 'functions'];

/** Trades the Firestore emulator's peak speed for a quicker start and far less CPU. */
export const FRUGAL_JVM = { JAVA_TOOL_OPTIONS: '-XX:+UseSerialGC -XX:TieredStopAtLevel=1' };

export interface EmulatorOptions {
  emulators: EmulatorName[];
  ports: Ports;
  /** The address on which Auth, Firestore and Functions listen. */
  host: string;
  /** Takes this run's configuration and the CLI's working files. */
  directory: string;
  functionsDirectory: string;
  logFile: string;
  args: string[];
  env: Record<string, string>;
  onLine: (line: string) => void;
}

export async function startEmulators(options: EmulatorOptions): Promise<Service> {
  const { directory, emulators, ports } = options;
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(configFor(options)));
  return startService({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: ['emulators:start', '--project', PROJECT_ID, '--only', emulators.join(), ...options.args],
    cwd: directory,
    env: {
      ...backendEnv(ports),
      ...(await isolateCli(ports)),
      // Each function that runs at the same time costs a process.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      ...options.env,
    },
    logFile: options.logFile,
    readyLine: /All emulators ready/,
    failureLine: /Failed to load function definition/,
    onLine: options.onLine,
  });
}

/** The CLI takes ports only from a file, so each run gets its own copy of firebase.dev.json. */
function configFor({ ports, host, directory, functionsDirectory }: EmulatorOptions): object {
  return {
    firestore: { rules: fromRoot(devConfig.firestore.rules) },
    functions: { ...devConfig.functions, source: path.relative(directory, functionsDirectory) },
    emulators: {
      ...devConfig.emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
    },
  };
}

/** Keeps the CLI away from other runs, from the developer's Google login and from the network. */
async function isolateCli(ports: Ports): Promise<Record<string, string>> {
  // Not under the checkout, whose path may be too long for the workers' Unix sockets.
  const home = await mkdtemp(path.join(tmpdir(), 'hashmark-'));
  beforeExit(() => rm(home, { recursive: true, force: true }));
  // The CLI downloads its message of the day unless it has a recent one.
  await mkdir(path.join(home, 'configstore'));
  await writeFile(
    path.join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    // Holds the hub's locator file, which is named after the project alone.
    TMPDIR: home,
    XDG_CONFIG_HOME: home,
    // Lists the functions through a file instead of a random port.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    // The CLI announces itself to an editor's port, and asks npm for newer packages.
    VSCODE_WEBHOOK_PORT: String(ports.hub),
    npm_config_offline: 'true',
  };
}
