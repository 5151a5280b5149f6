import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { screenTitles } from '@/i18n/en/navigation';
import { purchaseStrings as strings } from '@/i18n/en/purchases';
import { appServices } from '@/platform/appServices';
import { sellsAdRemoval } from '@/store/purchaseStore';
import { radius, sizes, spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

const BANNER_HEIGHT = 72;

interface AdBannerProps {
  /** Keeps clear of a row above that has no margin of its own. */
  spaced: boolean;
}

export function AdBanner({ spaced }: AdBannerProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { AdSlot } = appServices();
  return (
    <View testID="ad" style={[styles.banner, spaced && styles.spaced]}>
      <View style={styles.bar}>
        <AppText variant="detail" ink="muted" style={styles.label}>
          {strings.advertisement}
        </AppText>
        {sellsAdRemoval() && (
          <Touchable onPress={() => navigation.navigate('RemoveAds')} style={styles.remove}>
            <AppText variant="detailStrong" ink="brand">
              {screenTitles.RemoveAds}
            </AppText>
          </Touchable>
        )}
        <IconButton
          icon="flag-outline"
          ink="muted"
          label={strings.reportAd}
          onPress={() => navigation.navigate('Feedback', { about: 'ad' })}
        />
      </View>
      <View style={styles.slot}>{AdSlot && <AdSlot height={BANNER_HEIGHT} />}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  spaced: { marginTop: spacing.md },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  label: { flexGrow: 1 },
  remove: { minHeight: sizes.target, justifyContent: 'center' },
  slot: { height: BANNER_HEIGHT },
}));
