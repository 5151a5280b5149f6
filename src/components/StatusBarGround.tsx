import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useIsTablet } from '@/theme';

interface StatusBarGroundProps {
  navy?: boolean;
}

/** Keeps content clear of the status bar. A tablet's panes share one bar, so theirs is all navy. */
export function StatusBarGround({ navy = false }: StatusBarGroundProps): ReactNode {
  const colors = useColors();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const dark = useIsTablet() || navy;
  return (
    <View style={{ height: top, backgroundColor: dark ? colors.masthead[0] : colors.surface }}>
      {focused && <StatusBar style={dark ? 'light' : 'auto'} />}
    </View>
  );
}
