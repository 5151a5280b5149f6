import BottomSheet from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  Linking,
  Modal,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { PageFrame } from '@/components/article/PageFrame';
import { useScreenWidth } from '@/components/CardGrid';
import { FormScroll } from '@/components/FormScroll';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { ToastLayer } from '@/components/ToastLayer';
import { EmbeddedPlayer } from '@/components/videos/EmbeddedPlayer';
import { rootNavigation } from '@/navigation/rootNavigation';
import { provideServices } from '@/platform/appServices';
import { dismissToast, showError, useToastStore } from '@/store/toastStore';
import { openExternally } from '@/utils/links';

const Stack = createNativeStackNavigator();
const isIos = Platform.OS === 'ios';

function renderScreen(element) {
  render(
    <NavigationContainer ref={rootNavigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="First">{() => element}</Stack.Screen>
        <Stack.Screen name="Second">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return act(async () => {});
}

const coverScreen = () => act(() => rootNavigation.navigate('Second'));

const backListeners = new Set();

/** Calls the listeners newest first, as Android does. */
const pressHardwareBack = () =>
  act(() => void [...backListeners].reverse().some((listener) => listener()));

const showKeyboard = (height) =>
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));

beforeEach(() => {
  jest.clearAllMocks();
  dismissToast();
  DeviceEventEmitter.emit('keyboardDidHide', {});
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

describe('the publisher page', () => {
  const onFail = jest.fn();
  const getPage = () => screen.getByTestId('publisher-page');
  const renderPage = (url = 'https://outlet.example/story') =>
    renderScreen(<PageFrame article={{ url }} onProgress={jest.fn()} onFail={onFail} />);

  test.each([
    ['http://outlet.example/story?at=12:30', 'https://outlet.example/story?at=12:30'],
    ['HTTP://outlet.example', 'https://outlet.example'],
    ['http://outlet.example:8080/story', 'http://outlet.example:8080/story'],
  ])('loads %s as %s', async (url, expectedUri) => {
    await renderPage(url);
    expect(getPage()).toHaveProp('source', { uri: expectedUri });
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with canGoBack %s, the back button goes back %i times', async (canGoBack, expectedCount) => {
    await renderPage();
    fireEvent(getPage(), 'navigationStateChange', { canGoBack });
    pressHardwareBack();
    expect(WebView.commands.goBack).toHaveBeenCalledTimes(expectedCount);
  });

  test('ignores the back button while covered', async () => {
    await renderPage();
    fireEvent(getPage(), 'navigationStateChange', { canGoBack: true });
    coverScreen();
    pressHardwareBack();
    expect(rootNavigation.getCurrentRoute().name).toBe('First');
  });

  test('pauses its media when covered', async () => {
    await renderPage();
    coverScreen();
    expect(WebView.commands.injectJavaScript).toHaveBeenCalledWith(expect.stringMatching(/pause/));
  });

  test('is remounted when its process is killed', async () => {
    await renderPage();
    const killedPage = getPage();
    fireEvent(killedPage, isIos ? 'contentProcessDidTerminate' : 'renderProcessGone');
    expect(killedPage).not.toBeOnTheScreen();
    expect(onFail).not.toHaveBeenCalled();
  });

  test('fails when its process is killed three times', async () => {
    await renderPage();
    for (let count = 0; count < 3; count++) fireEvent(getPage(), 'renderProcessGone');
    expect(onFail).toHaveBeenCalledTimes(1);
  });
});

describe('the video player', () => {
  const onFailure = jest.fn();
  const getPlayer = () => screen.getByTestId('web-view');

  beforeEach(() => {
    provideServices({ videoPlayerOrigin: 'https://player.example' });
    return renderScreen(<EmbeddedPlayer videoId="clip" onFailure={onFailure} />);
  });

  test('leaves full screen on the back button', () => {
    fireEvent(getPlayer(), 'message', { nativeEvent: { data: 'fullscreen' } });
    pressHardwareBack();
    expect(WebView.commands.injectJavaScript).toHaveBeenCalledWith(
      expect.stringContaining('exitFullscreen'),
    );
  });

  test('reports a killed process', () => {
    fireEvent(getPlayer(), 'renderProcessGone');
    expect(onFailure).toHaveBeenCalledWith('unreachable');
  });
});

describe('a sheet', () => {
  const onClosed = jest.fn();
  const renderContent = jest.fn(() => null);
  let warn;

  beforeEach(() => {
    // The sheet warns that its scroll view has no native handle, which Jest cannot provide.
    warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(Keyboard, 'dismiss');
    return renderScreen(
      <Sheet label="Actions" onClosed={onClosed}>
        {renderContent}
      </Sheet>,
    );
  });
  afterEach(() => warn.mockRestore());

  function finishOpening() {
    act(() => screen.UNSAFE_getByType(BottomSheet.type).props.animatedIndex.set(0));
  }

  test('closes on a request that arrives before it has been measured', () => {
    onClosed.mockClear();
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    if (isIos) expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
    else expect(onClosed).toHaveBeenCalled();
  });

  test('dismisses the keyboard', () => {
    expect(Keyboard.dismiss).toHaveBeenCalled();
  });

  test('runs the chosen action after sliding out, and on iOS only after onDismiss', () => {
    finishOpening();
    const action = jest.fn();
    const [closeSheet] = renderContent.mock.lastCall;
    act(() => closeSheet(action));
    act(() => screen.UNSAFE_getByType(BottomSheet.type).props.onClose());
    expect(action).toHaveBeenCalledTimes(isIos ? 0 : 1);

    act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
    expect(action).toHaveBeenCalledTimes(1);
  });

  test('keeps the chosen action when the scrim is tapped during the slide', () => {
    finishOpening();
    const action = jest.fn();
    const [closeSheet] = renderContent.mock.lastCall;
    act(() => closeSheet(action));
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
    expect(action).toHaveBeenCalledTimes(1);
  });

  test('closes when a notification navigates', () => {
    // The navigation container, mounted together with the sheet, has emitted its initial state.
    onClosed.mockClear();
    coverScreen();
    expect(onClosed).toHaveBeenCalled();
  });

  test('shows an error raised while it is open', () => {
    act(() => showError('Storage is full'));
    expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  });
});

test('tapping a toast dismisses it', () => {
  render(<ToastLayer />);
  act(() => showError('Storage is full'));
  fireEvent.press(screen.getByText('Storage is full'));
  expect(screen.queryByText('Storage is full')).toBeNull();
});

describe('with the keyboard open', () => {
  function renderForm({ inputTop }) {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 50),
    });
    render(<FormScroll />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    showKeyboard(300);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 400 } } });
    return scrollView.instance;
  }

  test('a form scrolls a covered input into view', () => {
    expect(renderForm({ inputTop: 500 }).scrollTo).toHaveBeenCalledWith({ y: 270 });
  });

  test('a form does not scroll a visible input', () => {
    expect(renderForm({ inputTop: 100 }).scrollTo).not.toHaveBeenCalled();
  });

  test('toasts appear above it', () => {
    render(<ToastLayer />);
    showKeyboard(300);
    expect(screen.root).toHaveStyle({ bottom: 372 });
  });
});

test('a field error is announced explicitly only on iOS, which has no live regions', () => {
  render(<TextField label="Code" error="Wrong code" />);
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.map(([message]) => message)).toEqual(isIos ? ['Wrong code'] : []);
});

test('the screen width in landscape excludes the side insets', () => {
  Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } });
  const insets = { top: 0, bottom: 21, left: 47, right: 47 };
  const { result } = renderHook(useScreenWidth, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    ),
  });
  expect(result.current).toBe(750);
});

test('a link that no app can open shows an error', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));
  await act(async () => openExternally('https://outlet.example'));
  expect(useToastStore.getState().toast.message).toBe('Couldn’t open this link.');
});
