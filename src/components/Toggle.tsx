import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radius, sizes, themedStyles } from '@/theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch inside a full-size target, which the platforms' own fall short of. */
export function Toggle({ label, value, onChange, disabled = false }: ToggleProps): ReactNode {
  const styles = useStyles();
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, sliding]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { width: 52, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.switchThumb },
}));
