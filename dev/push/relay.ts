import type { Delivery, DeliveryOutcome, PushMessage, PushSender } from '@domain/push/message';

/** Where a device keeps the id by which the relay knows it. */
export const DEVICE_ID_KEY = 'dev/pushDeviceId';

export type DeviceEvent =
  | { type: 'receive'; message: PushMessage }
  | { type: 'open'; clusterId: string; articleId?: string };

export interface LocalDevice {
  id: string;
  /** Its answer to the system's permission prompt. */
  allowed: boolean;
  /** Where its app is served, if it is a browser. */
  appUrl?: string;
  /** Everything that was sent to it, oldest first. */
  messages: PushMessage[];
  /** What its app has not collected yet. */
  events: DeviceEvent[];
}

export interface PushRelay extends PushSender {
  devices(): LocalDevice[];
  device(id: string): LocalDevice;
  tokenOf(device: LocalDevice): string;
}

/**
 * Plays the push vendor and each phone's notification centre, in memory. Tokens carry `epoch`, so
 * that after a fresh start every app finds that it has a new one, and registers again.
 */
export function createPushRelay(epoch: number): PushRelay {
  const devices = new Map<string, LocalDevice>();
  const prefix = `${epoch}:`;

  function device(id: string): LocalDevice {
    const found = devices.get(id) ?? { id, allowed: true, messages: [], events: [] };
    devices.set(id, found);
    return found;
  }

  function deliver({ token, message }: Delivery): DeliveryOutcome {
    if (!token.startsWith(prefix)) return 'dead';
    const target = device(token.slice(prefix.length));
    if (target.allowed) {
      target.messages.push(message);
      target.events.push({ type: 'receive', message });
    }
    return 'sent';
  }

  return {
    device,
    devices: () => [...devices.values()],
    tokenOf: ({ id }) => prefix + id,
    send: async (deliveries) => deliveries.map(deliver),
  };
}
