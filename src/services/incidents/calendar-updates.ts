import type { Query, QueryClient } from '@tanstack/react-query';

import type { Calendar, Incident } from '@/api/schema';
import { HOUR_MS, toEpochMs } from '@/lib/instants';
import { mapPages, updateQueries } from '@/services/cached-rows';
import { addQueryDataListener } from '@/services/query-listeners';

import { incidentKeys } from './incident-cache';

/** Returns the incidents of `first` that `second` lacks, or has at another time or station. */
function subtractIncidents(first: Incident[], second: Incident[]): Incident[] {
  return first.filter(
    ({ id, openedAt, stationId }) =>
      !second.some(
        (other) => other.id === id && other.openedAt === openedAt && other.stationId === stationId,
      ),
  );
}

/** Yesterday and today contain at least the last 23 hours, also across a clock change. */
function isRecentIncident({ openedAt }: Incident): boolean {
  return Date.now() - toEpochMs(openedAt) < 23 * HOUR_MS;
}

function isObserved(query: Query): boolean {
  return query.getObserversCount() > 0;
}

/**
 * Copies each change of the incidents in progress into Home's calendar and agenda, which then need
 * a request only when an incident opens, closes or moves.
 */
export function watchIncidentsInProgress(queryClient: QueryClient): void {
  const calendarKey = incidentKeys.calendar({});
  const agendaKey = incidentKeys.agenda({});

  addQueryDataListener<Incident[]>(
    queryClient,
    incidentKeys.inProgress,
    (incidents, previous = []) => {
      const incidentsById = new Map(incidents.map((incident) => [incident.id, incident]));
      const updateRows = (rows: Incident[]) => rows.map((row) => incidentsById.get(row.id) ?? row);

      updateQueries(
        queryClient,
        { queryKey: agendaKey, predicate: isObserved },
        mapPages(updateRows),
      );
      updateQueries<Calendar>(
        queryClient,
        { queryKey: calendarKey, predicate: isObserved },
        (calendar) =>
          calendar && {
            ...calendar,
            days: calendar.days.map((day) => ({ ...day, incidents: updateRows(day.incidents) })),
          },
      );

      const changed = [
        ...subtractIncidents(incidents, previous),
        ...subtractIncidents(previous, incidents),
      ];
      if (changed.length === 0) return;
      void queryClient.invalidateQueries({ queryKey: agendaKey });
      void queryClient.invalidateQueries({
        queryKey: changed.every(isRecentIncident)
          ? incidentKeys.calendar({ isRecent: true })
          : calendarKey,
      });
    },
  );
}
