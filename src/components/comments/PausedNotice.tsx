import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commentStrings } from '@/i18n/en/community';
import { libraryStrings } from '@/i18n/en/library';
import { useDraft } from '@/store/draftStore';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Notice } from '../Notice';

interface PausedNoticeProps {
  clusterId: string;
  until: string;
}

/** Stands in the composer's place during a suspension. */
export function PausedNotice({ clusterId, until }: PausedNoticeProps): ReactNode {
  const draft = useDraft(clusterId).trim();
  return (
    <View style={styles.paused}>
      <Notice tone="warning" icon="pause-circle" message={libraryStrings.paused(until)} />
      <AppText
        variant="detail"
        ink="muted"
        numberOfLines={draft ? 2 : undefined}
        style={styles.hint}
      >
        {draft ? commentStrings.keptDraft(draft) : commentStrings.pausedHint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  paused: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  hint: { paddingHorizontal: spacing.xs },
});
