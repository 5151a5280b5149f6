import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppState, Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { Video } from '@domain/videos/video';
import { ScoreStrip } from '@/components/scores/ScoreStrip';
import { PlayerStage } from '@/components/videos/PlayerStage';
import { VideoCard } from '@/components/videos/VideoCard';
import { provideServices, type AppServices } from '@/platform/appServices';
import { ScoresScreen } from '@/screens/scores/ScoresScreen';
import { watchScoresStatus } from '@/services/scores/scoresDocuments';
import { useScoresStore } from '@/store/scoresStore';
import { scoresStatus, teamGameStatus } from '../../functions/src/scores/documents';
import { KICKOFF, at, final, game, live } from '../support/scores/games';

jest.mock('@/services/scores/scoresDocuments');
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));

const VIDEO: Video = {
  id: 'clip',
  channelId: 'UCteam',
  channelName: 'The team',
  title: 'Highlights',
  thumbnailUrl: null,
  publishedAt: KICKOFF,
  durationSec: 3858,
  broadcast: 'none',
  embeddable: true,
  refreshedAt: KICKOFF,
};

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef<{ Elsewhere: undefined }>();
const Nothing = () => null;

function show(Component: ComponentType) {
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Shown" component={Component} />
        <Stack.Screen name="Elsewhere" component={Nothing} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return act(async () => undefined);
}

function moveAppTo(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, tell]) => tell(state)));
}

const player = () => screen.getByTestId('web-view').props;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  AppState.currentState = 'active';
  useScoresStore.setState(useScoresStore.getInitialState(), true);
  provideServices({ videoPlayerOrigin: 'https://player.example' } as AppServices);
});

test('Scores listens only while it is in front and the app is in the foreground', async () => {
  let listeners = 0;
  jest.mocked(watchScoresStatus).mockImplementation(() => {
    listeners++;
    return () => listeners--;
  });
  await show(ScoresScreen);
  expect(listeners).toBe(1);
  moveAppTo('background');
  expect(listeners).toBe(0);
  moveAppTo('active');
  expect(listeners).toBe(1);
  act(() => navigation.navigate('Elsewhere'));
  expect(listeners).toBe(0);
});

test('half-time and overtime are named, and a job that stopped leaves nothing marked live', async () => {
  const games = [
    game('DAL@WSH', live(20, 20, 'OT', '9:12')),
    game('NYG@PHI', live(3, 0, 'Half', null)),
  ];
  useScoresStore.setState({ status: scoresStatus(games, at(0), KICKOFF) });
  await show(ScoresScreen);

  expect(screen.getByLabelText('Cowboys 20, Commanders 20, OT, 9:12')).toBeOnTheScreen();
  expect(screen.getByLabelText('Giants 3, Eagles 0, Halftime')).toBeOnTheScreen();
  expect(screen.getByText(/^Updated \d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.queryByText('Live')).toBeNull();
});

test('with no provider set up, Scores says so', async () => {
  const status = {
    ...scoresStatus([], at(0), KICKOFF),
    updatedAt: null,
    fault: 'unconfigured',
  } as const;
  useScoresStore.setState({ status });
  await show(ScoresScreen);
  expect(screen.getByText('Scores aren’t available yet')).toBeOnTheScreen();
});

test('the strip shows a result, and nothing once there is no game', async () => {
  const games = [game('DAL@WSH', final(17, 20))];
  useScoresStore.setState({ teamGame: teamGameStatus(games, at(200)) });
  await show(ScoreStrip);
  expect(screen.getByRole('button')).toHaveTextContent('DAL17–20WSHFinal');

  act(() => useScoresStore.setState({ teamGame: teamGameStatus(games, at(9000)) }));
  expect(screen.queryByRole('button')).toBeNull();
});

test.each([
  ['1:04:18', {}],
  ['0:07', { durationSec: 7 }],
  ['Live', { durationSec: null, broadcast: 'live' }],
] as const)('a video’s pill reads %s', async (length, changes) => {
  await show(() => <VideoCard video={{ ...VIDEO, ...changes }} onPlay={jest.fn()} />);
  expect(screen.getByText(length)).toBeOnTheScreen();
});

test('the player names the app to YouTube, stays on its page and pauses in the background', async () => {
  await show(() => <PlayerStage video={VIDEO} />);
  expect(player().source.baseUrl).toBe('https://app.hashmark/');
  expect(player().source.html).toContain('"videoId":"clip"');

  const loads = (url: string, isTopFrame = true) =>
    player().onShouldStartLoadWithRequest({ url, isTopFrame });
  expect([loads('https://app.hashmark/'), loads('https://player.example/embed', false)]).toEqual([
    true,
    true,
  ]);
  expect([loads('https://player.example/channel'), loads('tel:555')]).toEqual([false, false]);
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['https://player.example/channel']]);

  moveAppTo('background');
  expect(WebView.commands.injectJavaScript).toHaveBeenCalledWith(
    expect.stringContaining('pauseVideo'),
  );
});

test('a player that can’t load offers a retry, and one that refuses opens YouTube', async () => {
  await show(() => <PlayerStage video={VIDEO} />);
  act(() => player().onMessage({ nativeEvent: { data: 'unreachable' } }));
  expect(Linking.openURL).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  act(() => player().onMessage({ nativeEvent: { data: 'refused' } }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.youtube.com/watch?v=clip');
});
