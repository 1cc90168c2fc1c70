import type { QueryClient } from '@tanstack/react-query';

import type { Incident, IncidentDetail } from '@/api/schema';
import { listCachedRows } from '@/services/cached-rows';

export const incidentKeys = {
  all: ['incidents'],
  inProgress: ['incidents', 'in-progress'],
  list: (filter: object) => ['incidents', 'list', filter],
  agenda: (filter: object) => ['incidents', 'list', { ...filter, isAgenda: true }],
  unreported: ['incidents', 'list', { isUnreported: true }],
  calendar: (filter: object) => ['incidents', 'calendar', filter],
  detail: (id: string) => ['incidents', 'detail', id],
};

/** Shows the response to a write at once, and refreshes the other incident queries. */
export function cacheIncident(queryClient: QueryClient, incident: IncidentDetail): void {
  // Cancels polls that started before the write, whose responses would undo it on screen.
  void queryClient.cancelQueries({ queryKey: incidentKeys.all });

  queryClient.setQueryData(incidentKeys.detail(incident.id), incident);
  queryClient.setQueryData<Incident[]>(incidentKeys.inProgress, (incidents) =>
    incidents
      ?.map((other) => (other.id === incident.id ? incident : other))
      .filter(({ status }) => status !== 'closed'),
  );
  void queryClient.invalidateQueries({ queryKey: incidentKeys.all });
}

export function findCachedSummary(queryClient: QueryClient, id: string): Incident | undefined {
  const inProgress = queryClient.getQueryData<Incident[]>(incidentKeys.inProgress) ?? [];
  const listed = listCachedRows<Incident>(queryClient, incidentKeys.list({}));
  return [...inProgress, ...listed].find((incident) => incident.id === id);
}
