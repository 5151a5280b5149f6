import { DEV_PORTS, LOOPBACK, type Ports } from './ports';

// A test run writes its ports into the page, so that one export serves every run.
const ports = (globalThis as { testPorts?: Ports }).testPorts ?? DEV_PORTS;

/** Where the app finds the emulators and the stand-in web. `--lan` sets it for a phone. */
export const devHost = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK;
export const authPort = ports.auth;
export const firestorePort = ports.firestore;
export const functionsPort = ports.functions;
export const standInOrigin = `http://${devHost}:${ports.standIn}`;
