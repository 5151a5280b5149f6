import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Nothing to show, or a failure: what happened and the one thing to do next. */
export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.empty}>
      <IconTile disc icon={icon} tone={tone} />
      <View style={styles.words}>
        <AppText variant="heading" centered>
          {title}
        </AppText>
        {hint ? (
          <AppText ink="muted" centered>
            {hint}
          </AppText>
        ) : null}
      </View>
      {action && <Button label={action.label} onPress={() => action.onPress()} />}
      {children}
    </View>
  );
}

/** An `EmptyState` outside any list. It scrolls, because it can overflow a phone in landscape. */
export function ScrollingEmptyState(props: EmptyStateProps): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  words: { gap: spacing.sm, maxWidth: 360 },
});
