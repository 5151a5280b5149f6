import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing, themedStyles } from '@/theme';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
}

/** A bold heading over a short blue underline. */
export function SectionHeading({ title }: SectionHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="headline">
        {title}
      </AppText>
      <View style={styles.underline} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { gap: spacing.xs, flexShrink: 1 },
  underline: { width: 28, height: 3, borderRadius: radius.pill, backgroundColor: colors.brand },
}));
