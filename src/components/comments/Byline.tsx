import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { TimeAgo } from '../TimeAgo';

interface BylineProps {
  name: string;
  /** Null until the comment is posted. */
  postedAt: string | null;
}

export function Byline({ name, postedAt }: BylineProps): ReactNode {
  return (
    <View style={styles.byline}>
      <AppText variant="control" style={styles.name}>
        {name}
      </AppText>
      {postedAt && (
        <AppText variant="detail" ink="muted">
          <TimeAgo time={postedAt} />
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
