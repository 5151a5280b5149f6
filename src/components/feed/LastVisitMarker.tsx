import type { ReactNode } from 'react';
import { View } from 'react-native';
import { feedStrings } from '@/i18n/en/feed';
import { spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function LastVisitMarker(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={styles.line} />
      <Icon name="checkmark-circle" size={16} ink="brand" />
      <AppText variant="detailStrong" ink="brand" style={styles.label}>
        {feedStrings.lastVisit}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  line: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
