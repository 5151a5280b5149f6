import { LOOPBACK, PROJECT_ID, type Ports } from '../ports';

export function functionUrl(ports: Ports, name: string): string {
  return `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/us-central1/${name}`;
}

/** Runs a scheduled function to its end, since the emulator has no scheduler. */
export async function runScheduledFunction(ports: Ports, name: string): Promise<void> {
  // The emulator numbers each function that is not called over HTTP.
  const response = await fetch(functionUrl(ports, `${name}-0`), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{}',
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`${name} failed with status ${response.status}. ${reply}`);
}
