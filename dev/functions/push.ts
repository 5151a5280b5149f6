import type { DeliveryOutcome } from '@domain/push/message';
import type { PushServices } from '../../functions/src/push';
import { standInUrl } from './standInUrl';

export const localPush: PushServices = {
  sender: {
    async send(deliveries) {
      const reply = await fetch(standInUrl('/push/send'), {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(deliveries),
      });
      if (!reply.ok) throw new Error(`The push relay answered ${reply.status}.`);
      return (await reply.json()) as DeliveryOutcome[];
    },
  },
};
