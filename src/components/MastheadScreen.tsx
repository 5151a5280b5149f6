import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme';
import { OfflineBanner } from './OfflineBanner';
import { StatusBarGround } from './StatusBarGround';

interface MastheadScreenProps {
  /** A list or scroll view that starts with a `Masthead`. */
  children: ReactNode;
}

/** The frame of a tab's first screen. */
export function MastheadScreen({ children }: MastheadScreenProps): ReactNode {
  return (
    <View style={useStyles().screen}>
      <StatusBarGround navy />
      <OfflineBanner />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.page } }));
