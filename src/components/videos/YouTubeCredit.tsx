import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GOOGLE_PRIVACY_URL, YOUTUBE_TERMS_URL } from '@domain/videos/youTubeLinks';
import { videosStrings as strings } from '@/i18n/en/videos';
import { sizes, spacing } from '@/theme';
import { openExternally } from '@/utils/links';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const LINKS = [
  { label: strings.youTubeTerms, url: YOUTUBE_TERMS_URL },
  { label: strings.googlePrivacy, url: GOOGLE_PRIVACY_URL },
];

/** What YouTube's terms ask of a screen that shows its videos. */
export function YouTubeCredit(): ReactNode {
  return (
    <View style={styles.credit}>
      <Icon name="logo-youtube" ink="muted" />
      <AppText variant="detail" ink="muted" centered>
        {strings.credit}
      </AppText>
      <View style={styles.links}>
        {LINKS.map(({ label, url }) => (
          <Touchable key={url} onPress={() => openExternally(url)} style={styles.link}>
            <AppText variant="detailStrong" ink="brand">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { alignItems: 'center', gap: spacing.xxs, padding: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  link: { minHeight: sizes.target, justifyContent: 'center' },
});
