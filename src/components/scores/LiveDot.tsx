import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';

export function LiveDot(): ReactNode {
  return <View style={useStyles().dot} />;
}

const useStyles = themedStyles((colors) => ({
  dot: {
    width: 6,
    height: 6,
    marginHorizontal: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
    boxShadow: `0 0 0 3px ${colors.dangerTint}`,
  },
}));
