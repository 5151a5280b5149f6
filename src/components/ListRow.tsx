import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const ARROWS = { screen: 'chevron-forward', outside: 'open-outline' } as const;

interface ListRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile. */
  leading?: ReactNode;
  count?: number;
  /** Where a press leads, shown as an arrow. Actions have none. */
  leadsTo?: keyof typeof ARROWS;
  /** A switch or a button, for a row that is not itself pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { label, detail, icon, tone, leading, count, leadsTo, trailing, onPress } = props;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <AppText variant="strong" ink={tone === 'danger' ? 'danger' : 'text'}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="detail" ink="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {count ? <AppText ink="muted">{count.toLocaleString()}</AppText> : null}
      {trailing}
      {leadsTo && <Icon name={ARROWS[leadsTo]} size={18} ink="muted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});
