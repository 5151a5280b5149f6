import { beforeEach, expect, test } from 'vitest';
import { alertDocument } from '../../../functions/src/shared/alerts';
import { standIn } from '../../support/backend';
import { clusterOf, HERALD_HEADLINE, storeStory, WIRE_HEADLINE } from '../../support/push/fixtures';
import { call, triggersSettled, wipe, wiredDb } from '../../support/wired';

beforeEach(wipe);

test('follows, blocks and mutes changed on another device decide what this one is pushed', async () => {
  const db = wiredDb();
  await db.doc('users/ann').set({ role: 'fan' });
  const token = await (await standIn('POST', '/push/devices/phone/register')).json();
  const registration = { token, breaking: false, owner: { uid: 'ann' } };
  await call('updateDevice', { installSecret: 's'.repeat(32), registration }, { uid: 'ann' });

  async function newStoryAfter(clusterId: string, path: string, entry: object) {
    await storeStory(db, clusterOf(clusterId));
    await db.doc(`users/ann/${path}`).set(entry);
    await triggersSettled();
    const cause = { clusterId, breaking: false, topicIds: ['injuries'] };
    const alert = alertDocument(db, cause, new Date());
    await alert.ref.set(alert.data);
    await triggersSettled();
  }

  await newStoryAfter('followed', 'follows/injuries', { removed: false, notify: true });
  await newStoryAfter('blocked', 'sourceBlocks/herald', { removed: false });
  await newStoryAfter('muted', 'mutes/word:gulls', {
    removed: false,
    kind: 'word',
    value: 'Gulls',
  });
  await newStoryAfter('unmuted', 'mutes/word:gulls', { removed: true });
  await newStoryAfter('unfollowed', 'follows/injuries', { removed: true });

  expect(await (await standIn('GET', '/push/devices/phone/messages')).json()).toMatchObject([
    { clusterId: 'followed', body: HERALD_HEADLINE },
    { clusterId: 'blocked', body: WIRE_HEADLINE },
    { clusterId: 'unmuted', body: WIRE_HEADLINE },
  ]);
});
