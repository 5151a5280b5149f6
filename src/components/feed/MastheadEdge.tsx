import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { feedStrings } from '@/i18n/en/feed';
import { setFeedView, useFeedViewStore } from '@/store/feedViewStore';
import { sizes, spacing, useIsTablet } from '@/theme';
import { IconButton } from '../IconButton';

interface MastheadEdgeProps {
  /** Whether the list below can be collapsed to headlines, which only phones offer. */
  collapsible: boolean;
  children?: ReactNode;
}

/** The row across a feed's masthead, ending in the collapsed-mode switch. */
export function MastheadEdge({ collapsible, children }: MastheadEdgeProps): ReactNode {
  const tablet = useIsTablet();
  const collapsed = useFeedViewStore((state) => state.collapsed);
  return (
    <View style={styles.edge}>
      {children}
      {collapsible && !tablet && (
        <IconButton
          role="switch"
          aria-checked={collapsed}
          icon={collapsed ? 'albums-outline' : 'list'}
          label={feedStrings.collapse}
          variant="raised"
          onPress={() => setFeedView({ collapsed: !collapsed })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    minHeight: sizes.target / 2,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
