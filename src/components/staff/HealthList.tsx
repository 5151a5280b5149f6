import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { staffStrings } from '@/i18n/en/staff';
import type { StaffData } from '@/store/staffStore';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormScroll } from '../FormScroll';
import { Notice } from '../Notice';
import { SectionHeading } from '../SectionHeading';
import { StaffDataFallback } from './StaffDataFallback';

interface HealthListProps<Report> extends StaffData<Report[]> {
  renderCard: (report: Report) => ReactNode;
  footnote?: string;
}

/** How many of some things are healthy, then a card for each. */
export function HealthList<Report extends { status: string }>({
  data: reports,
  state,
  refresh,
  renderCard,
  footnote,
}: HealthListProps<Report>): ReactNode {
  if (!reports) return <StaffDataFallback state={state} refresh={refresh} />;

  const active = reports.filter(({ status }) => status !== 'inactive');
  const healthy = active.filter(({ status }) => status === 'well' || status === 'running');
  return (
    <FormScroll>
      <View style={styles.summary}>
        <SectionHeading title={staffStrings.healthy(healthy.length, active.length)} />
        <Button
          compact
          variant="tinted"
          icon="refresh"
          label={staffStrings.refresh}
          busy={state === 'loading'}
          onPress={refresh}
        />
      </View>
      {state === 'failed' && <Notice tone="warning" message={staffStrings.refreshFailed} />}
      <View role="list" style={styles.cards}>
        {reports.map(renderCard)}
      </View>
      {footnote ? (
        <AppText variant="detail" ink="muted" centered>
          {footnote}
        </AppText>
      ) : null}
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  cards: { gap: spacing.md },
});
