import { readdirSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from './command';
import { runProgram } from './program';

/** Exports one of the two Expo projects into a folder inside it, and lists the files made. */
export async function exportApp(
  project: string,
  output: string,
  args: string[],
): Promise<string[]> {
  const expo = await runProgram('expo', ['export', '--output-dir', output, ...args], {
    cwd: project,
  });
  if (expo.failed) throw new SetupError(`The app did not build.\n${expo.output}`);
  return readdirSync(output, { recursive: true, encoding: 'utf8' }).map((file) =>
    path.join(output, file),
  );
}
