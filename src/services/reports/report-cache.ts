import type { QueryClient } from '@tanstack/react-query';

import type { IncidentDetail, Report } from '@/api/schema';
import type { ReportRow } from '@/lib/reports';
import { mapPages } from '@/services/cached-rows';
import { incidentKeys } from '@/services/incidents/incident-cache';

export const reportKeys = {
  lists: ['reports', 'lists'],
  list: (name: string) => ['reports', 'lists', name],
  allRows: ['reports', 'lists', 'rows'],
  rows: (listName: string) => ['reports', 'lists', 'rows', listName],
  counts: ['reports', 'lists', 'counts'],
  detail: (id: string | undefined) => ['reports', 'detail', id],
  revisions: (id: string) => ['reports', 'lists', 'revisions', id],
  revision: (id: string, number: number) => ['reports', 'revision', id, number],
};

/** Shows an incident's new report state at once, and refreshes every list that depends on it. */
export function cacheReportState(
  queryClient: QueryClient,
  incidentId: string,
  state: Pick<IncidentDetail, 'report' | 'reportStatus'>,
): void {
  queryClient.setQueryData<IncidentDetail>(
    incidentKeys.detail(incidentId),
    (incident) => incident && { ...incident, ...state },
  );
  // The Reports tab groups its rows by status, so a row with the old one is in the wrong list.
  queryClient.setQueriesData(
    { queryKey: reportKeys.allRows },
    mapPages<ReportRow>((rows) =>
      rows.filter(({ id, status }) => id !== incidentId || status === state.reportStatus),
    ),
  );
  void queryClient.invalidateQueries({ queryKey: incidentKeys.all });
  void queryClient.invalidateQueries({ queryKey: reportKeys.lists });
}

export function cacheReport(queryClient: QueryClient, report: Report): void {
  const { id, incidentId, status, authorId, author } = report;
  const queryKey = reportKeys.detail(id);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, report);

  const incident = queryClient.getQueryData<IncidentDetail>(incidentKeys.detail(incidentId));
  if (incident?.reportStatus !== status || incident.report?.authorId !== authorId) {
    cacheReportState(queryClient, incidentId, {
      reportStatus: status,
      report: { id, authorId, authorName: author.name, isReadable: true },
    });
  }
}
