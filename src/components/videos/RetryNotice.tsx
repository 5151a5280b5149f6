import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { videosStrings as strings } from '@/i18n/en/videos';
import { spacing } from '@/theme';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';

interface RetryNoticeProps {
  onRetry: () => void;
}

/** Sits beside the videos that are still listed after a failed fetch. */
export function RetryNotice({ onRetry }: RetryNoticeProps): ReactNode {
  return (
    <Touchable aria-label={strings.unavailable} onPress={() => onRetry()} style={styles.notice}>
      <Notice tone="warning" icon="refresh" message={strings.unavailable} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
