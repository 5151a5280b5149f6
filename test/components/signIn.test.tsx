import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { rootNavigation } from '@/navigation/rootNavigation';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { completeProfile, requestCode, signInWithCode } from '@/services/accountService';
import { requireSignIn, useSessionStore } from '@/store/sessionStore';

jest.mock('@/services/accountService', () => ({
  requestCode: jest.fn(async () => {}),
  signInWithCode: jest.fn(async () => {}),
  completeProfile: jest.fn(async () => {}),
}));
jest.mock('firebase/firestore', () => ({}));

const Stack = createNativeStackNavigator();
const Home = () => <View />;

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const refuse = (request, details) => jest.mocked(request).mockRejectedValueOnce({ details });

async function openSignIn() {
  useSessionStore.setState({ status: 'signedOut', user: null, needsName: false });
  render(
    <NavigationContainer ref={rootNavigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Home} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const onOutcome = jest.fn();
  await act(async () => void requireSignIn('Sign in to post.').then(onOutcome));
  return onOutcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a newcomer goes from address to code to name, and then their action resumes', async () => {
  const onOutcome = await openSignIn();
  expect(screen.getByText('Sign in to post.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveProp('inputMode', 'email');
  await type('E-mail', 'Fan@Example.com ');
  await press('Send code');

  expect(screen.getByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');
  await type('Code', '123 456');
  expect(signInWithCode).toHaveBeenCalledWith('fan@example.com', '123 456');

  await act(async () => useSessionStore.setState({ needsName: true }));
  await type('Display name', ' Section  114');
  await press('I accept the community terms', 'checkbox');
  await press('Create account');
  expect(completeProfile).toHaveBeenCalledWith('Section 114');
  expect(onOutcome).not.toHaveBeenCalled();

  const user = { id: 'fan', displayName: 'Section 114' };
  await act(async () => useSessionStore.setState({ status: 'signedIn', user, needsName: false }));
  expect(onOutcome).toHaveBeenCalledWith(true);
});

test('submitting a name without accepting the terms shows an error', async () => {
  await openSignIn();
  await act(async () => useSessionStore.setState({ needsName: true }));
  await type('Display name', 'Section 114');
  await press('Create account');
  expect(screen.getByRole('alert')).toHaveTextContent(/Accept the community terms/);
  expect(completeProfile).not.toHaveBeenCalled();

  // Unmounting at the name step would start a sign-out, which this file does not mock.
  await act(async () => useSessionStore.setState({ needsName: false }));
});

test('each refusal is explained under the field, which keeps what was typed', async () => {
  const onOutcome = await openSignIn();
  await type('E-mail', 'fan@example.com');
  refuse(requestCode, { reason: 'mailDown' });
  await press('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t send the e-mail/);
  await press('Send code');

  refuse(signInWithCode, { reason: 'wrongCode', triesLeft: 1 });
  await type('Code', '000000');
  expect(screen.getByRole('alert')).toHaveTextContent('That code isn’t right. 1 try left.');
  await type('Code', '000000 ');
  expect(signInWithCode).toHaveBeenCalledTimes(1);

  expect(screen.getByRole('button', { name: 'Send a new code in 30s' })).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  refuse(requestCode, { retryAfterSeconds: 61 });
  await press('Send a new code');
  expect(screen.getByRole('alert')).toHaveTextContent(/codes requested. Try again in 2 minutes/);
  await press('Send a new code');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Send a new code in 30s' })).toBeDisabled();

  refuse(signInWithCode, { reason: 'locked', retryAfterSeconds: 900 });
  await type('Code', '111111');
  expect(screen.getByRole('alert')).toHaveTextContent(/wrong codes. Try again in 15 minutes/);

  await press('Close');
  expect(onOutcome).toHaveBeenCalledWith(false);
});
