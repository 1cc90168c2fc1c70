import { Redirect } from 'expo-router';

import { QueryScreen } from '@/components/common/query-content';
import { useReport } from '@/hooks/reports/use-report';
import { t } from '@/translations';

/** Opens a report from its own id, which is all that an activity entry has. */
export function ReportRedirectScreen({ id }: { id: string }) {
  return (
    <QueryScreen title={t('reports.title')} query={useReport(id)}>
      {({ incidentId }) => <Redirect href={`/incidents/${incidentId}/report`} />}
    </QueryScreen>
  );
}
