import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupError } from '../backend/command';
import { DEV_PORTS, LOOPBACK } from '../ports';

export interface Network {
  listenOn: string;
  /** The address at which a browser or a phone reaches this machine. */
  host: string;
}

export function chooseNetwork(lan = false): Network {
  if (!lan) return { listenOn: LOOPBACK, host: LOOPBACK };
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  if (!host) throw new SetupError('This machine is on no network: join one, or leave out --lan.');
  return { listenOn: '0.0.0.0', host };
}

export async function requireFreePorts({ listenOn }: Network): Promise<void> {
  for (const port of Object.values(DEV_PORTS)) {
    const probe = createServer().listen(port, listenOn);
    await once(probe, 'listening').catch(() => {
      throw new SetupError(
        `Port ${port} is in use: stop the program that holds it, perhaps another \`npm run dev\`.`,
      );
    });
    probe.close();
  }
}
