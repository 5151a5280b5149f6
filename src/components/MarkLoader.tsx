import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { commonStrings } from '@/i18n/en/common';
import { spacing } from '@/theme';
import { BrandMark } from './BrandMark';

interface MarkLoaderProps {
  size?: number;
}

/** Our mark, breathing, centred in the room that it is given. */
export function MarkLoader({ size = 40 }: MarkLoaderProps): ReactNode {
  const still = useReducedMotion();
  const breath = useSharedValue(1);
  useEffect(() => {
    if (!still) breath.set(withRepeat(withTiming(0.35, { duration: 700 }), -1, true));
  }, [breath, still]);
  const breathing = useAnimatedStyle(() => ({ opacity: breath.get() }));

  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.room}>
      <Animated.View style={breathing}>
        <BrandMark size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
