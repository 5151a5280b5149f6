import { describe, expect, test } from 'vitest';
import type { PushSender } from '@domain/push/message';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { unregisterDevice } from '../../../functions/src/push/devices';
import { sendPage } from '../../../functions/src/push/sendPage';
import { after, NOW, pushServer } from '../../support/push/server';

const stories = (count: number) => Array.from({ length: count }, (_, index) => `story-${index}`);

describe('who is pushed', () => {
  test('each alert reaches its own audience, once for each device', async () => {
    const push = pushServer();
    await push.register('breaking');
    await push.register('topics', { breaking: false, notifyTopicIds: ['injuries', 'okafor'] });
    await push.register('both', { notifyTopicIds: ['okafor'] });
    await push.register('neither', { breaking: false, notifyTopicIds: ['draft'] });

    await push.fanOut('new', { breaking: false, topicIds: ['injuries', 'okafor'] });
    await push.fanOut('flagged');
    await push.fanOut('sudden', { topicIds: ['injuries', 'okafor'] });

    expect(push.storiesSentTo('breaking')).toEqual(['flagged', 'sudden']);
    expect(push.storiesSentTo('topics')).toEqual(['new', 'sudden']);
    expect(push.storiesSentTo('both')).toEqual(['new', 'flagged', 'sudden']);
    expect(push.storiesSentTo('neither')).toEqual([]);
  });

  test('a story with more topics than a query takes reaches everyone once', async () => {
    const push = pushServer();
    const topicIds = Array.from({ length: 53 }, (_, index) => `player-${index}`);
    await push.register('last', { notifyTopicIds: ['player-52'] });
    await push.register('all', { notifyTopicIds: topicIds });
    await push.fanOut('roster', { breaking: false, topicIds });
    expect(push.tokens()).toEqual(['all', 'last']);
  });

  test('a large audience is divided into pages that leave nobody out', async () => {
    const push = pushServer();
    await push.registerCrowd(2001);
    expect(await push.plan('trade')).toHaveLength(2);
    await push.fanOut('trade');
    expect(push.sent).toHaveLength(2001);
    expect(new Set(push.tokens()).size).toBe(2001);
  });

  test('an alert that nobody wants makes no page', async () => {
    expect(await pushServer().plan('trade')).toEqual([]);
  });

  test('a dead token is dropped, and its account keeps its other devices', async () => {
    const push = pushServer();
    await push.register('phone', { uid: 'ann' });
    await push.register('sold', { uid: 'ann' });
    push.outcomes.set('sold', 'dead');
    await push.fanOut('first');
    push.outcomes.clear();
    await push.fanOut('second');
    expect(push.tokens()).toEqual(['phone', 'phone']);
  });
});

describe('the cap', () => {
  test('of 14 stories at once, both devices of an account get the same 10', async () => {
    const push = pushServer();
    await push.register('phone', { uid: 'ann' });
    await push.register('tablet', { uid: 'ann' });
    await push.register('guest');
    const pageIds = [];
    for (const id of stories(14)) pageIds.push(...(await push.plan(id)));

    await Promise.all(pageIds.map((id) => sendPage(push.db, push.sender, id, NOW)));

    expect(push.storiesSentTo('phone')).toHaveLength(10);
    expect(push.storiesSentTo('tablet')).toEqual(push.storiesSentTo('phone'));
    expect(push.storiesSentTo('guest')).toHaveLength(10);
  });

  test('only time lifts it: not switching off and on, signing in or another device', async () => {
    const push = pushServer();
    await push.register('phone');
    for (const id of stories(10)) await push.fanOut(id);

    await unregisterDevice(push.db, 'install-phone', NOW);
    await push.register('phone');
    await push.fanOut('after-switching');
    await push.register('phone', { uid: 'ann' });
    await push.register('tablet', { uid: 'ann' });
    await push.fanOut('next-morning', {}, after(23 * HOUR));
    await push.fanOut('a-day-later', {}, after(DAY + MINUTE));

    expect(push.storiesSentTo('phone')).toEqual([...stories(10), 'a-day-later']);
    expect(push.storiesSentTo('tablet')).toEqual(['a-day-later']);
  });

  test('a story that was not pushed takes no room', async () => {
    const push = pushServer();
    await push.register('phone', { blockedSourceIds: ['herald', 'wire'] });
    for (const id of stories(10)) await push.fanOut(id);
    await push.register('phone');
    await push.fanOut('unblocked');
    expect(push.storiesSentTo('phone')).toEqual(['unblocked']);
  });
});

describe('repeats and faults', () => {
  const CROWD = ['fan-0', 'fan-1', 'fan-2', 'fan-3'];

  async function plannedPage() {
    const push = pushServer();
    await push.registerCrowd(CROWD.length);
    const [pageId] = await push.plan('trade');
    const run = (now = NOW, sender: PushSender = push.sender) =>
      sendPage(push.db, sender, pageId!, now);
    return { push, run };
  }

  test('triggers that fire again, at once or later, send nothing more', async () => {
    const { push, run } = await plannedPage();
    await Promise.allSettled([run(), run(), run()]);
    await push.fanOut('trade', {}, after(HOUR));
    expect(push.tokens()).toEqual(CROWD);
  });

  test('a run that dies between the ledger and the sender is taken over after its lease', async () => {
    const { push, run } = await plannedPage();
    await new Promise((died) => run(NOW, { send: () => new Promise(() => died(null)) }));

    await expect(run(after(MINUTE))).rejects.toThrow('Another run holds');
    expect(push.sent).toEqual([]);
    await run(after(3 * MINUTE));
    expect(push.tokens()).toEqual(CROWD);
  });

  test('when half of a page fails, later runs send only what is still owed', async () => {
    const { push, run } = await plannedPage();
    push.outcomes.set('fan-1', 'failed').set('fan-3', 'failed');
    await expect(run()).rejects.toThrow('2 pushes failed');
    push.outcomes.delete('fan-1');
    await expect(run()).rejects.toThrow('failed');
    push.outcomes.clear();
    await run();
    expect(push.tokens()).toEqual(CROWD);
  });

  test('when the sender’s answer is lost, the same messages come again for it to collapse', async () => {
    const { push, run } = await plannedPage();
    const silent: PushSender = {
      send: (deliveries) => push.sender.send(deliveries).then(() => Promise.reject(Error('lost'))),
    };
    await expect(run(NOW, silent)).rejects.toThrow('lost');
    await run(after(MINUTE));
    expect(push.sent).toHaveLength(2 * CROWD.length);
    expect(push.sent.slice(CROWD.length)).toEqual(push.sent.slice(0, CROWD.length));
  });

  test('an alert that an outage held up for hours is dropped', async () => {
    const { push, run } = await plannedPage();
    await run(after(7 * HOUR));
    expect(push.sent).toEqual([]);
  });
});
