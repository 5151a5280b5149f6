import which from 'which';
import { SetupError } from '../../dev/backend/command';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

export function findChromium(): string {
  const setting = process.env.CHROMIUM_PATH;
  const found = (setting ? [setting] : NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (found) return found;
  throw new SetupError(
    setting
      ? `CHROMIUM_PATH is ${setting}, where there is no program to run.`
      : 'Chromium is not on your PATH: install it, or set CHROMIUM_PATH to Chromium or Chrome.',
  );
}

export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [
      // No page reaches past this machine, whatever addresses a feed or an SDK holds.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
