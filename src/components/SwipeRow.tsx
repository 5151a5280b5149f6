import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing, useColors } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressGuardContext } from './Touchable';

const SLOP = 12;
const TRIGGER_DISTANCE = 72;
/** A swipe that starts this close to the left edge belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;

interface SwipeAction {
  icon: IconName;
  label: string;
  ground: 'brand' | 'muted' | 'danger';
  onTrigger: () => void;
}

interface SwipeRowProps {
  onRight?: SwipeAction;
  onLeft?: SwipeAction;
  /** The corner radius of what is uncovered, to match a card. */
  rounded?: number;
  /** Opaque, and with a visible control for each action. */
  children: ReactNode;
}

/** A row that uncovers an action as it is swiped right or left, and performs it on release. */
export function SwipeRow({ onRight, onLeft, rounded = 0, children }: SwipeRowProps): ReactNode {
  const offset = useSharedValue(0);
  const isGuardedByAncestor = useContext(PressGuardContext);
  const isPressGuarded = (): boolean => offset.get() !== 0 || isGuardedByAncestor();
  const minOffset = onLeft ? -Infinity : 0;
  const maxOffset = onRight ? Infinity : 0;
  const trigger = (distance: number): void => (distance > 0 ? onRight : onLeft)?.onTrigger();

  const pan = Gesture.Pan()
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      offset.set(Math.min(maxOffset, Math.max(minOffset, translationX)));
    })
    .onEnd((_, completed) => {
      if (completed && Math.abs(offset.get()) >= TRIGGER_DISTANCE)
        scheduleOnRN(trigger, offset.get());
      offset.set(withTiming(0, { duration: 180 }));
    });
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      {onRight && <Uncovered action={onRight} offset={offset} direction={1} rounded={rounded} />}
      {onLeft && <Uncovered action={onLeft} offset={offset} direction={-1} rounded={rounded} />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={sliding}>
          <PressGuardContext value={isPressGuarded}>{children}</PressGuardContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

interface UncoveredProps {
  action: SwipeAction;
  offset: SharedValue<number>;
  direction: 1 | -1;
  rounded: number;
}

function Uncovered({ action, offset, direction, rounded }: UncoveredProps): ReactNode {
  const backgroundColor = useColors()[action.ground];
  const showing = useAnimatedStyle(() => ({ opacity: offset.get() * direction > 0 ? 1 : 0 }));
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.uncovered,
        direction < 0 && styles.fromRight,
        { backgroundColor, borderRadius: rounded },
        showing,
      ]}
    >
      <Icon name={action.icon} ink="surface" />
      <AppText variant="control" ink="surface">
        {action.label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  uncovered: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  fromRight: { flexDirection: 'row-reverse' },
});
