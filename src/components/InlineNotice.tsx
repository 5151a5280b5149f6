import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, tones, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface InlineNoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A tinted line above or below cards, about their state. */
export function InlineNotice({
  icon,
  message,
  tone = 'warning',
  onPress,
}: InlineNoticeProps): ReactNode {
  const { ground, ink } = tones[tone];
  const style = [styles.notice, { backgroundColor: useColors()[ground] }];
  const content = (
    <>
      <Icon name={icon} size={18} ink={ink} />
      <AppText variant="detailStrong" ink={ink} style={styles.message}>
        {message}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="status" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  message: { flex: 1 },
});
