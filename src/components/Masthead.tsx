import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useColors } from '@/theme';
import { AfterFirstRender } from './AfterFirstRender';
import { AppText } from './AppText';
import { YardLines } from './YardLines';

const OVERLAP = sizes.target / 2;

interface MastheadProps {
  title: string;
  subtitle?: string;
  /** Glass icon buttons, beside the title. */
  actions?: ReactNode;
  /** Laid across the masthead's bottom edge. They bring their own side margins. */
  children?: ReactNode;
}

export function Masthead({ title, subtitle, actions, children }: MastheadProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.masthead}>
      <LinearGradient
        colors={colors.masthead}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1.3 }}
        style={[styles.field, children ? styles.overlapped : null]}
      >
        <AfterFirstRender>
          <YardLines />
        </AfterFirstRender>
        <View style={styles.words}>
          <AppText role="heading" variant="title" ink="onMasthead" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detailStrong" ink="onMastheadMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </LinearGradient>
      {children ? <View style={styles.edge}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { marginBottom: spacing.md },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  overlapped: { paddingBottom: spacing.md + OVERLAP },
  words: { flexGrow: 1, flexBasis: 176 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  edge: { marginTop: -OVERLAP },
});
