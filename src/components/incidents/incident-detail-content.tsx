import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';

import type { Incident, IncidentDetail, ReportStatus, ReportSummary } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { ScrollContent } from '@/components/common/scroll-content';
import { HazardBanners } from '@/components/pre-plans/hazard-banners';
import { ReportStateCard } from '@/components/reports/report-state-card';
import { usePermission } from '@/hooks/departments/use-department';
import { t } from '@/translations';

import { DispatcherActions } from './dispatcher-actions';
import { IncidentSummaryCard } from './incident-summary-card';
import { IncidentTabsCard } from './incident-tabs-card';

interface IncidentDetailContentProps {
  incident: Incident;
  detail: IncidentDetail | undefined;
  /** Unlike `incident` and `detail`, these two are not deferred: they change with the queue. */
  reportStatus: ReportStatus;
  report: ReportSummary | null | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export const IncidentDetailContent = memo(function IncidentDetailContent({
  incident,
  detail,
  reportStatus,
  report,
  error,
  refetch,
}: IncidentDetailContentProps) {
  const canDispatch = usePermission('dispatch_incidents');
  const reportCard = <ReportStateCard incident={{ ...incident, reportStatus }} report={report} />;
  return (
    <ScrollContent onRefresh={refetch}>
      {incident.voidedAt !== null && (
        <Notice
          tone="neutral"
          icon={Ban}
          title={t('incidents.void.noticeTitle')}
          message={t('incidents.void.noticeMessage')}
        />
      )}
      <IncidentSummaryCard incident={incident} />
      <HazardBanners incident={incident} occupancies={detail?.occupancies} />
      {incident.status === 'closed' && reportCard}
      {canDispatch && detail && incident.status !== 'closed' && (
        <DispatcherActions incident={detail} />
      )}
      <IncidentTabsCard query={{ data: detail, error, refetch }} />
      {incident.status !== 'closed' && reportCard}
    </ScrollContent>
  );
});
