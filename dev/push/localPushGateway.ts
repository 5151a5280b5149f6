import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import type { PushMessage } from '@domain/push/message';
import { SECOND } from '@domain/time';
import type { OpenHandler, PushGateway } from '@/platform/PushGateway';
import { randomId } from '@/services/randomId';
import { standInOrigin } from '../addresses';
import { DEVICE_ID_KEY, type DeviceEvent } from './relay';

async function readOrMakeDeviceId(): Promise<string> {
  const id = (await AsyncStorage.getItem(DEVICE_ID_KEY)) ?? randomId(3);
  await AsyncStorage.setItem(DEVICE_ID_KEY, id);
  return id;
}

function listen<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** Once registered, collects this device's pushes and taps from the relay while the app is in front. */
export function localPushGateway(): PushGateway {
  const receivers = new Set<(message: PushMessage) => void>();
  const openers = new Set<OpenHandler>();
  let deviceId: Promise<string> | undefined;
  let collecting = false;

  async function askRelay<Reply>(action: string): Promise<Reply> {
    const id = await (deviceId ??= readOrMakeDeviceId());
    const reply = await fetch(`${standInOrigin}/push/devices/${id}/${action}`, { method: 'POST' });
    return (await reply.json()) as Reply;
  }

  async function collect(): Promise<void> {
    const listening = AppState.currentState === 'active' && openers.size > 0;
    const events = listening ? await askRelay<DeviceEvent[]>('collect').catch(() => []) : [];
    setTimeout(() => void collect(), SECOND / 2);
    for (const event of events) {
      if (event.type === 'receive') receivers.forEach((receive) => receive(event.message));
      else openers.forEach((open) => open(event.clusterId, event.articleId));
    }
  }

  return {
    async register() {
      const launch = !collecting;
      collecting = true;
      try {
        const token = await askRelay<string | null>(`register?launch=${launch}`);
        return token ? { status: 'granted', token } : { status: 'denied' };
      } finally {
        if (launch) void collect();
      }
    },
    onReceive: (handler) => listen(receivers, handler),
    onOpen: (handler) => listen(openers, handler),
  };
}
