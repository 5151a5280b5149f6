import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '@/i18n/en/common';
import { BesideListContext } from '@/navigation/paneContexts';
import { useConnectionStore } from '@/store/connectionStore';
import { spacing, themedStyles } from '@/theme';
import { useVoiceOverAnnouncement } from '@/utils/useVoiceOverAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const online = useConnectionStore((state) => state.online);
  // On a tablet, only the list pane shows the banner.
  const besideList = useContext(BesideListContext);
  // Every mounted screen has a banner, and only the focused screen announces it.
  useVoiceOverAnnouncement(useIsFocused() && !online ? commonStrings.offline : null);
  if (online || besideList) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={14} ink="onOffline" />
      <AppText variant="detailStrong" ink="onOffline">
        {commonStrings.offline}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    backgroundColor: colors.offline,
  },
}));
