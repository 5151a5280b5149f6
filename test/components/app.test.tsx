import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Dimensions, Linking, Platform, Share } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { ScreenBoundary } from '@/components/ScreenBoundary';
import { rootNavigation } from '@/navigation/rootNavigation';
import type { AppServices } from '@/platform/appServices';
import { lanesFor } from '@/services/clusterLanes';
import { watchDocument } from '@/services/documents';
import { useStoresReady } from '@/store/startStores';
import { createApp } from '../../App';
import { manyClusters } from '../support/feed/clusters';
import { laneOver } from '../support/feed/lanes';
import { testTeam } from '../support/news/team';

jest.mock('firebase/auth', () => ({
  onAuthStateChanged: (_auth, report) => report(null),
  signOut: async () => {},
}));
jest.mock('expo-splash-screen');
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.mock('@/services/clusterLanes');
jest.mock('@/services/documents');

const clusters = manyClusters(9, (index) => ({
  articles: [{}, { sourceId: 'b', title: `Second word on ${index}` }],
}));
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
let App;

// As the production entry does, this hands in no push, media, billing or ad vendor.
beforeAll(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.mocked(lanesFor).mockResolvedValue([laneOver(clusters)]);
  jest.mocked(watchDocument).mockImplementation((path, _schema, onValue) => {
    if (path === 'catalogue/current') onValue(testTeam(['a', 'b']));
    return () => {};
  });
  App = createApp({ firebase: {}, siteUrl: 'https://site.example' } as AppServices);
  await waitFor(() => expect(useStoresReady.getState()).toBe(true));
});

test('the splash screen stays until the stores are ready', async () => {
  useStoresReady.setState(false);
  render(<App />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await act(async () => useStoresReady.setState(true));
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('going back from any tab returns to Feed', async () => {
  render(<App />);
  await screen.findByText('Story 0');
  await press('My Feed', TAB_ROLE);
  await press('More', TAB_ROLE);
  act(() => rootNavigation.goBack());
  expect(rootNavigation.getCurrentRoute().name).toBe('Feed');
});

test('pressing the focused tab returns to its first screen after a deep link', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('hashmark://more/saved');
  render(<App />);
  await screen.findByText('No saved stories yet');
  await press('More', TAB_ROLE);
  await waitFor(() => expect(rootNavigation.getCurrentRoute().name).toBe('More'));
});

test('the iOS back gesture is limited to the screen edge, so rows can be swiped right', async () => {
  render(<App />);
  await screen.findByText('Story 0');
  const stackItems = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(stackItems.map(({ props }) => props.fullScreenSwipeEnabled)).toEqual([false, false]);
});

test('a long press lists every source', async () => {
  // The sheet looks for its scroll view's native handle, which Jest does not have.
  const warned = jest.spyOn(console, 'warn').mockImplementation(() => {});
  render(<App />);
  fireEvent(await screen.findByText('Story 0'), 'longPress');
  expect(await screen.findByText('Second word on 0')).toBeOnTheScreen();
  expect(screen.getByText('Block this source')).toBeOnTheScreen();
  warned.mockRestore();
});

test('an article opens in a restricted web view', async () => {
  const { url } = clusters[1].articles[0];
  render(<App />);
  await press(/Story 1/);

  const { props } = await screen.findByTestId('publisher-page');
  expect(props).toMatchObject({
    source: { uri: url },
    allowFileAccess: false,
    mixedContentMode: 'never',
    thirdPartyCookiesEnabled: false,
    mediaCapturePermissionGrantType: 'deny',
  });
  expect(props.onMessage).toBeUndefined();
  const links = [
    'https://other.example/',
    'intent://scan',
    'tel:555',
    'file:///notes',
    'javascript:1',
  ];
  expect(links.filter((link) => props.onShouldStartLoadWithRequest({ url: link }))).toEqual([
    links[0],
  ]);
});

test('Share passes the article URL in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { url } = clusters[1].articles[0];
  render(<App />);
  await press(/Story 1/);

  await press('Share');
  const expected = Platform.select({
    ios: { message: 'Story 1', url },
    android: { title: 'Story 1', message: `Story 1\n${url}` },
  });
  expect(share).toHaveBeenCalledWith(expected);
});

test('an article that fails to load can be retried', async () => {
  render(<App />);
  await press(/Story 1/);
  const { props } = await screen.findByTestId('publisher-page');

  act(() => props.onError());
  expect(screen.getByText('Couldn’t load this page')).toBeOnTheScreen();
  await press('Retry');
  expect(screen.getByTestId('publisher-page')).toBeOnTheScreen();
});

test('with no vendors there is no ad, no purchase and no screenshot to offer', async () => {
  render(<App />);
  await screen.findByText('Story 8');
  expect(screen.queryByTestId('ad')).toBeNull();

  await press('More', TAB_ROLE);
  expect(screen.queryByText('Remove ads')).toBeNull();
  await press('Send feedback');
  expect(await screen.findByLabelText('Your feedback')).toBeOnTheScreen();
  expect(screen.queryByText('Add a screenshot')).toBeNull();
});

test('a screen that throws offers a way back and another try', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const navigation = { canGoBack: () => true, goBack: jest.fn() };
  const Faulty = jest.fn(() => {
    throw new Error('broken');
  });
  render(
    <ScreenBoundary navigation={navigation}>
      <Faulty />
    </ScreenBoundary>,
  );
  await press('Back');
  expect(navigation.goBack).toHaveBeenCalled();

  Faulty.mockImplementation(() => null);
  await press('Try again');
  expect(screen.queryByText('This screen hit a snag')).toBeNull();
  logged.mockRestore();
});
