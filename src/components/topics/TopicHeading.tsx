import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Topic } from '@domain/news/catalogue';
import { AppText } from '@/components/AppText';
import { SectionHeading } from '@/components/SectionHeading';
import { topicStrings } from '@/i18n/en/library';
import { useNotificationsAvailable } from '@/store/notificationStore';
import { spacing } from '@/theme';
import { SWITCH_COLUMN } from './TopicRow';

/** Any larger, and a label would outgrow the switch beneath it. */
const MAX_LABEL_SCALE = 1.3;

interface TopicHeadingProps {
  kind: Topic['kind'];
}

/** Players or Subjects, with the labels of the switches' columns. */
export function TopicHeading({ kind }: TopicHeadingProps): ReactNode {
  const { follow, notify } = topicStrings;
  const columns = useNotificationsAvailable() ? [follow, notify] : [follow];
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <SectionHeading title={topicStrings.filters[kind]} />
      </View>
      {columns.map((label) => (
        <AppText
          key={label}
          aria-hidden
          variant="pill"
          ink="muted"
          centered
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.column}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  column: { width: SWITCH_COLUMN },
});
