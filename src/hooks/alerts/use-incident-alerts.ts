import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useMembership } from '@/hooks/departments/use-department';
import { useIncidentsInProgress } from '@/hooks/incidents/use-incidents';
import { createIncidentAlerts } from '@/services/incident-alerts';

/** Returns the new incidents, newest first, until each is dismissed, responded to or closed. */
export function useIncidentAlerts() {
  const { member } = useMembership();
  const { data: incidents, isFetching } = useIncidentsInProgress();
  const [alerts] = useState(() => createIncidentAlerts(member.id));
  const { incidentIds } = useStore(alerts.store);

  useEffect(() => {
    // The baseline is the list after the first request settles: the cached one, if it failed.
    if (incidents && !isFetching) alerts.recordIncidents(incidents);
  }, [alerts, incidents, isFetching]);

  return {
    newIncidents: (incidents ?? []).filter(
      ({ id, ownState }) => incidentIds.includes(id) && ownState === null,
    ),
    dismissAlert: alerts.dismissAlert,
  };
}
