import type { ReactNode } from 'react';
import {
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type ViewProps,
} from 'react-native';
import { PressGuardContext } from './Touchable';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_MAX_DISTANCE = 16;

type TouchStart = Pick<NativeTouchEvent, 'target' | 'timestamp' | 'pageX' | 'pageY'>;

// Shared by all guards, because the first tap can open or close a modal.
let previousTouch: TouchStart | undefined;
let suppressedUntilMs = 0;

function isRetargetedDoubleTap(first: TouchStart, second: TouchStart): boolean {
  return (
    second.target !== first.target &&
    second.timestamp - first.timestamp <= DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <= DOUBLE_TAP_MAX_DISTANCE
  );
}

/** Always returns false, so the guard never becomes the responder and scrolling is unaffected. */
function recordTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
  const { target, timestamp, pageX, pageY } = nativeEvent;
  // Nested guards receive the same event.
  if (timestamp === previousTouch?.timestamp) return false;

  const touch = { target, timestamp, pageX, pageY };
  const shouldSuppress = previousTouch && isRetargetedDoubleTap(previousTouch, touch);
  suppressedUntilMs = shouldSuppress ? performance.now() + DOUBLE_TAP_INTERVAL_MS : 0;
  previousTouch = touch;
  return false;
}

export function isPressSuppressed(): boolean {
  return performance.now() < suppressedUntilMs;
}

/**
 * A `View` whose `Touchable` descendants ignore the second tap of a double tap when the first tap
 * replaced the control under the finger, for example by removing a row or opening a screen.
 */
export function DoubleTapGuard({ children, ...viewProps }: ViewProps): ReactNode {
  return (
    <View {...viewProps} onStartShouldSetResponderCapture={recordTouchStart}>
      <PressGuardContext value={isPressSuppressed}>{children}</PressGuardContext>
    </View>
  );
}
