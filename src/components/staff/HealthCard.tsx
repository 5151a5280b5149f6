import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { staffStrings } from '@/i18n/en/staff';
import { radius, spacing, tones, useColors, type Tone } from '@/theme';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { Surface } from '../Surface';
import { TimeAgo } from '../TimeAgo';

export interface Trouble {
  summary: string;
  detail?: string | null;
}

interface HealthCardProps {
  title: string;
  subtitle: string;
  status: string;
  tone: Tone;
  times: { label: string; time: string | null | undefined }[];
  trouble: Trouble | null;
  children?: ReactNode;
}

export function HealthCard(props: HealthCardProps): ReactNode {
  const { title, subtitle, status, tone, times, trouble, children } = props;
  const { ground, ink } = tones[tone];
  const backgroundColor = useColors()[ground];
  return (
    <Surface role="listitem" style={styles.card}>
      <View>
        <View style={styles.top}>
          <AppText variant="headline" style={styles.fill}>
            {title}
          </AppText>
          <Pill label={status} tone={tone} />
        </View>
        <AppText variant="detail" ink="muted">
          {subtitle}
        </AppText>
      </View>
      {trouble && (
        <View style={[styles.trouble, { backgroundColor }]}>
          <AppText selectable variant="detailStrong" ink={ink}>
            {trouble.summary}
          </AppText>
          {trouble.detail ? (
            <AppText selectable variant="detail">
              {trouble.detail}
            </AppText>
          ) : null}
        </View>
      )}
      <View style={styles.times}>
        {times.map(({ label, time }) => (
          <View key={label} accessible style={styles.fill}>
            <AppText variant="detail" ink="muted">
              {label}
            </AppText>
            <AppText variant="strong">
              {time ? <TimeAgo time={time} /> : staffStrings.never}
            </AppText>
          </View>
        ))}
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
  trouble: { gap: spacing.xxs, padding: spacing.md, borderRadius: radius.field },
  times: { flexDirection: 'row', gap: spacing.md },
});
