import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '@/theme';

export function Hairline(): ReactNode {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles((colors) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
}));
