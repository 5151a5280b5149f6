import type { ReactNode } from 'react';
import type { SourceReport, SourceStatus } from '@domain/staff/sourceReports';
import { staffStrings } from '@/i18n/en/staff';
import type { Tone } from '@/theme';
import { HealthCard, type Trouble } from './HealthCard';

const TONES: Record<SourceStatus, Tone> = {
  gone: 'danger',
  failing: 'danger',
  moved: 'warning',
  quiet: 'warning',
  unpolled: 'neutral',
  well: 'success',
  inactive: 'neutral',
};

function troubleOf({ status, health }: SourceReport): Trouble | null {
  if (!health || status === 'inactive') return null;
  if (health.failure) {
    const { reason, count, retryAt } = health.failure;
    return { summary: reason, detail: staffStrings.failureRun(count, new Date(retryAt)) };
  }
  if (health.movedTo) return { summary: staffStrings.moved, detail: health.movedTo };
  return status === 'quiet' ? { summary: staffStrings.quiet } : null;
}

interface SourceCardProps {
  report: SourceReport;
}

export function SourceCard({ report }: SourceCardProps): ReactNode {
  const { source, status, health } = report;
  return (
    <HealthCard
      title={source.name}
      subtitle={source.domain}
      status={staffStrings.sourceStatus[status]}
      tone={TONES[status]}
      trouble={troubleOf(report)}
      times={[
        { label: staffStrings.lastSuccess, time: health?.lastSuccessAt },
        { label: staffStrings.lastNewItem, time: health?.lastNewItemAt },
      ]}
    />
  );
}
