import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { savedArticle } from '@domain/library/savedStory';
import type { Topic } from '@domain/news/catalogue';
import { provideServices, type AppServices } from '@/platform/appServices';
import type { PushPermission } from '@/platform/PushGateway';
import { BlockedSourcesScreen } from '@/screens/blocks/BlockedSourcesScreen';
import { MutedScreen } from '@/screens/mutes/MutedScreen';
import { SavedScreen } from '@/screens/saved/SavedScreen';
import { TopicsScreen } from '@/screens/topics/TopicsScreen';
import { blockSource } from '@/store/blockStore';
import { useCatalogueStore } from '@/store/catalogueStore';
import { useConnectionStore } from '@/store/connectionStore';
import { toggleFollow } from '@/store/followStore';
import { startLibrary } from '@/store/libraryStartup';
import { saveStory } from '@/store/savedStore';
import { useToastStore } from '@/store/toastStore';
import { savedStory } from '../support/library/stories';
import { testTeam } from '../support/news/team';

jest.mock('@/services/callFunction');
jest.mock('@/services/installSecret');
jest.mock('@/services/randomId', () => ({ randomId: () => String(Math.random()) }));
jest.useFakeTimers();

const show = (element: ReactElement) => render(element, { wrapper: NavigationContainer });
const press = (role: 'switch' | 'button' | 'checkbox', name: string | RegExp) =>
  userEvent.press(screen.getByRole(role, { name }));
const switchesOn = () =>
  screen.queryAllByRole('switch', { checked: true }).map(({ props }) => props.accessibilityLabel);
const toast = () => useToastStore.getState().toast;

function setTopics(...extra: Topic[]) {
  const catalogue = testTeam();
  const topics = new Map([...catalogue.topics, ...extra].map((topic) => [topic.id, topic]));
  useCatalogueStore.setState({ catalogue, topics });
}

beforeAll(() => {
  provideServices({} as AppServices);
  return startLibrary();
});

beforeEach(() => {
  provideServices({} as AppServices);
  useConnectionStore.setState({ online: true });
  setTopics();
});

describe('Topics', () => {
  test('with no push gateway there are no notify switches', () => {
    show(<TopicsScreen />);
    expect(screen.getAllByRole('switch', { name: /^Follow/ })).toHaveLength(3);
    expect(screen.queryByRole('switch', { name: /^Notify/ })).toBeNull();
  });

  test('a notify switch stays off without permission, and with it follows the topic', async () => {
    let permission: PushPermission = { status: 'denied' };
    provideServices({ push: { register: async () => permission } } as AppServices);
    show(<TopicsScreen />);
    await press('switch', 'Notify me about Injuries');
    expect(switchesOn()).toEqual([]);
    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();

    permission = { status: 'granted', token: 'phone' };
    await press('switch', 'Notify me about Injuries');
    expect(switchesOn()).toEqual(['Follow Injuries', 'Notify me about Injuries']);
    await press('switch', 'Follow Injuries');
    expect(switchesOn()).toEqual([]);
  });

  test('a player who has left is listed only for fans who follow him', async () => {
    const gone = (name: string): Topic => ({
      id: name,
      name,
      kind: 'player',
      aliases: [],
      retired: true,
    });
    setTopics(gone('Sam Reed'), gone('Bo Lin'));
    toggleFollow('Sam Reed');
    show(<TopicsScreen />);
    expect(screen.queryByText('Bo Lin')).toBeNull();

    await press('checkbox', 'Following');
    expect(screen.getByRole('switch')).toHaveAccessibleName('Follow Sam Reed');
  });

  test('opened for the first time offline, it says what it needs', () => {
    useCatalogueStore.setState(useCatalogueStore.getInitialState());
    useConnectionStore.setState({ online: false });
    show(<TopicsScreen />);
    expect(screen.getByText('Topics need a connection')).toBeOnTheScreen();
  });
});

test('Saved lists the last saved first, even after the clock is put back', async () => {
  for (const [number, year] of [2027, 2031, 2019].entries()) {
    jest.setSystemTime(new Date(year, 0));
    const story = savedStory(number);
    await saveStory({ ...story, article: savedArticle(story) });
  }
  show(<SavedScreen />);
  const titles = screen.getAllByText(/^Practice report/).map(({ props }) => props.children);
  expect(titles).toEqual([2, 1, 0].map((number) => savedStory(number).cachedTitle));
});

test('a source is unblocked from its list, and Undo blocks it again', async () => {
  blockSource('a', 'Outlet a');
  show(<BlockedSourcesScreen />);
  await press('button', 'Unblock Outlet a');
  expect(screen.getByText('No blocked sources')).toBeOnTheScreen();

  await act(async () => toast()!.action!.onPress());
  expect(screen.getByText('Outlet a')).toBeOnTheScreen();
});

test('when storage is full a mute is undone, the fan is told, and their text is kept', async () => {
  const full = new Error('database or disk is full');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  show(<MutedScreen />);
  await userEvent.type(screen.getByLabelText('Word or phrase'), 'fantasy', { submitEditing: true });

  expect(await screen.findByDisplayValue('fantasy')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unmute fantasy' })).toBeNull();
  expect(toast()).toMatchObject({ kind: 'error', message: expect.stringMatching(/Free up/) });
});
