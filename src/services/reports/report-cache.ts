import type { QueryClient } from '@tanstack/react-query';

import type { Incident, IncidentDetail, Report, ReportListItem } from '@/api/schema';
import { mapPages, updateQueries } from '@/services/cached-rows';
import { incidentKeys } from '@/services/incidents/incident-cache';

export const reportKeys = {
  lists: ['reports', 'lists'],
  list: (name: string) => ['reports', 'lists', name],
  allRows: ['reports', 'lists', 'items'],
  rows: (listName: string) => ['reports', 'lists', 'items', listName],
  counts: ['reports', 'lists', 'counts'],
  detail: (id: string | undefined) => ['reports', 'detail', id],
  revisions: (id: string) => ['reports', 'lists', 'revisions', id],
  revision: (id: string, number: number) => ['reports', 'revision', id, number],
};

export function invalidateReportState(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: incidentKeys.all });
  void queryClient.invalidateQueries({ queryKey: reportKeys.lists });
}

/** Shows an incident's new report state at once, and refreshes every list that depends on it. */
export function cacheReportState(
  queryClient: QueryClient,
  incidentId: string,
  state: Pick<IncidentDetail, 'report' | 'reportStatus'>,
): void {
  const { reportStatus } = state;
  queryClient.setQueryData<IncidentDetail>(
    incidentKeys.detail(incidentId),
    (incident) => incident && { ...incident, ...state },
  );
  // The Reports tab groups its rows by status, so a row with the old one is in the wrong list.
  updateQueries(
    queryClient,
    { queryKey: reportKeys.allRows },
    mapPages<ReportListItem>((rows) =>
      rows.filter((row) => row.incidentId !== incidentId || row.status === reportStatus),
    ),
  );
  // This row stays cached, because an open editor may have no other copy of its incident.
  queryClient.setQueryData(
    incidentKeys.unreported,
    mapPages<Incident>((rows) =>
      rows.map((row) => (row.id === incidentId ? { ...row, reportStatus } : row)),
    ),
  );
  invalidateReportState(queryClient);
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
