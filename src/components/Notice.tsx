import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, useColors, type Tone } from '@/theme';
import { useVoiceOverAnnouncement } from '@/utils/useVoiceOverAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
}

/** A tinted message that stays on the page. */
export function Notice({ message, tone, icon = 'information-circle' }: NoticeProps): ReactNode {
  const { ground, ink } = tones[tone];
  const backgroundColor = useColors()[ground];
  useVoiceOverAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={20} ink={ink} />
      <AppText variant="detailStrong" ink={ink} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  message: { flex: 1 },
});
