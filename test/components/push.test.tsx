import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import type { PushMessage } from '@domain/push/message';
import { PushBanner } from '@/components/push/PushBanner';
import { openArticle } from '@/navigation/rootNavigation';
import { provideServices, type AppServices } from '@/platform/appServices';
import type { PushGateway, PushPermission } from '@/platform/PushGateway';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { callFunction } from '@/services/callFunction';
import { startNotifications, useNotificationStore } from '@/store/notificationStore';
import { useSessionStore } from '@/store/sessionStore';
import { useToastStore } from '@/store/toastStore';

jest.mock('@/services/callFunction');
jest.mock('@/services/installSecret');
jest.mock('@/navigation/rootNavigation', () => ({ openArticle: jest.fn() }));

const provide = (push?: Partial<PushGateway>) => provideServices({ push } as AppServices);
const showSettings = () => render(<NotificationsScreen />, { wrapper: NavigationContainer });
const switchesOn = () => screen.queryAllByRole('switch', { checked: true }).length;
const press = (role: 'switch' | 'button', name: string | RegExp) =>
  userEvent.press(screen.getByRole(role, { name }));
const expectServerTold = (registration: unknown) =>
  waitFor(() => expect(callFunction).toHaveBeenLastCalledWith('updateDevice', { registration }));

beforeEach(() => {
  jest.clearAllMocks();
  useNotificationStore.setState(useNotificationStore.getInitialState());
  useSessionStore.setState({ status: 'signedOut' });
});

test('with no gateway the switches are off and disabled, and a note says why', async () => {
  provide(undefined);
  await startNotifications();
  showSettings();
  expect(screen.getByText('Notifications aren’t available')).toBeOnTheScreen();
  expect(screen.getAllByRole('switch', { checked: false, disabled: true })).toHaveLength(2);
  expect(callFunction).not.toHaveBeenCalled();
});

test('when permission is denied the switches stay off, and the note opens Settings', async () => {
  provide({ register: async () => ({ status: 'denied' }) });
  showSettings();
  await press('switch', 'Allow notifications');
  await press('switch', 'Breaking news');
  expect(switchesOn()).toBe(0);
  expect(callFunction).not.toHaveBeenCalled();

  await press('button', 'Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a gateway that fails leaves the switches off, without blaming permission', async () => {
  provide({ register: () => Promise.reject(new Error('No network.')) });
  showSettings();
  await press('switch', 'Allow notifications');
  expect(switchesOn()).toBe(0);
  expect(useToastStore.getState().toast?.message).toMatch('couldn’t be turned on');
  expect(screen.queryByText('Notifications are blocked')).toBeNull();
});

test('permission withdrawn in Settings turns the switches off and unregisters the device', async () => {
  let permission: PushPermission = { status: 'granted', token: 'phone' };
  provide({ register: async () => permission });
  await startNotifications();
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  showSettings();
  await press('switch', 'Allow notifications');
  expect(switchesOn()).toBe(2);
  await expectServerTold(expect.objectContaining({ token: 'phone', breaking: true }));

  onAppState('background');
  permission = { status: 'denied' };
  await act(async () => onAppState('active'));
  expect(switchesOn()).toBe(0);
  expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
  await expectServerTold(null);
});

test('banners take turns, a redelivery shows once, and a tap opens the version shown', async () => {
  let receive = (_message: PushMessage) => {};
  provide({ onOpen: () => () => {}, onReceive: (handler) => ((receive = handler), () => {}) });
  render(<PushBanner />);
  for (const id of ['trade', 'injury', 'trade']) {
    const target = { clusterId: id, articleId: `${id}-wire` };
    act(() => receive({ id, ...target, breaking: true, title: 'Breaking', body: `The ${id}` }));
  }

  expect(screen.getByText('The trade')).toBeOnTheScreen();
  await press('button', 'Dismiss');
  await press('button', /The injury/);
  expect(jest.mocked(openArticle).mock.calls).toEqual([['injury', 'injury-wire']]);
  expect(screen.queryByText('Breaking')).toBeNull();
});
