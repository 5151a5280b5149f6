import path from 'node:path';
import { program } from 'commander';

export interface LaunchOptions {
  fresh?: boolean;
  lan?: boolean;
  /** The absolute path of a team file. Without one, the demo runs. */
  team?: string;
}

export function readOptions(): LaunchOptions {
  // npm runs scripts from the root of the checkout, wherever the command was typed.
  const typedPath = (file: string): string => path.resolve(process.env.INIT_CWD ?? '', file);
  return program
    .name('npm run dev --')
    .description('Runs Hashmark on this machine: emulators, stand-ins, schedules and the app.')
    .option('--fresh', 'delete the accounts and data of earlier runs first')
    .option('--lan', 'listen on the local network too, for a phone with Expo Go')
    .option('--team <file>', "poll a team file's real feeds instead of the demo's", typedPath)
    .parse()
    .opts();
}
