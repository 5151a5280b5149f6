import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { beforeExit } from './command';

export interface Outcome {
  failed: boolean;
  /** Both of its streams, unless `stdio` sent them elsewhere. */
  output: string;
}

/** Runs a program to its end, or until the command that started it ends. */
export async function runProgram(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<Outcome> {
  const child = spawn(command, args, options);
  beforeExit(() => child.kill('SIGINT'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => (output += text));
  }
  return once(child, 'close').then(
    ([code]) => ({ failed: code !== 0, output }),
    (error: Error) => ({ failed: true, output: error.message }),
  );
}
