import type { Incident, IncidentDetail } from '@/api/schema';
import { QueryScreen } from '@/components/common/query-content';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useIncident } from '@/hooks/incidents/use-incidents';
import { useReport } from '@/hooks/reports/use-report';
import { useReportAccess } from '@/hooks/reports/use-report-access';
import { useUnsentPayloads } from '@/hooks/sync/use-queued-mutations';
import { buildStoredValues } from '@/lib/report-form';
import { t } from '@/translations';

import { ReportEditor } from './report-editor';
import { ReportView } from './report-view';

export function ReportScreen({ incidentId }: { incidentId: string }) {
  const { query, summary } = useIncident(incidentId);
  return (
    <QueryScreen
      title={t('reports.title')}
      query={{ data: summary, error: query.error, refetch: query.refetch }}
    >
      {(incident) => <IncidentReport incident={incident} detail={query.data} />}
    </QueryScreen>
  );
}

/** `detail` is undefined for an incident that this phone has seen only in a list. */
function IncidentReport({ incident, detail }: { incident: Incident; detail?: IncidentDetail }) {
  const { status, action } = useReportAccess(incident, detail?.report);
  const reportQuery = useReport(detail?.report?.id);
  const draft = useDepartmentServices().reportDrafts.getDraft(incident.id);
  const unsentEntries = useUnsentPayloads('statusChange').filter(
    ({ incidentId }) => incidentId === incident.id,
  );

  if (action === 'write' || (action === 'edit' && (draft || reportQuery.data))) {
    return (
      <ReportEditor
        incident={incident}
        timeline={detail?.timeline ?? unsentEntries}
        report={reportQuery.data}
      />
    );
  }
  if (draft && status !== incident.reportStatus) {
    return <ReportView incident={incident} status={status} values={draft.values} />;
  }
  return (
    <QueryScreen
      title={t('reports.titleWithNumber', { number: incident.number })}
      query={reportQuery}
    >
      {(report) => (
        <ReportView incident={incident} status={status} values={buildStoredValues(report)} />
      )}
    </QueryScreen>
  );
}
