import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../AppText';

export const BIG_SCORE_HEIGHT = 70;

interface BigScoreProps {
  score: number;
  /** The losing side's score recedes. */
  lost: boolean;
}

/** Huge digits that jump when points are scored. */
export function BigScore({ score, lost }: BigScoreProps): ReactNode {
  const scale = useSharedValue(1);
  const shown = useRef(score);
  useEffect(() => {
    if (score > shown.current) {
      scale.set(withSequence(withTiming(1.25, { duration: 160 }), withSpring(1)));
    }
    shown.current = score;
  }, [scale, score]);
  const jumping = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={jumping}>
      <AppText
        ink="onMasthead"
        allowFontScaling={false}
        style={[styles.digits, lost && styles.lost]}
      >
        {score}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontSize: 62,
    lineHeight: BIG_SCORE_HEIGHT,
    fontWeight: '900',
    fontVariant: ['tabular-nums'],
    letterSpacing: -1.5,
  },
  lost: { opacity: 0.6 },
});
