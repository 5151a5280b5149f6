import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { AdSlotProps } from '@/platform/AdSlot';
import { spacing, useColors } from '@/theme';

/** A fictional advertiser's banner. */
export function PlaceholderAd({ height }: AdSlotProps): ReactNode {
  return (
    <View style={[styles.ad, { height, backgroundColor: useColors().warningTint }]}>
      <Icon name="fish" size={36} ink="warning" />
      <View style={styles.words}>
        <AppText variant="headline" ink="warning" numberOfLines={1}>
          Pier Nine Chowder
        </AppText>
        <AppText variant="detail" ink="warning" numberOfLines={1}>
          Two bowls for one on game day
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ad: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  words: { flex: 1 },
});
