import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JobReport, JobStatus } from '@domain/staff/jobHealth';
import { staffStrings } from '@/i18n/en/staff';
import { spacing, type Tone } from '@/theme';
import { Pill } from '../Pill';
import { HealthCard, type Trouble } from './HealthCard';

const TONES: Record<JobStatus, Tone> = {
  neverRan: 'warning',
  overdue: 'warning',
  died: 'danger',
  failed: 'danger',
  running: 'brand',
  well: 'success',
};

function troubleOf({ name, status, state }: JobReport): Trouble | null {
  if (status === 'neverRan' || status === 'overdue') {
    return { summary: staffStrings.notStarting(name), detail: state?.error };
  }
  if (status === 'died') return { summary: staffStrings.died(name) };
  return state?.error ? { summary: state.error } : null;
}

interface JobCardProps {
  report: JobReport;
}

export function JobCard({ report }: JobCardProps): ReactNode {
  const { name, status, state } = report;
  // The counts are from the last success, so beside any other status they would mislead.
  const counts = status === 'well' ? Object.entries(state?.summary ?? {}) : [];
  return (
    <HealthCard
      title={staffStrings.jobNames[name]}
      subtitle={staffStrings.jobSchedules[name]}
      status={staffStrings.jobStatus[status]}
      tone={TONES[status]}
      trouble={troubleOf(report)}
      times={[
        { label: staffStrings.lastRun, time: state?.startedAt },
        { label: staffStrings.lastSuccess, time: state?.succeededAt },
      ]}
    >
      {counts.length > 0 && (
        <View style={styles.counts}>
          {counts.map(([label, count]) => (
            <Pill key={label} label={staffStrings.jobCount(label, count)} />
          ))}
        </View>
      )}
    </HealthCard>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
