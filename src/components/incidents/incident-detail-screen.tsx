import { useDeferredValue } from 'react';

import { QueryScreen } from '@/components/common/query-content';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { LocationSharingStatus } from '@/components/location/location-sharing-status';
import { useIsFocusSettled } from '@/hooks/common/use-is-focus-settled';
import { useNow } from '@/hooks/common/use-now';
import { usePermission, useTimeZone } from '@/hooks/departments/use-department';
import { useIncident } from '@/hooks/incidents/use-incidents';
import { useOwnStatus } from '@/hooks/incidents/use-own-status';
import { formatTimeAgo, formatTimeRelativeTo } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { IncidentDetailContent } from './incident-detail-content';
import { IncidentMenu } from './incident-menu';
import { PreviousIncidentsSheet } from './previous-incidents-sheet';
import { StatusButtons } from './status-buttons';

export function IncidentDetailScreen({ id }: { id: string }) {
  const { query, summary } = useIncident(id);
  // A status change renders the buttons first, and the rest of the screen in a later frame.
  const deferredSummary = useDeferredValue(summary);
  const deferredDetail = useDeferredValue(query.data) ?? query.data;
  const canDispatch = usePermission('dispatch_incidents');
  const ownStatus = useOwnStatus();
  const timeZone = useTimeZone();
  const now = useNow();
  const isFocusSettled = useIsFocusSettled();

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
            deferredDetail &&
            !incident.voidedAt && <IncidentMenu incident={deferredDetail} />
          }
        >
          <IncidentDetailContent
            incident={deferredSummary ?? incident}
            detail={deferredDetail}
            reportStatus={incident.reportStatus}
            report={query.data?.report}
            error={query.error}
            refetch={query.refetch}
          />
          {incident.status !== 'closed' && (
            <ScreenFooter>
              <LocationSharingStatus incident={incident} />
              <StatusButtons
                currentState={incident.ownState}
                isDisabled={!isFocusSettled}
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
