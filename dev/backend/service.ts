import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { beforeExit, SetupError } from './command';

export interface ServiceOptions {
  /** What messages call it. */
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  logFile: string;
  /** The line of output that says it takes requests. */
  readyLine: RegExp;
  /** A line that says it could not start, though it goes on running. */
  failureLine?: RegExp;
  onLine?: (line: string) => void;
}

export interface Service {
  /** Rejects if the program ends by itself. */
  crashed: Promise<never>;
}

/** Starts a long-running program, waits until it is ready, and stops it when the command ends. */
export async function startService(options: ServiceOptions): Promise<Service> {
  // In a process group of its own it hears of Ctrl-C from us alone: once, and in the right order.
  const child = spawn(options.command, options.args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const ended = once(child, 'exit');
  beforeExit(async () => {
    // The whole group, or the Firebase CLI would wait for each running function to finish.
    if (child.pid && child.exitCode === null && !child.signalCode) process.kill(-child.pid);
    await ended;
  });

  const failure = (what: string): SetupError =>
    new SetupError(`${options.name} ${what}: ${options.logFile} says why.`);
  const log = createWriteStream(options.logFile);
  const ready = new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (rawLine) => {
        const line = stripVTControlCharacters(rawLine);
        log.write(`${line}\n`);
        options.onLine?.(line);
        if (options.readyLine.test(line)) resolve();
        if (options.failureLine?.test(line)) reject(failure('could not start'));
      });
    }
  });
  const crashed = ended.then(() => {
    throw failure('stopped unexpectedly');
  });
  await Promise.race([ready, crashed]);
  return { crashed };
}
