import { fireEvent, render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { SwipeRow } from '@/components/SwipeRow';
import { Touchable } from '@/components/Touchable';

jest.useFakeTimers();

const onPress = jest.fn();

function tapButton({ target, pageY = 100 }) {
  const nativeEvent = { target, timestamp: Date.now(), pageX: 100, pageY };
  for (const guard of screen.getAllByTestId('guard'))
    guard.props.onStartShouldSetResponderCapture({ nativeEvent });
  fireEvent.press(screen.getByRole('button'));
}

beforeEach(() => {
  onPress.mockClear();
  jest.advanceTimersByTime(1000);
  render(
    <DoubleTapGuard testID="guard">
      <DoubleTapGuard testID="guard">
        <SwipeRow>
          <Touchable onPress={onPress} />
        </SwipeRow>
      </DoubleTapGuard>
    </DoubleTapGuard>,
  );
});

test.each([
  ['is ignored on a control that replaced the first', { target: 2 }, 150, 1],
  ['is accepted on the same control', { target: 1 }, 150, 2],
  ['is accepted at another position', { target: 2, pageY: 144 }, 150, 2],
  ['is accepted after the double-tap interval', { target: 2 }, 301, 2],
])('a second tap %s', (_description, secondTap, delayMs, expectedPressCount) => {
  tapButton({ target: 1 });
  jest.advanceTimersByTime(delayMs);
  tapButton(secondTap);
  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});

test('a later screen reader or keyboard press is accepted after an ignored tap', () => {
  tapButton({ target: 1 });
  jest.advanceTimersByTime(150);
  tapButton({ target: 2 });
  jest.advanceTimersByTime(301);
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(2);
});
