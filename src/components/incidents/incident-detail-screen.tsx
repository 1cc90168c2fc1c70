import Ban from 'lucide-react-native/icons/ban';

import { Notice } from '@/components/common/notice';
import { QueryScreen } from '@/components/common/query-content';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { LocationSharingStatus } from '@/components/location/location-sharing-status';
import { HazardBanners } from '@/components/pre-plans/hazard-banners';
import { ReportStateCard } from '@/components/reports/report-state-card';
import { useNow } from '@/hooks/common/use-now';
import { usePermission, useTimeZone } from '@/hooks/departments/use-department';
import { useIncident } from '@/hooks/incidents/use-incidents';
import { useOwnStatus } from '@/hooks/incidents/use-own-status';
import { formatTimeAgo, formatTimeRelativeTo } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { DispatcherActions } from './dispatcher-actions';
import { IncidentMenu } from './incident-menu';
import { IncidentSummaryCard } from './incident-summary-card';
import { IncidentTabsCard } from './incident-tabs-card';
import { PreviousIncidentsSheet } from './previous-incidents-sheet';
import { StatusButtons } from './status-buttons';

export function IncidentDetailScreen({ id }: { id: string }) {
  const { query, summary } = useIncident(id);
  const canDispatch = usePermission('dispatch_incidents');
  const ownStatus = useOwnStatus();
  const timeZone = useTimeZone();
  const now = useNow();

  return (
    <QueryScreen
      title={t('incidents.title')}
      query={{ data: summary, error: query.error, refetch: query.refetch }}
    >
      {(incident) => (
        <Screen
          title={incident.number}
          subtitle={joinDetails(
            t('incidents.detail.openedAt', {
              time: formatTimeRelativeTo(incident.openedAt, now, timeZone),
            }),
            incident.status !== 'closed' && formatTimeAgo(incident.openedAt, now),
          )}
          actions={
            canDispatch &&
            query.data &&
            !incident.voidedAt && <IncidentMenu incident={query.data} />
          }
        >
          <ScrollContent onRefresh={query.refetch}>
            {incident.voidedAt !== null && (
              <Notice
                tone="neutral"
                icon={Ban}
                title={t('incidents.void.noticeTitle')}
                message={t('incidents.void.noticeMessage')}
              />
            )}
            <IncidentSummaryCard incident={incident} />
            <HazardBanners incident={incident} occupancies={query.data?.occupancies} />
            {incident.status === 'closed' && (
              <ReportStateCard incident={incident} report={query.data?.report} />
            )}
            {canDispatch && query.data && incident.status !== 'closed' && (
              <DispatcherActions incident={query.data} />
            )}
            <IncidentTabsCard query={query} />
            {incident.status !== 'closed' && (
              <ReportStateCard incident={incident} report={query.data?.report} />
            )}
          </ScrollContent>
          {incident.status !== 'closed' && (
            <ScreenFooter>
              <LocationSharingStatus incident={incident} />
              <StatusButtons
                currentState={incident.ownState}
                onChange={(state) => ownStatus.setOwnStatus(incident, state)}
              />
            </ScreenFooter>
          )}
          <PreviousIncidentsSheet ownStatus={ownStatus} />
        </Screen>
      )}
    </QueryScreen>
  );
}
