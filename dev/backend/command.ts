import { OFFLINE_ENV } from './environment';

/** Something for the person at the terminal to put right. It prints as its message alone. */
export class SetupError extends Error {}

const cleanups: (() => unknown)[] = [];
let exiting = false;

/** Registers work to do however the command ends. The latest registered runs first. */
export function beforeExit(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

async function exit(code: number): Promise<void> {
  // The terminal and npm each deliver a Ctrl-C, and the second must not cut the cleanup short.
  if (exiting) return;
  exiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(report);
  }
  process.exit(code);
}

function report(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
}

/** Runs a command that resolves to its exit code, then stops all that it started. */
export function runCommand(main: () => Promise<number>, { interruptedCode = 130 } = {}): void {
  Object.assign(process.env, OFFLINE_ENV);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exit(interruptedCode));
  }
  // A closed terminal or pipe would otherwise crash the command with its servers still up.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => void exit(1));

  const fail = (error: unknown): void => {
    if (!exiting) report(error);
    void exit(1);
  };
  process.on('uncaughtException', fail);
  main().then(exit, fail);
}
