import type { ReactNode } from 'react';
import { reportSources } from '@domain/staff/sourceReports';
import { ScrollingEmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { HealthList } from '@/components/staff/HealthList';
import { ModeratorsOnly } from '@/components/staff/ModeratorsOnly';
import { SourceCard } from '@/components/staff/SourceCard';
import { screenTitles } from '@/i18n/en/navigation';
import { staffStrings } from '@/i18n/en/staff';
import { useCatalogueStore } from '@/store/catalogueStore';
import { useSourceHealth } from '@/store/staffStore';
import { useNow } from '@/utils/useNow';

function Sources(): ReactNode {
  const catalogue = useCatalogueStore((state) => state.catalogue);
  const health = useSourceHealth();
  const now = useNow();

  if (catalogue === null || catalogue?.sources.length === 0) {
    return (
      <ScrollingEmptyState
        icon="pulse"
        title={staffStrings.noSources}
        hint={staffStrings.noSourcesHint}
      />
    );
  }
  return (
    <HealthList
      {...health}
      data={catalogue && health.data && reportSources(catalogue.sources, health.data, now)}
      renderCard={(report) => <SourceCard key={report.source.id} report={report} />}
      footnote={staffStrings.hourly}
    />
  );
}

export function SourceHealthScreen(): ReactNode {
  return (
    <Screen title={screenTitles.SourceHealth}>
      <ModeratorsOnly>
        <Sources />
      </ModeratorsOnly>
    </Screen>
  );
}
