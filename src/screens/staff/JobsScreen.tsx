import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { HealthList } from '@/components/staff/HealthList';
import { JobCard } from '@/components/staff/JobCard';
import { ModeratorsOnly } from '@/components/staff/ModeratorsOnly';
import { screenTitles } from '@/i18n/en/navigation';
import { useJobReports } from '@/store/staffStore';

function Jobs(): ReactNode {
  return (
    <HealthList
      {...useJobReports()}
      renderCard={(report) => <JobCard key={report.name} report={report} />}
    />
  );
}

export function JobsScreen(): ReactNode {
  return (
    <Screen title={screenTitles.Jobs}>
      <ModeratorsOnly>
        <Jobs />
      </ModeratorsOnly>
    </Screen>
  );
}
