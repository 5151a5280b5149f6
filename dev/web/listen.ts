import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK } from '../ports';

export interface Listener {
  /** Its address from this machine, without a final slash. */
  origin: string;
  close: () => void;
}

/** Serves HTTP, by default on a free loopback port. */
export async function listen(
  handler: RequestListener,
  port = 0,
  host = LOOPBACK,
): Promise<Listener> {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  return {
    origin: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
