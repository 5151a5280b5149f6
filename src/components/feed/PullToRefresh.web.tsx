import { useRef, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native';
import { commonStrings } from '@/i18n/en/common';
import { radius, spacing, themedStyles, useColors } from '@/theme';

const TRIGGER_DISTANCE = 80;

const fingerY = ({ nativeEvent }: GestureResponderEvent): number =>
  nativeEvent.touches[0]?.pageY ?? 0;

/** React Native's RefreshControl does nothing in a browser. Like it, this wraps the scroll view. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  style,
  children,
}: RefreshControlProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const startY = useRef<number>(null);
  const [pulled, setPulled] = useState(0);
  const progress = refreshing ? 1 : pulled;

  const begin = (event: GestureResponderEvent): void => {
    const scroller = (event.currentTarget as unknown as HTMLElement).firstElementChild;
    startY.current = scroller?.scrollTop === 0 ? fingerY(event) : null;
  };
  const move = (event: GestureResponderEvent): void => {
    if (startY.current === null) return;
    setPulled(Math.min(1, Math.max(0, (fingerY(event) - startY.current) / TRIGGER_DISTANCE)));
  };
  const release = (): void => {
    if (pulled === 1) onRefresh?.();
    setPulled(0);
  };

  return (
    <View
      style={style}
      onTouchStart={begin}
      onTouchMove={move}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      {children}
      {progress > 0 && (
        <View style={[styles.spinner, { opacity: progress, top: progress * spacing.xl }]}>
          <ActivityIndicator color={colors.brand} aria-label={commonStrings.loading} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  spinner: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: colors.raisedEdge,
    pointerEvents: 'none',
  },
}));
