import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { QueueEntry } from '@domain/community/moderation';
import type { Cluster } from '@domain/news/cluster';
import { Composer } from '@/components/comments/Composer';
import { ThreadList } from '@/components/comments/ThreadList';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { QueueCard } from '@/components/moderation/QueueCard';
import { TagCounts } from '@/components/tags/TagCounts';
import { TagPills } from '@/components/tags/TagPills';
import { sendDecision } from '@/services/community/moderation';
import { fetchOwnTag, sendTag, whenCounted } from '@/services/community/tags';
import { readSuspension } from '@/services/outbox/readSuspension';
import { rememberClusters, useClusterStore } from '@/store/clusterStore';
import { OUTBOX_KINDS } from '@/store/outboxKinds';
import { outbox, unsentCount } from '@/store/outboxStore';
import { useSessionStore } from '@/store/sessionStore';
import { startDrafts } from '@/store/draftStore';
import { startTags } from '@/store/tagStore';
import { useToastStore } from '@/store/toastStore';

jest.mock('@/services/community/moderation');
jest.mock('@/services/community/tags');
jest.mock('@/services/outbox/readSuspension');
jest.mock('@/services/randomId', () => ({ randomId: () => String(Math.random()) }));

const fan = {
  id: 'ann',
  displayName: 'Ann',
  role: 'fan',
  suspendedUntil: null,
  adsRemoved: false,
} as const;
const story = (tagCounts: object) =>
  ({ id: 'story', tagCounts, articles: [{ title: 'Marsh starts' }] }) as Cluster;
const toast = () => useToastStore.getState().toast?.message;
const press = (role: 'button' | 'checkbox', name: string | RegExp) =>
  userEvent.press(screen.getAllByRole(role, { name }).at(-1)!);

const startStores = () => Promise.all([outbox.load(OUTBOX_KINDS), startDrafts(), startTags()]);

beforeAll(startStores);

beforeEach(() => {
  jest.clearAllMocks();
  outbox.forget();
  useSessionStore.setState({ status: 'signedOut', user: null });
  useSessionStore.setState({ status: 'signedIn', user: fan });
  rememberClusters([story({ rumor: 2, like: 5, biased: 1 })]);
  jest.mocked(fetchOwnTag).mockResolvedValue(null);
  jest.mocked(whenCounted).mockReturnValue(jest.fn());
});

describe('tags', () => {
  function CardAndArticle() {
    const cluster = useClusterStore(({ clusters }) => clusters.get('story')!);
    return (
      <>
        <TagCounts cluster={cluster} />
        <TagPills cluster={cluster} />
      </>
    );
  }
  function expectTagOnCardAndArticle(label: string) {
    expect(screen.getByRole('img', { name: label })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: label })).toBeOnTheScreen();
  }

  beforeEach(() => {
    outbox.sendAs(fan.id);
    render(<CardAndArticle />);
  });

  test('a card shows only the two most used', () => {
    expectTagOnCardAndArticle('Like 5');
    expectTagOnCardAndArticle('Rumor 2');
    expect(screen.queryByRole('img', { name: 'Biased 1' })).toBeNull();
  });

  test('a tap counts at once, and only once when the server’s count arrives', async () => {
    await press('checkbox', /Rumor/);
    expectTagOnCardAndArticle('Rumor 3');
    act(() => rememberClusters([story({ rumor: 3 })]));
    expectTagOnCardAndArticle('Rumor 3');

    const [, , onCounted] = jest.mocked(whenCounted).mock.lastCall!;
    act(() => onCounted(story({ rumor: 4 })));
    expectTagOnCardAndArticle('Rumor 4');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Rumor/);
  });

  test('a tag that the fan had set on another device is not counted again', async () => {
    jest.mocked(fetchOwnTag).mockResolvedValue('rumor');
    await press('checkbox', /Rumor/);
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Rumor 2/);
    expect(sendTag).not.toHaveBeenCalled();
  });

  test('a refused tag is undone, with its reason', async () => {
    jest
      .mocked(sendTag)
      .mockRejectedValueOnce(Object.assign(new Error(), { code: 'permission-denied' }));
    jest.mocked(readSuspension).mockResolvedValue('2099-01-14T12:00:00.000Z');
    await press('checkbox', /Rumor/);
    expectTagOnCardAndArticle('Rumor 2');
    expect(toast()).toMatch(/Your tag was undone. Posting paused until .*2099/);
  });

  test('the next person on the device does not inherit a tag', async () => {
    await press('checkbox', /Rumor/);
    act(() => useSessionStore.setState({ status: 'signedOut', user: null }));
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });
});

describe('the composer', () => {
  const field = () => screen.getByLabelText('Your comment');

  beforeEach(() => {
    render(<Composer clusterId="story" />);
    fireEvent.changeText(field(), 'About time');
  });

  test('a double tap posts once', async () => {
    const post = screen.getByRole('button', { name: 'Post' });
    await act(async () => [fireEvent.press(post), fireEvent.press(post)]);
    expect(unsentCount()).toBe(1);
    expect(field()).toHaveDisplayValue('');
    expect(post).toBeDisabled();
  });

  test('the text stays if the queue could not store it', async () => {
    jest.spyOn(outbox, 'enqueue').mockResolvedValueOnce(false);
    await press('button', 'Post');
    expect(field()).toHaveDisplayValue('About time');
  });

  test('signing out clears the draft', () => {
    act(() => useSessionStore.setState({ status: 'signedOut', user: null }));
    expect(field()).toHaveDisplayValue('');
  });
});

// Never edit this sample: it is what the first release left on fans' devices.
test('a draft, a tag and queued items stored in version 1 open whole', async () => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([
    ['hashmark/personal/commentDrafts/0', '{"id":"story","version":1,"value":"Half a thought"}'],
    ['hashmark/personal/ownTags', '{"id":"ownTags","version":1,"value":[["story","biased"]]}'],
    [
      'hashmark/personal/outbox/12',
      '{"id":"a","version":1,"value":{"id":"a","position":1,"kind":"comment","payload":{"id":"c","clusterId":"other","body":"Hello","createdAt":"2027-01-07T20:00:00.000Z"}}}',
    ],
    [
      'hashmark/personal/outbox/5',
      '{"id":"b","version":1,"value":{"id":"b","position":2,"kind":"tag","payload":{"clusterId":"other","type":"like","counts":{"like":1}}}}',
    ],
  ]);
  await startStores();

  render(
    <>
      <TagPills cluster={story({ biased: 1 })} />
      <Composer clusterId="story" />
    </>,
  );
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Biased 1/);
  expect(unsentCount()).toBe(2);
});

test('a thread that failed to load offers Retry', async () => {
  const thread = {
    rows: [],
    status: 'failed' as const,
    earlier: 'none' as const,
    loadEarlier: jest.fn(),
    retry: jest.fn(),
  };
  render(<ThreadList thread={thread} header={null} onMenu={jest.fn()} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(thread.retry).toHaveBeenCalled();
});

test('a suspension is confirmed first, and a moderator who was beaten to it is told', async () => {
  const entry = {
    commentId: 'c',
    clusterId: 'story',
    authorName: 'Salty',
    body: 'Clowns',
    status: 'hidden',
    reasons: {},
    heldFor: 'flood',
    postedAt: new Date().toISOString(),
  } as QueueEntry;
  jest.mocked(sendDecision).mockRejectedValue({ code: 'functions/not-found' });
  render(
    <>
      <QueueCard entry={entry} />
      <ConfirmDialog />
    </>,
    { wrapper: NavigationContainer },
  );
  expect(screen.getByText('Held for flooding')).toBeOnTheScreen();

  await press('button', 'Suspend');
  await press('button', 'Cancel');
  expect(sendDecision).not.toHaveBeenCalled();

  await press('button', 'Suspend');
  await press('button', 'Suspend');
  expect(sendDecision).toHaveBeenCalledWith({ commentId: 'c', action: 'suspend' });
  expect(toast()).toBe('This comment has already been reviewed.');
});
