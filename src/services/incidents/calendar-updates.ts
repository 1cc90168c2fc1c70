import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Calendar, Incident } from '@/api/schema';
import { mapPages } from '@/services/cached-rows';
import { addQueryDataListener } from '@/services/query-listeners';

import { incidentKeys } from './incident-cache';

/** Returns a value that changes when an incident enters or leaves a day, a station or the list. */
function serializePlacement(incidents: Incident[] = []): string {
  return incidents.map(({ id, openedAt, stationId }) => [id, openedAt, stationId]).join();
}

/** Keeps `dataUpdatedAt`, which says how old the query's other rows are. */
function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data | undefined) => Data | undefined,
) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    if (query.getObserversCount() === 0) continue;
    queryClient.setQueryData(query.queryKey, updateData, { updatedAt: query.state.dataUpdatedAt });
  }
}

/**
 * Copies each change of the incidents in progress into Home's calendar and agenda, which then need
 * a request only when an incident opens, closes or moves.
 */
export function watchIncidentsInProgress(queryClient: QueryClient): void {
  const calendarKey = incidentKeys.calendar({});
  const agendaKey = incidentKeys.agenda({});

  addQueryDataListener<Incident[]>(queryClient, incidentKeys.inProgress, (incidents, previous) => {
    const incidentsById = new Map(incidents.map((incident) => [incident.id, incident]));
    const updateRows = (rows: Incident[]) => rows.map((row) => incidentsById.get(row.id) ?? row);

    updateQueries(queryClient, agendaKey, mapPages(updateRows));
    updateQueries<Calendar>(
      queryClient,
      calendarKey,
      (calendar) =>
        calendar && {
          ...calendar,
          days: calendar.days.map((day) => ({ ...day, incidents: updateRows(day.incidents) })),
        },
    );

    if (serializePlacement(incidents) === serializePlacement(previous)) return;
    for (const queryKey of [calendarKey, agendaKey]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  });
}
