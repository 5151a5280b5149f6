import { expect, test } from 'vitest';
import { NO_MUTES } from '@domain/library/mutes';
import type { Interests } from '@domain/push/registration';
import { deliveriesFor } from '../../../functions/src/push/deliveries';
import {
  catalogue,
  clusterOf,
  HERALD_HEADLINE,
  interestsOf,
  WIRE_HEADLINE,
} from '../../support/push/fixtures';

const BREAKING = { clusterId: 'acl', breaking: true, topicIds: [] as string[] };
const NEW = { clusterId: 'acl', breaking: false, topicIds: ['injuries', 'okafor'] };
const BOTH = { ...NEW, breaking: true };

/** The messages for a fan with breaking news on for their phone and off for their tablet. */
function messages(
  cause: typeof BREAKING,
  interests: Partial<Interests>,
  cluster = clusterOf('acl'),
) {
  const devices = [
    { installId: 'a', token: 'phone', breaking: true },
    { installId: 'b', token: 'tablet', breaking: false },
  ];
  return deliveriesFor(
    { devices, interests: interestsOf(interests), ledger: {} },
    { id: 'alert', cause, cluster, catalogue },
  ).map(({ token, message }) => ({ token, ...message }));
}

test('breaking news goes to the devices that have it on, with the lead headline and source', () => {
  expect(messages(BREAKING, { notifyTopicIds: ['injuries'] })).toEqual([
    {
      token: 'phone',
      id: 'alert',
      clusterId: 'acl',
      articleId: 'acl-herald',
      breaking: true,
      title: 'Breaking · Harbor Herald',
      body: HERALD_HEADLINE,
    },
  ]);
});

test('a new story is one push for each device, however many topics match', () => {
  expect(messages(NEW, { notifyTopicIds: ['okafor', 'injuries'] })).toMatchObject([
    { token: 'phone', title: 'Injuries · Harbor Herald', breaking: false },
    { token: 'tablet', title: 'Injuries · Harbor Herald', breaking: false },
  ]);
  expect(messages(NEW, { notifyTopicIds: ['draft'] })).toEqual([]);
});

test('a story that is new and breaking at once is still one push for each device', () => {
  expect(messages(BOTH, { notifyTopicIds: ['okafor'] })).toMatchObject([
    { token: 'phone', title: 'Breaking · Harbor Herald' },
    { token: 'tablet', title: 'Eli Okafor · Harbor Herald' },
  ]);
});

test('the headline, source and article come from an unblocked source', () => {
  expect(messages(BREAKING, { blockedSourceIds: ['herald'] })).toMatchObject([
    { articleId: 'acl-wire', title: 'Breaking · Gulls Wire', body: WIRE_HEADLINE },
  ]);
});

test.each<[string, Partial<Interests>]>([
  ['every source is blocked', { blockedSourceIds: ['herald', 'wire'] }],
  ['a word of the headline is muted', { mutes: { ...NO_MUTES, words: ['torn acl'] } }],
  ['one of its topics is muted', { mutes: { ...NO_MUTES, topicIds: ['injuries'] } }],
])('nothing is pushed when %s', (_case, interests) => {
  for (const cause of [BREAKING, NEW, BOTH]) {
    expect(messages(cause, { notifyTopicIds: ['okafor'], ...interests })).toEqual([]);
  }
});

test('the betting set holds for pushes', () => {
  const cluster = clusterOf('acl');
  cluster.articles[0]!.title = 'Best bets and a parlay after the Eli Okafor injury';
  expect(messages(BREAKING, {}, cluster)).toHaveLength(1);
  expect(messages(BREAKING, { mutes: { ...NO_MUTES, sets: ['betting'] } }, cluster)).toEqual([]);
});
