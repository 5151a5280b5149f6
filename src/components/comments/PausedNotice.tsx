import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commentStrings } from '@/i18n/en/community';
import { libraryStrings } from '@/i18n/en/library';
import { useDraft } from '@/store/draftStore';
import { radius, spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface PausedNoticeProps {
  clusterId: string;
  until: string;
}

/** Stands in the composer's place during a suspension. */
export function PausedNotice({ clusterId, until }: PausedNoticeProps): ReactNode {
  const styles = useStyles();
  const draft = useDraft(clusterId).trim();
  return (
    <View style={styles.notice}>
      <Icon name="pause-circle" ink="warning" />
      <View style={styles.words}>
        <AppText variant="strong" ink="warning">
          {libraryStrings.paused(until)}
        </AppText>
        <AppText variant="detail" ink="warning">
          {commentStrings.pausedHint}
        </AppText>
        {draft ? (
          <AppText variant="detailStrong" ink="warning" numberOfLines={2}>
            {commentStrings.keptDraft(draft)}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.warningTint,
  },
  words: { flex: 1, gap: spacing.xxs },
}));
