import Lock from 'lucide-react-native/icons/lock';

import type { IncidentDetail } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import {
  getVisibleData,
  QueryFallback,
  QueryScreen,
  type QueryState,
} from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Card } from '@/components/ui/card';
import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import { useIncident } from '@/hooks/incidents/use-incidents';
import { useIncidentReport } from '@/hooks/reports/use-report';
import { useDraftState } from '@/hooks/reports/use-report-drafts';
import { canEditReport, type ReportedIncident } from '@/lib/reports';
import { t } from '@/translations';

import { ConflictCopies } from './conflict-copies';
import { QueuedReportView } from './queued-report-view';
import { ReportEditor } from './report-editor';
import { ReportView } from './report-view';

export function ReportScreen({ incidentId }: { incidentId: string }) {
  const { query, summary } = useIncident(incidentId);
  const { draftIncident } = useDraftState(incidentId);
  const isUnstarted = summary?.reportStatus === 'none' && !summary.voidedAt;
  return (
    <QueryScreen
      title={t('reports.title')}
      query={{ data: summary ?? draftIncident, error: query.error, refetch: query.refetch }}
    >
      {(incident) => (
        <IncidentReport incident={incident} isUnstarted={isUnstarted} detailQuery={query} />
      )}
    </QueryScreen>
  );
}

interface IncidentReportProps {
  incident: ReportedIncident;
  /** Whether the incident has no report and can get one. */
  isUnstarted: boolean;
  /** It has no data for an incident that this phone has only in a list or a draft. */
  detailQuery: QueryState<IncidentDetail>;
}

/** Shows the editor or the readable view, by the state of the report and of this phone's draft. */
function IncidentReport({ incident, isUnstarted, detailQuery }: IncidentReportProps) {
  const membership = useMembership();
  const { reportDrafts } = useDepartmentServices();
  const { hasDraft, base, isDirty, isSubmitQueued } = useDraftState(incident.id);
  const detail = detailQuery.data;
  const readableSummary = detail?.report?.isReadable ? detail.report : undefined;
  const reportId = (hasDraft ? base : readableSummary)?.id;
  const reportQuery = useIncidentReport(reportId, detail);
  const loadedReport = getVisibleData(reportQuery);
  const report = hasDraft ? base : loadedReport;

  const queuedDraft = isSubmitQueued && reportDrafts.getDraft(incident.id);
  if (queuedDraft) return <QueuedReportView draft={queuedDraft} />;

  if (isDirty || (report ? canEditReport(membership, report) : isUnstarted)) {
    return <ReportEditor incident={incident} detail={detail} report={report} />;
  }
  if (report) {
    return <ReportView incident={incident} report={report} onRefresh={reportQuery.refetch} />;
  }

  return (
    <Screen title={t('reports.titleWithNumber', { number: incident.number })}>
      <ScrollContent>
        {detail && !reportId ? (
          <UnreadableReport authorName={detail.report?.authorName} />
        ) : (
          <QueryFallback query={detail ? reportQuery : detailQuery} />
        )}
        <ConflictCopies incidentId={incident.id} />
      </ScrollContent>
    </Screen>
  );
}

/** Without `authorName` there is no report, and none can be started. */
function UnreadableReport({ authorName: name }: { authorName: string | undefined }) {
  return (
    <Card>
      <EmptyState
        isCompact
        icon={Lock}
        tone="neutral"
        title={name ? t('reports.unreadable.title', { name }) : t('reports.statuses.none')}
        message={t(name ? 'reports.unreadable.message' : 'errors.codes.incident_voided')}
      />
    </Card>
  );
}
