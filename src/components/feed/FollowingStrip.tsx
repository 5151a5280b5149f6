import type { ReactNode } from 'react';
import { feedStrings } from '@/i18n/en/feed';
import { radius, sizes, spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface FollowingStripProps {
  count: number;
  onPress: () => void;
}

export function FollowingStrip({ count, onPress }: FollowingStripProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.strip}>
      <Icon name="star" size={16} ink="brand" />
      <AppText variant="control" style={styles.label}>
        {feedStrings.following(count)}
      </AppText>
      <Icon name="chevron-forward" size={16} ink="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: colors.raisedEdge,
  },
  label: { flex: 1 },
}));
