import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { commonStrings } from '@/i18n/en/common';
import { spacing } from '@/theme';
import { BrandMark } from './BrandMark';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.35 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface MarkLoaderProps {
  size?: number;
}

/** A pulsing logo, centred in its parent. It is static when the system reduces motion. */
export function MarkLoader({ size = 40 }: MarkLoaderProps): ReactNode {
  const reduceMotion = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.container}>
      <Animated.View style={reduceMotion ? undefined : PULSE_ANIMATION}>
        <BrandMark size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
