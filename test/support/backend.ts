import type { EmulatorName } from '../../dev/backend/emulators';
import { LOOPBACK, type Ports } from '../../dev/ports';

export function ports(): Ports {
  const published = process.env.TEST_PORTS;
  if (!published) throw new Error('Run this through `npm test`, which starts the emulators.');
  return JSON.parse(published) as Ports;
}

export function isRunning(emulator: EmulatorName): boolean {
  return process.env.TEST_EMULATORS?.split(',').includes(emulator) ?? false;
}

/** An address on one of this run's servers. */
export function urlOf(server: keyof Ports, path = ''): string {
  return `http://${LOOPBACK}:${ports()[server]}${path}`;
}

/** Sends `body` as JSON. A non-2xx response throws an error with its `status`. */
export async function send(method: string, url: string, body?: unknown): Promise<Response> {
  const response = await fetch(url, {
    method,
    // A kept connection can close just as it is reused, which would fail a test at random.
    headers: { 'content-type': 'application/json', connection: 'close' },
    body: JSON.stringify(body),
  });
  if (response.ok) return response;
  const message = `${method} ${url} returned HTTP ${response.status}: ${await response.text()}`;
  throw Object.assign(new Error(message), { status: response.status });
}

/** Calls the stand-in web, such as `standIn('PUT', '/scores/reply', games)`. */
export function standIn(method: string, path: string, body?: unknown): Promise<Response> {
  return send(method, urlOf('standIn', path), body);
}
