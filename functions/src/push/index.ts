import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import type { PushSender } from '@domain/push/message';
import type { Alert } from '../shared/alerts';
import { database } from '../shared/db';
import type { UsesSecrets } from '../shared/settings';
import { refreshAccountInterests } from './accountInterests';
import { handleFlagBreaking, handleUpdateDevice } from './callables';
import { planPages } from './pages';
import { PAGE_TIMEOUT_SECONDS, sendPage } from './sendPage';

export interface PushServices extends UsesSecrets {
  sender?: PushSender;
}

/** With no sender there is only the staff flag, which then marks a story and says no more. */
export function pushFunctions({ sender, secrets = [] }: PushServices): object {
  const flagBreaking = onCall((request) =>
    handleFlagBreaking(database(), sender, request, new Date()),
  );
  if (!sender) return { flagBreaking };

  return {
    flagBreaking,
    updateDevice: onCall((request) => handleUpdateDevice(database(), request, new Date())),

    planAlertPages: onDocumentCreated({ document: 'alerts/{id}', retry: true }, async (event) => {
      if (!event.data) return;
      await planPages(database(), event.params.id, event.data.data() as Alert, new Date());
    }),
    sendAlertPage: onDocumentCreated(
      {
        document: 'alertPages/{id}',
        retry: true,
        timeoutSeconds: PAGE_TIMEOUT_SECONDS,
        // A page keeps a processor busy, so pages spread over instances instead of sharing one.
        concurrency: 4,
        memory: '512MiB',
        secrets,
      },
      (event) => sendPage(database(), sender, event.params.id, new Date()),
    ),

    copyFollowsToPush: onInterestChanged('follows', 'notify', true),
    copyBlocksToPush: onInterestChanged('sourceBlocks', 'removed', false),
    copyMutesToPush: onInterestChanged('mutes', 'removed', false),
  };
}

/** Runs when an entry of a fan's list starts or stops having `value` in `field`. */
function onInterestChanged(list: string, field: string, value: boolean): object {
  return onDocumentWritten(
    { document: `users/{uid}/${list}/{id}`, retry: true },
    async ({ data, params }) => {
      if ((data?.before.get(field) === value) === (data?.after.get(field) === value)) return;
      await refreshAccountInterests(database(), params.uid, new Date());
    },
  );
}
